import { getDutchDate } from '@perron/rules/dutchTime';
import { coversJourney } from '@perron/rules/guidance/ticketCoverage';
import { useTranslation } from 'react-i18next';
import JourneyCard from '../../components/journey/JourneyCard';
import { useJourneyTexts } from '../../components/journey/useJourneyTexts';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { useFormatters } from '../../i18n/useFormatters';

/** A journey to switch to. With a `ticket`, it says whether that ticket covers it. */
export default function AlternativeCard({ journey, ticket, now, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { describeJourney } = useJourneyTexts();
  const dayLabel =
    getDutchDate(journey.departAt) === getDutchDate(now) ? null : formatDay(journey.departAt, now);

  function getCoverageTag() {
    if (!ticket) return null;
    return coversJourney(ticket, journey)
      ? { tone: 'success', icon: 'checkmark-circle', label: t('guidance.covered') }
      : { tone: 'warning', icon: 'ticket-outline', label: t('guidance.notCovered') };
  }

  const coverageTag = getCoverageTag();
  const label = [dayLabel, describeJourney(journey, []), coverageTag?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <JourneyCard journey={journey} dayLabel={dayLabel} aria-label={label} onPress={onPress}>
      {coverageTag && (
        <Row>
          <Tag {...coverageTag} />
        </Row>
      )}
    </JourneyCard>
  );
}

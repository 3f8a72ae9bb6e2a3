import { useTranslation } from 'react-i18next';
import { useJourneyTexts } from '../../../components/journey/useJourneyTexts';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useFormatters } from '../../../i18n/useFormatters';

export default function JourneyTotals({ journey }) {
  const { t } = useTranslation();
  const { formatCo2 } = useFormatters();
  const { describePrice } = useJourneyTexts();
  const savedCo2Grams = journey.carCo2Grams - journey.co2Grams;
  return (
    <>
      <Row wrap spread>
        <Typography color="muted">{t('journey.total')}</Typography>
        <Typography testID="journey-total" tabular variant="header" weight="bold">
          {describePrice(journey.priceCents)}
        </Typography>
      </Row>
      {journey.priceCents === null && <Notice message={t('journey.notForSale')} />}
      {savedCo2Grams > 0 && (
        <Notice
          tone="success"
          icon="leaf"
          message={t('journey.co2Saved', { amount: formatCo2(savedCo2Grams) })}
        />
      )}
    </>
  );
}

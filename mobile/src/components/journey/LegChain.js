import { getLegMinutes, isRide } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';
import LineBadge from './LineBadge';

const MINIMUM_LISTED_WALK_MINUTES = 3;

/** A journey at a glance: its lines in order, with the walks that are worth knowing about. */
export default function LegChain({ legs }) {
  const { t } = useTranslation();
  const { formatNumber, formatSpokenDuration } = useFormatters();
  const listedLegs = legs.filter(
    (leg) =>
      !leg.staySeated &&
      (isRide(leg) || legs.length === 1 || getLegMinutes(leg) >= MINIMUM_LISTED_WALK_MINUTES),
  );
  return (
    <Row wrap gap={4}>
      {listedLegs.map((leg, index) => (
        <Row key={index} gap={4}>
          {index > 0 && <Icon name="chevron-forward" size={12} color="outline" />}
          {isRide(leg) ? (
            <LineBadge mode={leg.mode} line={leg.line} />
          ) : (
            <Row
              accessible
              role="img"
              aria-label={t('journey.walk', { duration: formatSpokenDuration(getLegMinutes(leg)) })}
              gap={0}
            >
              <Icon name={leg.mode} size={17} color="muted" />
              <Typography variant="detail" weight="medium" color="muted">
                {formatNumber(getLegMinutes(leg))}
              </Typography>
            </Row>
          )}
        </Row>
      ))}
    </Row>
  );
}

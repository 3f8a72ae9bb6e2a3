import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import ListRow from '../ListRow';
import Typography from '../Typography';
import ManeuverIcon from './ManeuverIcon';

export default function WalkStepRow({ step }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { compass, maneuver } = step;
  return (
    <ListRow
      accessible
      leading={<ManeuverIcon maneuver={maneuver} compass={compass} />}
      title={maneuver === 'depart' ? t(`walk.head.${compass}`) : t(`walk.maneuvers.${maneuver}`)}
      subtitle={[step.street, step.hasStairs && t('walk.stairs')].filter(Boolean).join(' · ')}
      trailing={
        <Typography tabular variant="detail" weight="medium" color="muted">
          {formatDistance(step.distanceMeters)}
        </Typography>
      }
    />
  );
}

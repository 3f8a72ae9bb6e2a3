import { useTranslation } from 'react-i18next';
import { useNearbyStops } from '../../../api/stops';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { usePermission } from '../../../hooks/usePermission';
import { usePosition } from '../../../hooks/usePosition';
import { useFormatters } from '../../../i18n/useFormatters';
import { useQueryStore } from '../../../stores/queryStore';

export default function NearbyStopsLink({ onPress }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { status, isGranted, requestPermission } = usePermission('location');
  const wheelchair = useQueryStore((state) => state.wheelchair);
  const nearestStop = useNearbyStops(usePosition(), wheelchair).data?.[0];
  if (!isGranted && status !== 'undetermined') return null;

  async function openNearbyStops() {
    if (isGranted || (await requestPermission()) === 'granted') onPress();
  }

  return (
    <Row wrap spread>
      <Button
        small
        variant="outline"
        icon="location-outline"
        label={t('planner.nearbyStops')}
        onPress={openNearbyStops}
      />
      {nearestStop && (
        <Row gap={2}>
          <Icon name="walk" size={16} color="muted" />
          <Typography variant="detail" color="muted">
            {t('planner.nearestStop', { duration: formatDuration(nearestStop.walkMinutes) })}
          </Typography>
        </Row>
      )}
    </Row>
  );
}

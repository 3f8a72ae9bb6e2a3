import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { getLocalStopName } from '../../components/map/getLocalStopName';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import WalkTime from '../../components/walk/WalkTime';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { TOUCH_TARGET } from '../../theme/metrics';
import DepartureRow from './DepartureRow';

const MAX_DEPARTURE_COUNT = 2;

export default function NearbyStopItem({ stop, wheelchair, onPress }) {
  const { t } = useTranslation();
  const { formatDistance, formatSpokenDuration } = useFormatters();
  const styles = useStyles();
  const distance = formatDistance(stop.distanceMeters);
  const walkText = t('journey.walk', { duration: formatSpokenDuration(stop.walkMinutes) });

  return (
    <View style={styles.item}>
      <Touchable
        aria-label={[stop.label, distance, walkText].join(', ')}
        onPress={onPress}
        style={styles.heading}
      >
        <Row wrap spread style={styles.names}>
          <Row wrap gap={6}>
            <Typography variant="label">{getLocalStopName(stop)}</Typography>
            <Typography variant="tag" weight="regular" color="muted">
              {distance}
            </Typography>
          </Row>
          <WalkTime emphasized minutes={stop.walkMinutes} wheelchair={wheelchair} />
        </Row>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Touchable>
      {stop.departures.slice(0, MAX_DEPARTURE_COUNT).map((departure) => (
        <DepartureRow key={departure.id} departure={departure} />
      ))}
      {stop.departures.length === 0 && (
        <Typography variant="detail" color="muted">
          {t('stops.noDepartures')}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { gap: 5, paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.border },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    marginBottom: -8,
    paddingVertical: 8,
  },
  names: { flex: 1, rowGap: 0 },
}));

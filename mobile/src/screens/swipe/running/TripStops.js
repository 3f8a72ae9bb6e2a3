import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PlacePin from '../../../components/map/PlacePin';
import StopDot from '../../../components/map/StopDot';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useFormatters } from '../../../i18n/useFormatters';
import { useIsLargeText } from '../../../theme/useFontScale';
import { useTheme } from '../../../theme/useTheme';

/** The start stop and, with a `quote`, the nearest stop, joined by a line. */
export default function TripStops({ trip, quote }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const connector = quote && { backgroundColor: colors[quote.mode] };
  const startRow = {
    caption: t('swipe.swipedIn'),
    stop: trip.startStop,
    time: formatTime(trip.startedAt),
    marker: <PlacePin kind="origin" size={22} />,
    lineBelow: connector,
  };
  const nearestRow = quote && {
    caption: t('swipe.nearestStop'),
    stop: quote.nearestStop,
    time: t('common.now'),
    timeColor: 'primaryText',
    marker: <StopDot large color={quote.mode} />,
    lineAbove: connector,
  };

  return (
    <View>
      {[startRow, nearestRow].filter(Boolean).map((row) => (
        <Row accessible key={row.caption} gap={10}>
          <View style={styles.markerColumn}>
            <View style={[styles.line, row.lineAbove]} />
            {row.marker}
            <View style={[styles.line, row.lineBelow]} />
          </View>
          <Row wrap={isLargeText} spread style={styles.details}>
            <View style={styles.texts}>
              <Typography variant="detail" color="muted">
                {row.caption}
              </Typography>
              <Typography variant="label">{row.stop.label}</Typography>
            </View>
            <Typography tabular variant="label" color={row.timeColor} style={styles.time}>
              {row.time}
            </Typography>
          </Row>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markerColumn: { width: 20, alignItems: 'center', alignSelf: 'stretch' },
  line: { flex: 1, width: 3 },
  details: { flex: 1, paddingVertical: 3 },
  texts: { flexShrink: 1 },
  time: { flexShrink: 0 },
});

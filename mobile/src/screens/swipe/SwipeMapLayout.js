import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import PositionDot from '../../components/map/PositionDot';
import { useDevice } from '../../device/DeviceContext';
import { GUTTER } from '../../theme/metrics';

const CARD_OVERLAP = 28;
const MAP_PADDING = { top: 0, bottom: CARD_OVERLAP + 12 };

/** A map that takes the height its `children` leave, with their first card overlapping it. */
export default function SwipeMapLayout({ position, markers, lines, mapAction, children }) {
  const { t } = useTranslation();
  const { Map } = useDevice();
  const positionMarkers = position
    ? [{ ...position, id: 'position', anchor: 'center', element: <PositionDot /> }]
    : [];
  const allMarkers = [...positionMarkers, ...markers];
  const hasMap = allMarkers.length > 0;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
      {hasMap && (
        <Map
          label={t('map.journey')}
          fitPoints={allMarkers}
          markers={allMarkers}
          lines={lines}
          padding={MAP_PADDING}
          style={styles.map}
        />
      )}
      {hasMap && mapAction && (
        <IconButton raised color="primaryText" style={styles.mapAction} {...mapAction} />
      )}
      <View style={styles.cards}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 180, marginBottom: -(CARD_OVERLAP + GUTTER) },
  mapAction: { position: 'absolute', top: 12, start: GUTTER },
  cards: { padding: GUTTER, paddingBottom: 12, gap: 12 },
});

import { StyleSheet, View } from 'react-native';
import MapLabel from './MapLabel';
import { positionLabels } from './markerLabels';

// Leaves room on both sides for a text that is wider than its estimated box.
const WIDTH_TOLERANCE = 20;

export default function SvgMapLabels({ markers, size, padding }) {
  const height = size.height - padding.top - padding.bottom;
  const viewBox = { x: 0, y: padding.top, width: size.width, height };
  return positionLabels(markers, viewBox).map(({ id, text, emphasized, box }) => (
    <View
      key={id}
      style={[
        styles.box,
        { start: box.x - WIDTH_TOLERANCE, top: box.y, width: box.width + 2 * WIDTH_TOLERANCE },
      ]}
    >
      <MapLabel text={text} emphasized={emphasized} />
    </View>
  ));
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
});

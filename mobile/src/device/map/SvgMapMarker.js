import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/Touchable';

export default function SvgMapMarker({ marker }) {
  const { x, y, element, anchor, label, accessibilityLabel, onPress } = marker;
  const style = [
    styles.marker,
    anchor === 'bottom' ? styles.above : styles.centered,
    { start: x, top: y },
  ];
  if (!onPress) return <View style={[style, styles.inert]}>{element}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      hitSlop={8}
      onPress={() => onPress()}
      style={style}
    >
      {element}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  centered: { transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  above: { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
});

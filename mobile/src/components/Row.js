import { StyleSheet, View } from 'react-native';

/** A centred horizontal layout. `spread` pushes children apart; `wrap` lets them break lines. */
export default function Row({ gap = 8, wrap = false, spread = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { columnGap: gap }, wrap && styles.wrap, spread && styles.spread, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', flexShrink: 1, rowGap: 6 },
  spread: { justifyContent: 'space-between' },
});

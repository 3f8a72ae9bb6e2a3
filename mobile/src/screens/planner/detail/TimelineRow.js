import { PixelRatio, StyleSheet, View } from 'react-native';

const TIME_COLUMN_WIDTH = 66;

export default function TimelineRow({ time, rail, children }) {
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.time,
          { width: TIME_COLUMN_WIDTH * Math.min(PixelRatio.getFontScale(), 1.5) },
        ]}
      >
        {time}
      </View>
      <View aria-hidden style={styles.rail}>
        {rail}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  time: { justifyContent: 'center' },
  rail: { width: 24, alignItems: 'center', marginEnd: 6 },
  content: { flex: 1, justifyContent: 'center' },
});

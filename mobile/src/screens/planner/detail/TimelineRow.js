import { StyleSheet, View } from 'react-native';
import { useFontScale, useIsLargeText } from '../../../theme/useFontScale';

const TIME_COLUMN_WIDTH = 66;

/** With large text there is no room for a time column, so `time` goes above the content. */
export default function TimelineRow({ time, rail, children }) {
  const isLargeText = useIsLargeText();
  const timeColumnWidth = TIME_COLUMN_WIDTH * useFontScale();

  return (
    <View style={styles.row}>
      {!isLargeText && <View style={[styles.time, { width: timeColumnWidth }]}>{time}</View>}
      <View aria-hidden style={styles.rail}>
        {rail}
      </View>
      <View style={styles.content}>
        {isLargeText && time}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  time: { justifyContent: 'center' },
  rail: { width: 24, alignItems: 'center', marginEnd: 6 },
  content: { flex: 1, justifyContent: 'center' },
});

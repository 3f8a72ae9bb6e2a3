import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useTheme } from '../../theme/useTheme';

const LINE_OPACITY = { none: 0, passed: 0.3, ahead: 1 };
const WIDEST_TIME = '00:00';

/** One row of the timeline. `lineAbove` and `lineBelow` are `none`, `passed` or `ahead`. */
export default function StopRow({ mode, time, marker, lineAbove, lineBelow, children }) {
  const { colors } = useTheme();
  const getLineStyle = (state) => [
    styles.line,
    { backgroundColor: colors[mode], opacity: LINE_OPACITY[state] },
  ];
  return (
    <Row accessible role="listitem" gap={6} style={styles.row}>
      <View style={styles.timeColumn}>
        {/* Gives every row the same column width at any text size. */}
        <Typography aria-hidden tabular variant="label" style={styles.spacer}>
          {WIDEST_TIME}
        </Typography>
        <View style={styles.time}>{time}</View>
      </View>
      <View style={styles.track}>
        <View style={getLineStyle(lineAbove)} />
        {marker}
        <View style={getLineStyle(lineBelow)} />
      </View>
      <Row wrap spread style={styles.content}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  timeColumn: { justifyContent: 'center' },
  spacer: { opacity: 0 },
  time: { position: 'absolute', start: 0, end: 0 },
  track: { width: 30, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 4 },
  content: { flex: 1, paddingVertical: 4 },
});

import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsLargeText } from '../../theme/useFontScale';
import { useTheme } from '../../theme/useTheme';

const LINE_OPACITY = { none: 0, passed: 0.3, ahead: 1 };

/** One row of the timeline. `lineAbove` and `lineBelow` are `none`, `passed` or `ahead`. */
export default function StopRow({
  mode,
  instant,
  timeColor,
  marker,
  lineAbove,
  lineBelow,
  children,
}) {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const getLineStyle = (state) => [
    styles.line,
    { backgroundColor: colors[mode], opacity: LINE_OPACITY[state] },
  ];
  const time = (
    <Typography tabular variant="detail" weight="medium" color={timeColor} style={styles.time}>
      {formatTime(instant)}
    </Typography>
  );

  return (
    <Row accessible role="listitem" gap={6} style={styles.row}>
      {!isLargeText && time}
      <View style={styles.track}>
        <View style={getLineStyle(lineAbove)} />
        {marker}
        <View style={getLineStyle(lineBelow)} />
      </View>
      <Row wrap spread style={styles.content}>
        {isLargeText && time}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  time: { flexShrink: 0, minWidth: 42 },
  track: { width: 30, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 4 },
  content: { flex: 1, paddingVertical: 4 },
});

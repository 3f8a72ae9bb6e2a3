import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsLargeText } from '../../theme/useFontScale';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';

/** Origin and destination, each with its pin and, if known, its time. */
export default function JourneyEnds({ fromLabel, toLabel, departAt, arriveAt }) {
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const ends = [
    { label: fromLabel, instant: departAt, color: 'primaryIcon' },
    { label: toLabel, instant: arriveAt, color: 'accentIcon' },
  ];
  return (
    <View style={styles.ends}>
      {ends.map(({ label, instant, color }) => (
        <Row key={color}>
          <Icon name="location" size={18} color={color} />
          <Row wrap={isLargeText} spread style={styles.texts}>
            <Typography variant="label">{label}</Typography>
            {Boolean(instant) && (
              <Typography tabular variant="label" style={styles.time}>
                {formatTime(instant)}
              </Typography>
            )}
          </Row>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { gap: 8 },
  texts: { flex: 1, rowGap: 0 },
  time: { flexShrink: 0 },
});

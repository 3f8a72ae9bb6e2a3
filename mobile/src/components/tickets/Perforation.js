import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

const NOTCH_SIZE = 18;

/** The tear line of a paper ticket. It belongs in a `flush` Card, which clips its notches. */
export default function Perforation() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.outline}
            strokeOpacity={0.5}
            strokeDasharray="5 4"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  perforation: { flexDirection: 'row', alignItems: 'center', gap: 8, margin: -NOTCH_SIZE / 2 },
  line: { flex: 1 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: NOTCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

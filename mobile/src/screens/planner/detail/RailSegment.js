import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

/** A stretch of the timeline's line: solid for a ride, dotted for a walk, blank with no `mode`. */
export default function RailSegment({ mode }) {
  const { colors } = useTheme();
  if (mode !== 'walk') return <View style={[styles.segment, { backgroundColor: colors[mode] }]} />;
  return (
    <View style={styles.segment}>
      <Svg width={5} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={2.5}
          y1={4}
          x2={2.5}
          y2="100%"
          stroke={colors.outline}
          strokeWidth={3}
          strokeDasharray="0.1 7.9"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, width: 5 },
});

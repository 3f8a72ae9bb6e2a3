import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import Logo from '../../components/Logo';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const LINES = [
  { color: 'train', path: 'M-400 14H52Q60 14 66 20L78 32Q84 38 92 38H195' },
  { color: 'tram', path: 'M-400 66H96Q102 66 106 62L112 56Q116 52 122 52H195' },
  { color: 'bus', path: 'M195 38H300Q308 38 314 44L326 56Q332 62 340 62H790' },
  { color: 'accentIcon', path: 'M195 24H268Q274 24 278 20L284 14Q288 10 294 10H790' },
];
const STOPS = [
  { color: 'train', x: 32, y: 14 },
  { color: 'train', x: 124, y: 38 },
  { color: 'tram', x: 62, y: 66 },
  { color: 'bus', x: 270, y: 38 },
  { color: 'bus', x: 360, y: 62 },
  { color: 'accentIcon', x: 332, y: 10 },
];

export default function LinesDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height={76} viewBox="194 0 2 76" style={StyleSheet.absoluteFill}>
        {LINES.map(({ color, path }) => (
          <Path key={color} d={path} fill="none" stroke={colors[color]} strokeWidth={4} />
        ))}
        {STOPS.map(({ color, x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={colors.surface}
            stroke={colors[color]}
            strokeWidth={3}
          />
        ))}
      </Svg>
      <View>
        <Logo size={76} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', marginHorizontal: -GUTTER },
});

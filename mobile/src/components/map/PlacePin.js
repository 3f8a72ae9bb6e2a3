import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const PIN_COLORS = { origin: 'primaryIcon', destination: 'accentIcon' };
const PIN_OUTLINE = 'M14 33C8 25.5 2 20.5 2 13.5a12 12 0 0 1 24 0C26 20.5 20 25.5 14 33Z';

/** `kind` is `origin` or `destination`. Its marker needs `anchor: 'bottom'`. */
export default function PlacePin({ kind = 'destination', size = 35 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size * 0.8} height={size} viewBox="0 0 28 35">
      <Path
        d={PIN_OUTLINE}
        fill={colors[PIN_COLORS[kind]]}
        stroke={colors.onFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={13.5} r={4.2} fill={colors.onFill} />
    </Svg>
  );
}

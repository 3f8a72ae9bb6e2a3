import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** The traveller's own position. */
export default function PositionDot() {
  const { colors } = useTheme();
  return (
    <Svg width={44} height={44} viewBox="-22 -22 44 44">
      <Circle r={22} fill={colors.primaryIcon} opacity={0.18} />
      <Circle r={8} fill={colors.primaryIcon} stroke={colors.onFill} strokeWidth={3} />
    </Svg>
  );
}

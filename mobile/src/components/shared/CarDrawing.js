import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { HEADLIGHT_COLOR, WINDOW_COLOR } from './vehicleColors';

const BODY_OUTLINE =
  'M3 33V25Q3 21 7 20L13 11Q15 8 19 8H39Q43 8 46 11L54 20 65 22Q70 23 70 28V33Q70 36 67 36H6Q3 36 3 33Z';

export default function CarDrawing() {
  const { colors } = useTheme();
  return (
    <G>
      <Path d={BODY_OUTLINE} fill={colors.train} />
      <Path d="M13 20L18 12H28V20ZM31 12H40L48 20H31Z" fill={WINDOW_COLOR} />
      <G fill={colors.surface} stroke={colors.drawingInk} strokeWidth={4}>
        <Circle cx={18} cy={36} r={6} />
        <Circle cx={55} cy={36} r={6} />
      </G>
      <Rect x={64} y={25} width={6} height={3.5} rx={1.5} fill={HEADLIGHT_COLOR} />
    </G>
  );
}

import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { HEADLIGHT_COLOR } from './vehicleColors';

const BODY_OUTLINE =
  'M5 34Q5 21 17 21H33V30Q33 32 36 32H42Q47 31 47 24L46 12H52L57 26Q66 26 68 33H55Q51 33 48 37H27L25 34Z';

export default function ScooterDrawing() {
  const { colors } = useTheme();
  return (
    <G>
      <G fill={colors.surface} stroke={colors.drawingInk} strokeWidth={3.4}>
        <Circle cx={16} cy={36} r={7} />
        <Circle cx={58} cy={36} r={7} />
      </G>
      <Path d={BODY_OUTLINE} fill={colors.accentIcon} />
      <Rect x={12} y={15} width={23} height={6} rx={3} fill={colors.drawingInk} />
      <Path d="M49 12L47 5H41" stroke={colors.drawingInk} strokeWidth={2.8} />
      <Circle cx={54} cy={11} r={3} fill={HEADLIGHT_COLOR} />
      <Rect x={3} y={8} width={10} height={10} rx={3} fill={colors.accentIcon} />
    </G>
  );
}

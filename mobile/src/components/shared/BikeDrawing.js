import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export default function BikeDrawing() {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={15} cy={32} r={11} stroke={colors.drawingInk} strokeWidth={2.4} />
      <Circle cx={57} cy={32} r={11} stroke={colors.drawingInk} strokeWidth={2.4} />
      <Path
        d="M15 32L27 16 33 32H15M33 32Q42 29 50 15M57 32L48 8"
        stroke={colors.primaryIcon}
        strokeWidth={3}
      />
      <Path d="M27 16L25 10M21 10H30M48 8L47 5H41" stroke={colors.drawingInk} strokeWidth={2.6} />
      <Rect x={53} y={9} width={11} height={8} rx={2} fill={colors.accentIcon} />
      <Circle cx={33} cy={32} r={3} fill={colors.drawingInk} />
    </G>
  );
}

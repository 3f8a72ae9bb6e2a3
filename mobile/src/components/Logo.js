import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** `outlined` keeps the logo visible on a green background. */
export default function Logo({ size, outlined = false }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 76 76">
      <Rect
        x="2"
        y="2"
        width="72"
        height="72"
        rx="16"
        fill={outlined ? colors.primaryIcon : colors.primary}
        stroke={outlined ? colors.onFill : colors.primary}
        strokeWidth="3.5"
      />
      <Rect x="10" y="10" width="10" height="10" rx="1.5" fill={colors.onFill} />
      <Path
        d="M27 22H42a12.5 12.5 0 0 1 0 25H35V58H27ZM35 29V40H41a5.5 5.5 0 0 0 0-11Z"
        fill={colors.onFill}
        fillRule="evenodd"
      />
    </Svg>
  );
}

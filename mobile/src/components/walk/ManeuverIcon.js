import Svg, { Circle, Path } from 'react-native-svg';
import { COMPASS_POINTS } from '@perron/rules/walking';
import { useTheme } from '../../theme/useTheme';

const ARROWS = {
  straight: 'M18 26V10M13 15l5-5 5 5',
  slight_left: 'M21 26v-7l-8-8M13 17v-6h6',
  slight_right: 'M15 26v-7l8-8M23 17v-6h-6',
  left: 'M24 26v-7a4 4 0 0 0-4-4h-9M15.5 10.5 11 15l4.5 4.5',
  right: 'M12 26v-7a4 4 0 0 1 4-4h9M20.5 10.5 25 15l-4.5 4.5',
  u_turn: 'M24 26V15a5 5 0 0 0-10 0v9M10 20l4 4 4-4',
};
const COMPASS_NEEDLE = 'M18 10l5.5 14-5.5-3-5.5 3Z';

/** Drawn here rather than taken from the icon font, because left stays left in every language. */
export default function ManeuverIcon({ maneuver, compass }) {
  const { colors } = useTheme();
  const isDeparture = maneuver === 'depart';
  const degrees = isDeparture ? COMPASS_POINTS.indexOf(compass) * 45 : 0;
  return (
    <Svg aria-hidden width={36} height={36} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={18} fill={isDeparture ? colors.primaryTint : colors.fill} />
      <Path
        d={isDeparture ? COMPASS_NEEDLE : ARROWS[maneuver]}
        transform={`rotate(${degrees} 18 18)`}
        fill={isDeparture ? colors.primaryText : 'none'}
        stroke={isDeparture ? colors.primaryText : colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import { createThemedStyles } from '../theme/createThemedStyles';
import { TOUCH_TARGET } from '../theme/metrics';
import Decoration from './Decoration';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** One choice of a group. `role` is `radio`, `checkbox` or `tab`. */
export default function Pill({
  label,
  icon,
  selected,
  role = 'radio',

  children,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      style={[styles.pill, selected && styles.selected, style]}
      {...state}
      {...touchableProps}
    >
      <Decoration omitWhenNarrow>
        {icon && <Icon name={icon} size={16} color={selected ? 'onFill' : 'muted'} />}
      </Decoration>
      <Typography variant="label" color={selected ? 'onFill' : 'text'} align="center">
        {label}
      </Typography>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

import { createThemedStyles } from '../theme/createThemedStyles';
import { getCardShadow, TOUCH_TARGET } from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'text',
  raised = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, raised && styles.raised, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={raised ? 20 : 24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: getCardShadow(colors),
  },
}));

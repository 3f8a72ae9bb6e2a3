import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Decoration from './Decoration';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primaryText' },
  outline: { background: 'surface', foreground: 'primaryText', border: 'border' },
  danger: { background: 'danger', foreground: 'onFill' },
  dangerOutline: { background: 'surface', foreground: 'dangerText', border: 'border' },
  plain: { foreground: 'primaryText' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  small = false,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();

  const { background, foreground, border } = VARIANTS[variant];
  const fill = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, small && styles.small, fill, style]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      <Decoration omitWhenNarrow={!small}>
        {icon && !loading && <Icon name={icon} size={small ? 16 : 20} color={foreground} />}
      </Decoration>
      <Typography variant={small ? 'label' : 'header'} color={foreground} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 16, borderRadius: TOUCH_TARGET / 2 },
});

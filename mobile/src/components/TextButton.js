import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/** A small link at the end of a line, with a full touch target. */
export default function TextButton({ label, icon, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color="primaryText" />}
      <Typography variant="detail" weight="semibold" color="primaryText">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});

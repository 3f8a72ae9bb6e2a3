import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** `action` is an optional `{ label, icon, onPress }` link at the end of the line. */
export default function SectionHeader({ title, action, children }) {
  return (
    <Row wrap spread style={styles.header}>
      <Typography role="heading" aria-level={2} variant="label">
        {title}
      </Typography>
      {children}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={16} color="primaryText" />}
          <Typography variant="detail" weight="semibold" color="primaryText">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});

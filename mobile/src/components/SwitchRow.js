import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import Decoration from './Decoration';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** A labelled switch whose whole row is the touch target. */
export default function SwitchRow({ label, hint, icon, value, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Decoration>
        <Icon name={icon} color="muted" />
      </Decoration>
      <Row wrap spread style={styles.texts}>
        <Typography weight="medium">{label}</Typography>
        <Typography variant="detail" color="muted">
          {hint}
        </Typography>
      </Row>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
  },
  texts: { flex: 1, rowGap: 0 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
}));

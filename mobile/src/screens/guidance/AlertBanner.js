import { View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { describeAlert } from '../../guidance/describeAlert';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const APPEARANCE_BY_TYPE = {
  leave: { icon: 'walk', color: 'primary' },
  transfer: { icon: 'walk', color: 'primary' },
  getOff: { icon: 'notifications', color: 'accent' },
  departurePlatform: { icon: 'swap-horizontal', color: 'accent' },
  connectionAtRisk: { icon: 'timer-outline', color: 'accent' },
  disruption: { icon: 'warning', color: 'danger' },
};

/** Renders nothing for a new arrival platform, which asks no action of the traveller. */
export default function AlertBanner({ alert }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const appearance = APPEARANCE_BY_TYPE[alert.type];
  if (!appearance) return null;

  const { title, body } = describeAlert(alert);
  return (
    <Row
      accessible
      role="alert"
      gap={12}
      style={[styles.banner, { backgroundColor: colors[appearance.color] }]}
    >
      <View style={styles.circle}>
        <Icon name={appearance.icon} size={22} color={appearance.color} />
      </View>
      <View style={styles.texts}>
        <Typography variant="header" weight="bold" color="onFill">
          {title}
        </Typography>
        <Typography variant="detail" color="onFill">
          {body}
        </Typography>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: 14, borderRadius: RADIUS.card },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
  },
  texts: { flex: 1, gap: 2 },
}));

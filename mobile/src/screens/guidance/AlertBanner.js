import { StyleSheet, View } from 'react-native';
import Decoration from '../../components/Decoration';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { describeAlert, describeWalkAfter } from '../../guidance/describeAlert';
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
export default function AlertBanner({ alert, journey }) {
  const { colors } = useTheme();

  const appearance = APPEARANCE_BY_TYPE[alert.type];
  if (!appearance) return null;

  const { title, body } = describeAlert(alert);
  // The card below names the stop and its time, so the banner looks one step ahead.
  const nextWalk = alert.type === 'getOff' ? describeWalkAfter(alert.ride.lastLeg, journey) : null;
  return (
    <Row
      accessible
      role="alert"
      gap={12}
      style={[styles.banner, { backgroundColor: colors[appearance.color] }]}
    >
      <Decoration>
        <IconCircle
          icon={appearance.icon}
          background="onFill"
          foreground={appearance.color}
          size={42}
        />
      </Decoration>
      <View style={styles.texts}>
        <Typography variant="header" weight="bold" color="onFill">
          {title}
        </Typography>
        <Typography variant="detail" color="onFill">
          {nextWalk ?? body}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: RADIUS.card },
  texts: { flex: 1, gap: 2 },
});

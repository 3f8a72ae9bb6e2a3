import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import PlatformSign from '../../components/journey/PlatformSign';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** A coming step. `color` is a theme token name. The platform wraps below large text. */
export default function StepRow({ icon, color, title, subtitle, platform, plannedPlatform }) {
  const { colors } = useTheme();
  return (
    <Row gap={12} style={styles.row}>
      <View style={[styles.circle, { backgroundColor: colors[color] }]}>
        <Icon name={icon} color="onFill" />
      </View>
      <Row wrap style={styles.content}>
        <View style={styles.texts}>
          <Typography variant="label">{title}</Typography>
          <Typography variant="detail" color="muted">
            {subtitle}
          </Typography>
        </View>
        <PlatformSign large platform={platform} plannedPlatform={plannedPlatform} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  content: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

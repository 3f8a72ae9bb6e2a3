import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** `symbol` is drawn inside a circle of the colour token `tint`. */
export default function PaymentHeadline({ symbol, tint, title, message }) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.headline}>
      <View aria-hidden style={[styles.circle, { backgroundColor: colors[tint] }]}>
        {symbol}
      </View>
      <Typography role="heading" aria-level={2} variant="hero" align="center">
        {title}
      </Typography>
      <Typography color="muted" align="center">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 4, paddingVertical: 4 },
  circle: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADIUS.pill,
  },
});

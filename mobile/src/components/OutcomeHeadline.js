import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS } from '../theme/metrics';
import { TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import IconCircle from './IconCircle';
import Typography from './Typography';

const SYMBOL_SIZE = 64;

/** Heads the outcome of a payment or a swipe trip. With `loading`, a spinner replaces `icon`. */
export default function OutcomeHeadline({ tone, icon, loading = false, title, message }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  useAnnouncement(title);

  return (
    <View role="alert" style={styles.headline}>
      <View aria-hidden style={[styles.halo, { backgroundColor: colors[background] }]}>
        {loading ? (
          <ActivityIndicator size="large" color={colors[foreground]} style={styles.spinner} />
        ) : (
          <IconCircle
            icon={icon}
            size={SYMBOL_SIZE}
            iconSize={40}
            background={foreground}
            foreground="surface"
          />
        )}
      </View>
      <Typography role="heading" aria-level={2} variant="hero" align="center">
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography color="muted" align="center">
          {message}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 4, paddingVertical: 4 },
  halo: { alignSelf: 'center', marginBottom: 8, padding: 12, borderRadius: RADIUS.pill },
  spinner: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
});

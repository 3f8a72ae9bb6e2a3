import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS } from '../theme/metrics';
import { TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import Button from './Button';
import Decoration from './Decoration';
import Icon from './Icon';
import Typography from './Typography';

/** An inline banner. `action` is an optional `{ label, icon, onPress }`. */
export default function Notice({
  title,
  message,
  icon = 'information-circle-outline',
  tone = 'neutral',
  action,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  useAnnouncement(tone === 'danger' && message);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Decoration>
        <Icon name={icon} size={18} color={foreground} />
      </Decoration>
      <View style={styles.texts}>
        {Boolean(title) && (
          <Typography variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Typography>
        )}
        {Boolean(message) && <Typography variant="detail">{message}</Typography>}
        {action && <Button small variant="outline" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
});

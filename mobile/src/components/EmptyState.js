import { StyleSheet, View } from 'react-native';
import Button from './Button';
import Decoration from './Decoration';
import IconCircle from './IconCircle';
import Typography from './Typography';

/** `action` is an optional `{ label, icon, onPress }` that offers the next step. */
export default function EmptyState({ icon, tone = 'success', title, message, action }) {
  return (
    <View style={styles.container}>
      <Decoration>
        <IconCircle icon={icon} tone={tone} size={72} />
      </Decoration>
      <Typography role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </Typography>
      <Typography color="muted" align="center" style={styles.message}>
        {message}
      </Typography>
      {action && <Button small style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingVertical: 36 },
  title: { marginTop: 10, alignSelf: 'stretch' },
  message: { alignSelf: 'stretch' },
  action: { marginTop: 12 },
});

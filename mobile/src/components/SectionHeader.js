import { StyleSheet } from 'react-native';
import Row from './Row';
import TextButton from './TextButton';
import Typography from './Typography';

/** `action` is an optional `{ label, icon, onPress }` link at the end of the line. */
export default function SectionHeader({ title, action, children }) {
  return (
    <Row wrap spread style={styles.header}>
      <Typography role="heading" aria-level={2} variant="label">
        {title}
      </Typography>
      {children}
      {action && <TextButton style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4 },
  action: { marginVertical: -12, paddingVertical: 12 },
});

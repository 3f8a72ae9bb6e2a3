import { StyleSheet, View } from 'react-native';
import Decoration from '../Decoration';
import IconCircle from '../IconCircle';
import Typography from '../Typography';

export default function SignInIntro({ icon, title, message }) {
  return (
    <View style={styles.intro}>
      <Decoration>
        <IconCircle icon={icon} tone="success" size={56} />
      </Decoration>
      <Typography role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </Typography>
      <Typography color="muted">{message}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 4, paddingVertical: 8 },
  title: { marginTop: 8 },
});

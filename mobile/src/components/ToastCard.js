import { StyleSheet } from 'react-native';
import { GUTTER } from '../theme/metrics';
import Card from './Card';
import IconCircle from './IconCircle';
import Typography from './Typography';

export default function ToastCard({ message, isError = false }) {
  return (
    <Card role="alert" style={styles.toast}>
      <IconCircle icon={isError ? 'alert' : 'checkmark'} tone={isError ? 'danger' : 'success'} />
      <Typography weight="medium">{message}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: GUTTER,
  },
});

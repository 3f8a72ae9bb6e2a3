import { StyleSheet } from 'react-native';
import { GUTTER } from '../theme/metrics';
import Card from './Card';
import Decoration from './Decoration';
import IconCircle from './IconCircle';
import Typography from './Typography';

export default function ToastCard({ message, isError = false }) {
  return (
    <Card role="alert" style={styles.toast}>
      <Decoration>
        <IconCircle icon={isError ? 'alert' : 'checkmark'} tone={isError ? 'danger' : 'success'} />
      </Decoration>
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

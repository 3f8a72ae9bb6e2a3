import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { getCardShadow, RADIUS } from '../theme/metrics';
import Touchable from './Touchable';

/** A surface that becomes a button when it has `onPress`. `flush` removes its padding. */
export default function Card({ flush = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...containerProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: getCardShadow(colors),
  },
  padded: { padding: 14, gap: 8 },
  flush: { overflow: 'hidden' },
}));

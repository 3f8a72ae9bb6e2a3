import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

/** A stop on a line. `color` is a theme token name, such as a leg mode. */
export default function StopDot({ color = 'text', large = false }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return <View style={[styles.dot, large && styles.large, { borderColor: colors[color] }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: 8, borderWidth: 2, backgroundColor: colors.onFill },
  large: { width: 15, height: 15, borderWidth: 3 },
}));

import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export default function Divider({ inset = 0 }) {
  const styles = useStyles();
  return <View style={[styles.line, { marginStart: inset }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
}));

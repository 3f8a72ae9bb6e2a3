import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';

/** A stop served by `mode`, or with `round` a moving vehicle. */
export default function ModePin({ mode, round = false }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.pin, round && styles.round, { backgroundColor: colors[mode] }]}>
      <Icon name={mode} size={17} color="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
  round: { borderRadius: 15 },
}));

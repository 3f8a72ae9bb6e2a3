import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import Icon from './Icon';

/** Draws a radio button, or a checkbox when `square`. Its row carries the role and the state. */
export default function SelectionMark({ selected, square = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, square && styles.square, selected && styles.selected]}>
      {selected && <Icon name="checkmark-sharp" size={16} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  square: { borderRadius: 6 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export default function ModeCircle({ mode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[mode] }]}>
      <Icon name={mode} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

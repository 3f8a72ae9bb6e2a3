import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';

/** `background` and `foreground` are theme token names, for colours that no `tone` has. */
export default function IconCircle({
  icon,
  tone = 'neutral',
  background = TONES[tone].background,
  foreground = TONES[tone].foreground,
  size = 36,
  iconSize = size / 2,
}) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

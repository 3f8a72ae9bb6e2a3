import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import Typography from '../Typography';

const SIZE = 36;
const TONES_BY_FARE_CLASS = {
  adult: 'success',
  child4to11: 'warning',
  senior65: 'info',
  under4: 'neutral',
};

function getInitials(name) {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  const initials = letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

/** A traveller's initials, tinted by fare class. */
export default function Avatar({ name, fareClass }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[TONES_BY_FARE_CLASS[fareClass]];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Typography variant="detail" weight="bold" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: SIZE,
    minHeight: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

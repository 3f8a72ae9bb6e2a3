import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const STRIPE_PERIOD = 28;
const STRIPE_COUNT = 40;
const PERIOD_DURATION_MS = 900;

/** Fills its parent with diagonal stripes that slide sideways. */
function MovingStripes() {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    const timing = { duration: PERIOD_DURATION_MS, easing: Easing.linear };
    offset.set(withRepeat(withTiming(STRIPE_PERIOD, timing), -1));
  }, [offset]);

  return (
    <Animated.View style={[styles.stripes, slide]}>
      {Array.from({ length: STRIPE_COUNT }, (_value, index) => (
        <View key={index} style={styles.stripe} />
      ))}
    </Animated.View>
  );
}

// The ticket renders every second, for its clock.
export default memo(MovingStripes);

const styles = StyleSheet.create({
  stripes: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -3 * STRIPE_PERIOD,
    flexDirection: 'row',
    gap: STRIPE_PERIOD / 2,
  },
  stripe: {
    width: STRIPE_PERIOD / 2,
    backgroundColor: 'black',
    opacity: 0.18,
    transform: [{ rotate: '35deg' }, { scaleY: 2 }],
  },
});

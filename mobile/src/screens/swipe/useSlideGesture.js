import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COMPLETION_PROGRESS = 0.8;
const ACTIVATION_DISTANCE = 6;
const SPRING = { duration: 300, dampingRatio: 1 };

/**
 * Returns the thumb's `gesture` and its `progress` from 0 to 1. `travelDistance` is negative when
 * the thumb moves to the left. The thumb rests at the end while `isBusy`, and else at the start.
 */
export function useSlideGesture({ travelDistance, isEnabled, isBusy, onComplete, onTap }) {
  const progress = useSharedValue(0);
  const touchStartX = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(isBusy ? 1 : 0, SPRING));
  }, [isBusy, progress]);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    // translationX omits the movement before activation, which is large in a fast flick.
    .onBegin(({ absoluteX }) => {
      touchStartX.set(absoluteX);
    })
    .onUpdate(({ absoluteX }) => {
      progress.set(clamp((absoluteX - touchStartX.get()) / travelDistance, 0, 1));
    })
    .onEnd(({ absoluteX }, wasReleased) => {
      const finalProgress = (absoluteX - touchStartX.get()) / travelDistance;
      const isComplete = wasReleased && finalProgress >= COMPLETION_PROGRESS;
      progress.set(withSpring(0, SPRING));
      if (isComplete) scheduleOnRN(onComplete);
    });
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(() => {
      scheduleOnRN(onTap);
    });

  return { gesture: Gesture.Race(pan, tap), progress };
}

import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import ConfirmSheet from '../../components/ConfirmSheet';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useLanguage } from '../../i18n/useLanguage';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useSlideGesture } from './useSlideGesture';

const THUMB_MARGIN = 6;
const THUMB_SLOT_SIZE = CONTROL_HEIGHT + 2 * THUMB_MARGIN;
const CHEVRON_OPACITIES = [0.3, 0.6, 1];
const VARIANTS = {
  in: { track: 'primaryTint', thumb: 'primary', text: 'primaryText' },
  out: { track: 'accentTint', thumb: 'accent', text: 'accentText' },
  disabled: { track: 'fill', thumb: 'outline', text: 'text' },
};

/**
 * Calls `onComplete` when its thumb is dragged to the end. A tap, which is also what a screen
 * reader sends, asks for confirmation instead, with `actionLabel` and `confirmMessage`.
 */
export default function SwipeSlider({
  variant,
  label,
  actionLabel,
  confirmMessage,
  disabled = false,
  loading,
  onComplete,
}) {
  const { colors } = useTheme();
  const { isRightToLeft } = useLanguage();
  const [trackWidth, setTrackWidth] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const { track, thumb, text } = VARIANTS[disabled ? 'disabled' : variant];
  const travelDistance = (trackWidth - THUMB_SLOT_SIZE) * (isRightToLeft ? -1 : 1);
  const { gesture, progress } = useSlideGesture({
    travelDistance,
    isEnabled: !disabled && !loading,
    isBusy: loading,
    onComplete,
    onTap: () => setIsConfirming(true),
  });
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travelDistance }],
  }));
  const labelFade = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  function handleConfirm() {
    setIsConfirming(false);
    onComplete();
  }

  return (
    <View style={styles.slider} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => setIsConfirming(true)}
        style={[styles.track, { backgroundColor: colors[track] }]}
      >
        <Animated.View style={[styles.content, labelFade]}>
          <Typography variant="header" color={text} align="center" style={styles.label}>
            {label}
          </Typography>
          <View style={styles.chevrons}>
            {CHEVRON_OPACITIES.map((opacity) => (
              <Icon
                key={opacity}
                name="chevron-forward"
                size={18}
                color={text}
                style={[styles.chevron, { opacity }]}
              />
            ))}
          </View>
        </Animated.View>
      </Touchable>
      <GestureDetector gesture={gesture}>
        <Animated.View
          aria-hidden
          testID="swipe-thumb"
          style={[styles.thumb, { backgroundColor: colors[thumb] }, thumbPosition]}
        >
          {loading ? (
            <ActivityIndicator color={colors.onFill} />
          ) : (
            <Icon name="arrow-forward" size={26} color="onFill" />
          )}
        </Animated.View>
      </GestureDetector>
      {isConfirming && (
        <ConfirmSheet
          title={actionLabel}
          message={confirmMessage}
          confirmLabel={actionLabel}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center' },
  track: {
    minHeight: THUMB_SLOT_SIZE,
    borderRadius: THUMB_SLOT_SIZE / 2,
    justifyContent: 'center',
  },
  content: { flexDirection: 'row', alignItems: 'center', paddingStart: THUMB_SLOT_SIZE },
  label: { flex: 1, paddingVertical: THUMB_MARGIN },
  chevrons: { flexDirection: 'row', paddingStart: 10, paddingEnd: 22 },
  chevron: { marginHorizontal: -3 },
  thumb: {
    position: 'absolute',
    start: THUMB_MARGIN,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

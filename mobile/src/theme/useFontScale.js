import { useSyncExternalStore } from 'react';
import { useDevice } from '../device/DeviceContext';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Returns the phone's text size setting, where 1 is the default size. */
export function useFontScale() {
  const { subscribe, getFontScale } = useDevice().textScaling;
  return useSyncExternalStore(subscribe, getFontScale);
}

/** Whether text is so large that rows must stack and decorative icons must give way to it. */
export function useIsLargeText() {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}

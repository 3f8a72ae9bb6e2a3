import { useEffect, useRef } from 'react';

import { subscribeToKeys } from '../previewStore';

const KEYFRAMES = { translate: ['0', '-3px', '3px', '0'] };
const TIMING = { duration: 90, iterations: 5 };

/** Returns a ref whose element shakes each time the app vibrates the phone. */
export function useVibrationAnimation() {
  const elementRef = useRef(null);
  useEffect(
    () => subscribeToKeys(['vibrationCount'], () => elementRef.current.animate(KEYFRAMES, TIMING)),
    [],
  );
  return elementRef;
}

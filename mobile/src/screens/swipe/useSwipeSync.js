import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { startTripNotifications } from './tripNotifications';
import { useSwipeStatus } from './useSwipeStatus';

/** Keeps the stored trip and its notifications current, whichever tab is open. */
export function useSwipeSync() {
  const device = useDevice();
  useEffect(() => startTripNotifications(device), [device]);
  useSwipeStatus();
}

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const INITIAL_STATE = {
  // A key of SAMPLE_POSITIONS, 'custom' (uses customPosition), 'browser' or 'denied'.
  positionSource: 'amsterdam',
  customPosition: null,
  hasRequestedLocation: false,
  notificationPermission: 'undetermined',
  scheduledNotifications: [],
  deliveredNotifications: [],
  isOffline: false,
  clockOffsetMs: 0,
  brightnessLevel: 0.6,
  vibrationCount: 0,
  isBackgroundActive: false,
};

/** The state of the simulated phone. It survives a reload, as a phone survives an app restart. */
export const usePreviewStore = create(persist(() => INITIAL_STATE, { name: 'preview.phone' }));

/** Calls `listener` when one of `keys` changes, and returns the unsubscribe function. */
export function subscribeToKeys(keys, listener) {
  return usePreviewStore.subscribe((state, previousState) => {
    if (keys.some((key) => state[key] !== previousState[key])) listener();
  });
}

/** Moves the simulated phone to `position`, a `{ label, lat, lon }`. */
export function setCustomPosition(position) {
  usePreviewStore.setState({ positionSource: 'custom', customPosition: position });
}

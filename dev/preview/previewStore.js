import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const STORAGE_KEY = 'preview.phone';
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
  fontScale: 1,
  vibrationCount: 0,
  isBackgroundActive: false,
};

/** The state of the simulated phone. It survives a reload, as a phone survives an app restart. */
export const usePreviewStore = create(persist(() => INITIAL_STATE, { name: STORAGE_KEY }));

// Windows share one phone, so the panel of a wide window also controls a narrow one.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) usePreviewStore.persist.rehydrate();
});

/** Calls `listener` when one of `keys` changes, and returns the unsubscribe function. */
export function subscribeToKeys(keys, listener) {
  return usePreviewStore.subscribe((state, previousState) => {
    const hasChanged = (key) => JSON.stringify(state[key]) !== JSON.stringify(previousState[key]);
    if (keys.some(hasChanged)) listener();
  });
}

/** Moves the simulated phone to `position`, a `{ label, lat, lon }`. */
export function setCustomPosition(position) {
  usePreviewStore.setState({ positionSource: 'custom', customPosition: position });
}

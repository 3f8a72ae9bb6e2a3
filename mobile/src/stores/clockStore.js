import { createPersistedStore } from './createPersistedStore';

// The Date header has a resolution of one second and arrives after network latency.
const OFFSET_TOLERANCE_MS = 5000;

export const useClockStore = createPersistedStore(
  'clock',
  { deviceClock: null, serverOffsetMs: 0 },
  { partialize: ({ serverOffsetMs }) => ({ serverOffsetMs }) },
);

export function setDeviceClock(deviceClock) {
  useClockStore.setState({ deviceClock });
}

export function getDeviceNow() {
  return useClockStore.getState().deviceClock.now();
}

/** Returns the current time in ms: the phone's clock, corrected by the last known server offset. */
export function getNow() {
  return getDeviceNow() + useClockStore.getState().serverOffsetMs;
}

/** Converts the server's `instant` to the time in ms that the phone's clock shows at that moment. */
export function getDeviceTime(instant) {
  return instant - useClockStore.getState().serverOffsetMs;
}

/** `serverTimeMs` answers a request that was sent when the phone's clock showed `sentAt`. */
export function recordServerTime(serverTimeMs, sentAt) {
  const receivedAt = getDeviceNow();
  // A response that waited while the app was suspended carries a time that is long past.
  if (Math.abs(receivedAt - sentAt) > OFFSET_TOLERANCE_MS) return;
  if (Math.abs(serverTimeMs - getNow()) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ serverOffsetMs: serverTimeMs - receivedAt });
  }
}

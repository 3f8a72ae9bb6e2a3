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

/** Returns the current time in ms: the phone's clock, corrected by the last known server offset. */
export function getNow() {
  const { deviceClock, serverOffsetMs } = useClockStore.getState();
  return deviceClock.now() + serverOffsetMs;
}

export function recordServerTime(serverTimeMs) {
  const errorMs = serverTimeMs - getNow();
  if (Math.abs(errorMs) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState(({ serverOffsetMs }) => ({ serverOffsetMs: serverOffsetMs + errorMs }));
  }
}

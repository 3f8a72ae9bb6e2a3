import { getJson } from '../devApi';
import { subscribeToKeys, usePreviewStore } from '../previewStore';

const SYNC_INTERVAL_MS = 3000;
const JUMP_THRESHOLD_MS = 2000;
const DATE_HEADER_RESOLUTION_MS = 1000;

export const clock = {
  now: () => Date.now() + usePreviewStore.getState().clockOffsetMs,
  subscribe: (onJump) => subscribeToKeys(['clockOffsetMs'], onJump),
};

let lastJumpAt = 0;
clock.subscribe(() => {
  lastJumpAt = Date.now();
});

/** Adopts `serverTime`, which answered a request that was sent at `requestedAt` (real time). */
export function adoptServerTime(serverTime, requestedAt) {
  // The answer to a request from before the last jump can still carry the old time.
  if (requestedAt < lastJumpAt) return;
  const latencyMs = Date.now() - requestedAt;
  // Rounded up, so that after a jump to 09:30 the phone never shows 09:29.
  const clockOffsetMs = Date.parse(serverTime) + DATE_HEADER_RESOLUTION_MS - Date.now();
  const differenceMs = Math.abs(clockOffsetMs - usePreviewStore.getState().clockOffsetMs);
  if (differenceMs > JUMP_THRESHOLD_MS + latencyMs) {
    usePreviewStore.setState({ clockOffsetMs });
  }
}

export async function syncClock() {
  const requestedAt = Date.now();
  const { now } = await getJson('/dev/clock');
  adoptServerTime(now, requestedAt);
}

async function syncClockIfReachable() {
  if (!navigator.onLine) return;
  try {
    await syncClock();
  } catch {
    // The stored offset stays in use until the dev server answers again.
  }
}

/** Follows the dev clock, which another tab or a script can also move. */
export function startClockSync() {
  setInterval(syncClockIfReachable, SYNC_INTERVAL_MS);
  window.addEventListener('focus', syncClockIfReachable);
  return syncClockIfReachable();
}

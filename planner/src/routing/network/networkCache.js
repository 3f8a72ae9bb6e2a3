import { LRUCache } from 'lru-cache';
import { buildNetwork } from './buildNetwork.js';
import { mirrorNetwork } from './mirrorNetwork.js';

const MAX_CACHED_DAY_COUNT = 3;

const cachesByTimetable = new WeakMap();

function getDayCache(timetable, overlayId) {
  if (cachesByTimetable.get(timetable)?.overlayId !== overlayId) {
    const days = new LRUCache({ max: MAX_CACHED_DAY_COUNT });
    cachesByTimetable.set(timetable, { overlayId, days });
  }
  return cachesByTimetable.get(timetable).days;
}

/** Returns the network of service day `dayIndex`, mirrored when `timeMode` is 'arrive'. */
export function getNetwork(timetable, liveOverlay, dayIndex, timeMode) {
  const days = getDayCache(timetable, liveOverlay?.id ?? null);
  if (!days.has(dayIndex)) {
    days.set(dayIndex, { forward: buildNetwork(timetable, liveOverlay, dayIndex), mirrored: null });
  }
  const networks = days.get(dayIndex);
  if (timeMode !== 'arrive') return networks.forward;
  networks.mirrored ??= mirrorNetwork(timetable, networks.forward);
  return networks.mirrored;
}

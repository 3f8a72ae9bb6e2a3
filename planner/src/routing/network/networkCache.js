import { LRUCache } from 'lru-cache';
import { buildLiveNetwork, buildPlannedNetwork } from './buildNetwork.js';
import { mirrorNetwork } from './mirrorNetwork.js';

const MAX_CACHED_DAY_COUNT = 3;

const cachesByTimetable = new WeakMap();

function getDayNetworks(timetable, dayIndex) {
  if (!cachesByTimetable.has(timetable)) {
    cachesByTimetable.set(timetable, new LRUCache({ max: MAX_CACHED_DAY_COUNT }));
  }
  const days = cachesByTimetable.get(timetable);
  if (!days.has(dayIndex)) {
    const planned = buildPlannedNetwork(timetable, dayIndex);
    days.set(dayIndex, { planned, overlayId: null, forward: planned, mirrored: null });
  }
  return days.get(dayIndex);
}

/** Returns the network of service day `dayIndex`, mirrored when `timeMode` is 'arrive'. */
export function getNetwork(timetable, liveOverlay, dayIndex, timeMode) {
  const networks = getDayNetworks(timetable, dayIndex);
  const overlayId = liveOverlay?.tripIndices.length > 0 ? liveOverlay.id : null;
  if (networks.overlayId !== overlayId) {
    const { planned } = networks;
    const forward = overlayId ? buildLiveNetwork(timetable, planned, liveOverlay) : planned;
    Object.assign(networks, { overlayId, forward, mirrored: null });
  }
  if (timeMode !== 'arrive') return networks.forward;
  networks.mirrored ??= mirrorNetwork(timetable, networks.forward);
  return networks.mirrored;
}

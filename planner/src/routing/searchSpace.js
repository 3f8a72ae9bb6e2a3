// The search space is the network as one query sees it. For arrive-by it is mirrored: the search
// starts at the query's destination, and its "departure" is the negated arrival time.
import { LRUCache } from 'lru-cache';
import { getDayIndexAt } from '../gtfs/serviceDays.js';
import { resolveChange } from '../timetable/changes.js';
import { UNREACHED } from './limits.js';
import { OPEN, STEP_FREE } from './network/callColumns.js';
import { getNetwork } from './network/networkCache.js';
import { getScratchArray } from './scratchArrays.js';

const MAX_CACHED_TRAVELLER_COUNT = 6;

const changeTimeCaches = new WeakMap();

/** Returns the change time along each edge of `adjacency`, or UNREACHED where it is impossible. */
function getChangeSeconds(timetable, adjacency, traveller) {
  if (!changeTimeCaches.has(adjacency)) {
    changeTimeCaches.set(adjacency, new LRUCache({ max: MAX_CACHED_TRAVELLER_COUNT }));
  }
  const cache = changeTimeCaches.get(adjacency);
  const key = `${traveller.wheelchair}:${traveller.minChangeMinutes}`;
  if (!cache.has(key)) {
    const seconds = new Int32Array(adjacency.footpaths.length);
    adjacency.footpaths.forEach((footpath, edge) => {
      seconds[edge] = resolveChange(timetable, footpath, traveller)?.seconds ?? UNREACHED;
    });
    cache.set(key, seconds);
  }
  return cache.get(key);
}

function markUsablePatterns({ routes }, network, { wheelchair, modes }) {
  const isRouteUsable = routes.map(({ mode }) => modes.includes(mode));
  return network.patternAccessible.map((isAccessible, pattern) =>
    isRouteUsable[network.patternRoutes[pattern]] && (isAccessible || !wheelchair) ? 1 : 0,
  );
}

export function createSearchSpace(engine, { origin, destination, traveller, time, timeMode }) {
  const { timetable, liveOverlay } = engine;
  const network = getNetwork(timetable, liveOverlay, getDayIndexAt(timetable.feed, time), timeMode);
  const [source, target] = network.sign > 0 ? [origin, destination] : [destination, origin];
  const targetSeconds = getScratchArray('targetSeconds', Int32Array, network.stopCount, UNREACHED);
  for (const [stop, walk] of target.walks) targetSeconds[stop] = walk.seconds;
  return {
    timetable,
    network,
    traveller,
    startTime: Math.ceil(network.sign * (time - network.origin)) | 0,
    sourceWalks: source.walks,
    targetWalks: target.walks,
    targetSeconds,
    minAccess: traveller.wheelchair ? STEP_FREE : OPEN,
    usablePatterns: markUsablePatterns(timetable.feed, network, traveller),
    changeSecondsOut: getChangeSeconds(timetable, network.edgesOut, traveller),
    changeSecondsIn: getChangeSeconds(timetable, network.edgesIn, traveller),
  };
}

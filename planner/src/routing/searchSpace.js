// The search space is the network as one query sees it. For arrive-by it is mirrored: the search
// starts at the query's destination, and its "departure" is the negated arrival time.
import { LRUCache } from 'lru-cache';
import { getDayIndexAt } from '../gtfs/serviceDays.js';
import { resolveChange } from '../timetable/changes.js';
import { UNREACHED } from './limits.js';
import { OPEN, STEP_FREE } from './network/lineCalls.js';
import { getNetwork } from './network/networkCache.js';
import { getScratchArray } from './scratchArrays.js';

const MAX_CACHED_TRAVELLER_COUNT = 12;

const changeTimeCaches = new WeakMap();

/** Returns the change time along each edge of `adjacency`, or UNREACHED where it is impossible. */
function computeChangeSeconds(timetable, adjacency, traveller) {
  const seconds = new Int32Array(adjacency.footpaths.length);
  adjacency.footpaths.forEach((footpath, edge) => {
    seconds[edge] = resolveChange(timetable, footpath, traveller)?.seconds ?? UNREACHED;
  });
  return seconds;
}

function computeChangeTimes(timetable, { edgesOut, edgesIn }, traveller) {
  const { hasVehicleRules } = timetable.footpaths;
  return {
    changeSecondsOut: computeChangeSeconds(timetable, edgesOut, traveller),
    // A lower bound: a rule for a route or trip can allow a change in no time at all.
    minChangeSecondsIn: computeChangeSeconds(timetable, edgesIn, traveller).map((seconds, edge) =>
      hasVehicleRules[edgesIn.footpaths[edge]] ? 0 : seconds,
    ),
  };
}

function getChangeTimes(timetable, network, traveller) {
  if (!changeTimeCaches.has(timetable)) {
    changeTimeCaches.set(timetable, new LRUCache({ max: MAX_CACHED_TRAVELLER_COUNT }));
  }
  const cache = changeTimeCaches.get(timetable);
  const key = `${network.sign}:${traveller.wheelchair}:${traveller.minChangeMinutes}`;
  if (!cache.has(key)) cache.set(key, computeChangeTimes(timetable, network, traveller));
  return cache.get(key);
}

function markUsablePatterns({ timetable, network, traveller, usablePatterns, usableLines }) {
  const { wheelchair, modes } = traveller;
  const { lineStarts, patternRoutes, patternAccessible } = network;
  const isRouteUsable = timetable.feed.routes.map(({ mode }) => modes.includes(mode));
  for (let line = 0; line < network.lineCount; line++) {
    if (!isRouteUsable[patternRoutes[lineStarts[line]]]) continue;
    for (let pattern = lineStarts[line]; pattern < lineStarts[line + 1]; pattern++) {
      usablePatterns[pattern] = wheelchair ? patternAccessible[pattern] : 1;
      usableLines[line] |= usablePatterns[pattern];
    }
  }
}

/** Groups by line the usable patterns that can have a run under way from `start` to `end`. */
function groupPatternsByLine({ network, usablePatterns }, start, end) {
  const { lineCount, lineStarts, patternStartTimes, patternEndTimes } = network;
  const starts = new Int32Array(lineCount + 1);
  const patterns = new Int32Array(network.patternCount);
  let patternCount = 0;
  for (let line = 0; line < lineCount; line++) {
    for (let pattern = lineStarts[line]; pattern < lineStarts[line + 1]; pattern++) {
      const isInPeriod = patternEndTimes[pattern] >= start && patternStartTimes[pattern] <= end;
      if (isInPeriod && usablePatterns[pattern]) patterns[patternCount++] = pattern;
    }
    starts[line + 1] = patternCount;
  }
  return { starts, patterns };
}

/** Returns `space` with the `patternsByLine` that a scan from `start` to `end` can board. */
export function limitToPeriod(space, start, end) {
  return { ...space, patternsByLine: groupPatternsByLine(space, start, end) };
}

export function createSearchSpace(engine, { origin, destination, traveller, time, timeMode }) {
  const { timetable, liveOverlay } = engine;
  const network = getNetwork(timetable, liveOverlay, getDayIndexAt(timetable.feed, time), timeMode);
  const [source, target] = network.sign > 0 ? [origin, destination] : [destination, origin];
  const targetSeconds = getScratchArray('targetSeconds', Int32Array, network.stopCount, UNREACHED);
  for (const [stop, walk] of target.walks) targetSeconds[stop] = walk.seconds;
  const { changeSecondsOut, minChangeSecondsIn } = getChangeTimes(timetable, network, traveller);
  const space = {
    timetable,
    network,
    traveller,
    startTime: Math.ceil(network.sign * (time - network.origin)) | 0,
    sourceWalks: source.walks,
    targetWalks: target.walks,
    targetSeconds,
    minAccess: traveller.wheelchair ? STEP_FREE : OPEN,
    usablePatterns: new Uint8Array(network.patternCount),
    usableLines: new Uint8Array(network.lineCount),
    // Set by `limitToPeriod`.
    patternsByLine: null,
    changeSecondsOut,
    minChangeSecondsIn,
  };
  markUsablePatterns(space);
  return space;
}

import { getDayOrigin } from '../../gtfs/serviceDays.js';
import { copyColumns } from './columns.js';
import { overtakesRun } from './generateLines.js';
import { readOffset } from './runTimes.js';

function createLiveRun(feed, { origin }, liveOverlay, liveTrip) {
  const day = liveOverlay.dayIndices[liveTrip];
  const arrivalStart = feed.timeOffsets.length + liveOverlay.callStarts[liveTrip];
  return {
    trip: liveOverlay.tripIndices[liveTrip],
    day,
    liveTrip,
    isAccessible: liveOverlay.accessible[liveTrip] === 1,
    startTime: (getDayOrigin(feed, day) - origin + liveOverlay.startTimes[liveTrip]) | 0,
    arrivalStart,
    departureStart: arrivalStart + liveOverlay.stopIndices.length,
  };
}

export function listAddedRuns(feed, network, liveOverlay) {
  return [...liveOverlay.tripIndices.keys()]
    .filter((liveTrip) => liveOverlay.tripIndices[liveTrip] < 0 && !liveOverlay.cancelled[liveTrip])
    .map((liveTrip) => createLiveRun(feed, network, liveOverlay, liveTrip));
}

/** Returns `{ pattern, run, liveTrip }` for each run that has a live trip, in run order. */
function matchLiveTrips(feed, { patternCount, runStarts, runTrips, runDays }, liveOverlay) {
  const getKey = (trip, day) => day * feed.trips.count + trip;
  const liveTripsByKey = new Map();
  const isTripLive = new Uint8Array(feed.trips.count);
  liveOverlay.tripIndices.forEach((trip, liveTrip) => {
    if (trip < 0) return;
    isTripLive[trip] = 1;
    liveTripsByKey.set(getKey(trip, liveOverlay.dayIndices[liveTrip]), liveTrip);
  });

  const matches = [];
  for (let pattern = 0; pattern < patternCount; pattern++) {
    for (let run = runStarts[pattern]; run < runStarts[pattern + 1]; run++) {
      if (!isTripLive[runTrips[run]]) continue;
      const liveTrip = liveTripsByKey.get(getKey(runTrips[run], runDays[run]));
      if (liveTrip !== undefined) matches.push({ pattern, run, liveTrip });
    }
  }
  return matches;
}

function keepsRunOrder(columns, offsets, { pattern, run }, liveRun) {
  const callCount = columns.callStarts[pattern + 1] - columns.callStarts[pattern];
  const getTimes = (index) => ({
    startTime: columns.runStartTimes[index],
    arrivalStart: columns.runAlightStarts[index],
    departureStart: columns.runBoardStarts[index],
  });
  const isFirst = run === columns.runStarts[pattern];
  const isLast = run === columns.runStarts[pattern + 1] - 1;
  return (
    (isFirst || !overtakesRun(offsets, liveRun, getTimes(run - 1), callCount)) &&
    (isLast || !overtakesRun(offsets, getTimes(run + 1), liveRun, callCount))
  );
}

/** A vehicle that makes up time can be quicker than any planned run of its line. */
function lowerMinSeconds(columns, offsets, pattern, liveRun) {
  const { callStarts, callLines, lineStarts, callMinSeconds } = columns;
  const firstCall = callStarts[pattern];
  const lastCall = callStarts[pattern + 1] - 1;
  const minSeconds = [0];
  for (let position = 1; firstCall + position <= lastCall; position++) {
    const departure = readOffset(offsets, liveRun.departureStart + position - 1);
    const liveHop = readOffset(offsets, liveRun.arrivalStart + position) - departure;
    const knownHop =
      callMinSeconds[firstCall + position] - callMinSeconds[firstCall + position - 1];
    minSeconds.push(minSeconds[position - 1] + Math.min(liveHop, knownHop));
  }
  if (minSeconds.at(-1) === callMinSeconds[lastCall]) return;
  const line = callLines[firstCall];
  for (let sibling = lineStarts[line]; sibling < lineStarts[line + 1]; sibling++) {
    callMinSeconds.set(minSeconds, callStarts[sibling]);
  }
}

function writeLiveRun(columns, offsets, { pattern, run }, liveRun) {
  columns.runLiveTrips[run] = liveRun.liveTrip;
  columns.runStartTimes[run] = liveRun.startTime;
  columns.runBoardStarts[run] = liveRun.departureStart;
  columns.runAlightStarts[run] = liveRun.arrivalStart;
  const lastPosition = columns.callStarts[pattern + 1] - columns.callStarts[pattern] - 1;
  const endTime = liveRun.startTime + readOffset(offsets, liveRun.arrivalStart + lastPosition);
  if (run === columns.runStarts[pattern]) columns.patternStartTimes[pattern] = liveRun.startTime;
  if (run === columns.runStarts[pattern + 1] - 1) columns.patternEndTimes[pattern] = endTime;
  lowerMinSeconds(columns, offsets, pattern, liveRun);
}

/**
 * Writes the expected times into a copy of the columns of `planned`. A run that no longer fits its
 * pattern is listed in `removedRuns` by index and, unless it is cancelled, in `movedRuns`.
 */
export function patchLiveRuns(feed, planned, liveOverlay, offsets) {
  const patched = copyColumns(planned);
  const removedRuns = [];
  const movedRuns = [];
  // Later runs go first, so that a row of delayed vehicles stays in order.
  for (const match of matchLiveTrips(feed, planned, liveOverlay).reverse()) {
    const liveRun = createLiveRun(feed, planned, liveOverlay, match.liveTrip);
    const isCancelled = liveOverlay.cancelled[match.liveTrip] === 1;
    const fitsPattern =
      !isCancelled &&
      !liveOverlay.hasOwnStops[match.liveTrip] &&
      liveRun.isAccessible === (planned.patternAccessible[match.pattern] === 1) &&
      keepsRunOrder(patched, offsets, match, liveRun);
    if (fitsPattern) {
      writeLiveRun(patched, offsets, match, liveRun);
    } else {
      removedRuns.push(match.run);
      if (!isCancelled) movedRuns.push(liveRun);
    }
  }
  return { patched, removedRuns: removedRuns.reverse(), movedRuns };
}

// A ride is `{ previous, run, boardCall, alightCall, arrival, staySeated }`, linked back to the
// first ride. A path is `{ lastRide, departure, arrival, rideCount }`, from door to door.
import { getRideOffset } from '../bounds/lowerBounds.js';
import { IndexSet } from '../IndexSet.js';
import { MAX_RIDE_COUNT, RIDE_SLOTS, UNREACHED } from '../limits.js';
import { NO_RUN } from '../network/runTimes.js';
import { getScratchArray } from '../scratchArrays.js';

/** `timeBounds` are lower bounds on the remaining travel time, or null. */
export function createScan(space, timeBounds) {
  const { stopCount, patternCount, lineCount } = space.network;
  const createTimes = (name, length) => getScratchArray(name, Int32Array, length, UNREACHED);
  return {
    space,
    network: space.network,
    timeBounds,
    round: 0,
    // By ride count: a path is of interest only if it arrives before this time.
    arrivalLimits: new Int32Array(RIDE_SLOTS).fill(UNREACHED),
    // By stop and ride count. They persist across the departure times of a range.
    bestArrivals: createTimes('bestArrivals', stopCount * RIDE_SLOTS),
    bestReadyTimes: createTimes('bestReadyTimes', stopCount * RIDE_SLOTS),
    // By pattern: the run that was last looked up. The next look-up is rarely far from it.
    runHints: getScratchArray('runHints', Int32Array, patternCount, NO_RUN),
    // By pattern: the round, run and boarding call of the last ride to its end.
    riddenRounds: createTimes('riddenRounds', patternCount),
    riddenRuns: getScratchArray('riddenRuns', Int32Array, patternCount),
    riddenCalls: getScratchArray('riddenCalls', Int32Array, patternCount),
    // By pattern: the fewest rides with which a traveller stayed seated into it.
    seatedRounds: createTimes('seatedRounds', patternCount),
    // The rides of this round that improved a stop, and each stop's index among them.
    rides: [],
    rideIndices: getScratchArray('rideIndices', Int32Array, stopCount, -1),
    // The rides of this round that end at a call with transfer rules, by that call.
    ruledRides: new Map(),
    // Where this round can board: from when, until when, and after which of `previousRides`.
    previousRides: [],
    readyStops: [],
    readyTimes: createTimes('readyTimes', stopCount),
    readyLimits: getScratchArray('readyLimits', Int32Array, stopCount),
    readyRideIndices: getScratchArray('readyRideIndices', Int32Array, stopCount),
    ruledBoardings: [],
    readyLines: new IndexSet('readyLines', lineCount),
    // By line: the first call at which this round can board it, from when and until when.
    firstReadyCalls: createTimes('firstReadyCalls', lineCount),
    lineReadyTimes: createTimes('lineReadyTimes', lineCount),
    lineReadyLimits: getScratchArray('lineReadyLimits', Int32Array, lineCount, -UNREACHED),
  };
}

/** Lowers the slots of `times` for `round` rides and more, starting at `offset`, to `time`. */
export function lowerTimes(times, offset, round, time) {
  const end = offset + RIDE_SLOTS;
  for (let slot = offset + round; slot < end && time < times[slot]; slot++) times[slot] = time;
}

/** Tells whether alighting at `stop` at `arrival` could still improve on a known path. */
export function canImproveTarget({ network, timeBounds, arrivalLimits, round }, stop, arrival) {
  if (timeBounds === null) return true;
  for (let ridesLeft = MAX_RIDE_COUNT - round; ridesLeft >= 0; ridesLeft--) {
    const rideOffset = getRideOffset(network, MAX_RIDE_COUNT - ridesLeft);
    const earliestArrival = arrival + timeBounds.alighting.byRide[rideOffset + stop];
    if (earliestArrival < arrivalLimits[round + ridesLeft]) return true;
    if (earliestArrival >= arrivalLimits[round]) break;
  }
  return false;
}

// The second half of a RAPTOR round: change from every ride to the platforms around its last stop.
import { getEdgeChangeSeconds, listBoardCalls, listEdgeRules } from '../boardings.js';
import { getRideOffset } from '../bounds/lowerBounds.js';
import { RIDE_SLOTS, UNREACHED } from '../limits.js';
import { findFirstRun, getBoardTime, getCallPosition, NO_RUN } from '../network/runTimes.js';
import { lowerTimes } from './scanState.js';

/** Returns the time from which boarding at `stop` in the next round can improve nothing. */
function getBoardingLimit({ network, bestReadyTimes, arrivalLimits, timeBounds, round }, stop) {
  const rideOffset = getRideOffset(network, round + 1);
  const remaining = timeBounds === null ? 0 : timeBounds.boarding.byRide[rideOffset + stop];
  return Math.min(bestReadyTimes[stop * RIDE_SLOTS + round], arrivalLimits[round + 1] - remaining);
}

function markReady(scan, stop, time, rideIndex) {
  if (time >= scan.bestReadyTimes[stop * RIDE_SLOTS + scan.round]) return;
  const limit = getBoardingLimit(scan, stop);
  if (time >= limit) return;
  lowerTimes(scan.bestReadyTimes, stop * RIDE_SLOTS, scan.round, time);
  if (scan.readyTimes[stop] === UNREACHED) {
    scan.readyStops.push(stop);
    scan.readyLimits[stop] = limit;
  }
  scan.readyTimes[stop] = time;
  scan.readyRideIndices[stop] = rideIndex;
}

/** Under `rules` the change time depends on the next vehicle, so each pattern is boarded apart. */
function addRuledBoardings(scan, ride, edge, rules) {
  const { space, network } = scan;
  const stop = network.edgesOut.stops[edge];
  const limit = getBoardingLimit(scan, stop);
  if (ride.arrival >= limit) return;

  function findUsefulRun(call, readyTime) {
    const run = findFirstRun(network, call, readyTime);
    if (run === NO_RUN) return NO_RUN;
    return getBoardTime(network, run, getCallPosition(network, call)) < limit ? run : NO_RUN;
  }

  for (const call of listBoardCalls(space, stop, ride.arrival, limit)) {
    if (findUsefulRun(call, ride.arrival) === NO_RUN) continue;
    const run = findUsefulRun(call, ride.arrival + getEdgeChangeSeconds(space, rules, edge, call));
    if (run !== NO_RUN) scan.ruledBoardings.push({ previous: ride, run, call });
  }
}

/** Makes `rides` the previous rides of the next round. */
export function scanChanges(scan, rides) {
  const { space, network } = scan;
  const { starts, stops } = network.edgesOut;
  const { changeSecondsOut } = space;
  for (let rideIndex = 0; rideIndex < rides.length; rideIndex++) {
    const ride = rides[rideIndex];
    const stop = network.callStops[ride.alightCall];
    const hasRules = network.callHasRules[ride.alightCall];
    for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) {
      const rules = hasRules ? listEdgeRules(space, ride.alightCall, edge) : null;
      if (rules?.length > 0) addRuledBoardings(scan, ride, edge, rules);
      else if (changeSecondsOut[edge] !== UNREACHED) {
        markReady(scan, stops[edge], ride.arrival + changeSecondsOut[edge], rideIndex);
      }
    }
  }
  scan.previousRides = rides;
}

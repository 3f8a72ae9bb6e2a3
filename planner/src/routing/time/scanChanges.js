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

function changeWithRules(scan, ride, rideIndex) {
  const { space, network } = scan;
  const { starts, stops } = network.edgesOut;
  const stop = network.callStops[ride.alightCall];
  for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) {
    const rules = listEdgeRules(space, ride.alightCall, edge);
    const seconds = space.changeSecondsOut[edge];
    if (rules.length > 0) addRuledBoardings(scan, ride, edge, rules);
    else if (seconds !== UNREACHED) markReady(scan, stops[edge], ride.arrival + seconds, rideIndex);
  }
}

function changeWithoutRules(scan, { alightCall, arrival }, rideIndex) {
  const { bestReadyTimes, round } = scan;
  const { changeSecondsOut } = scan.space;
  const { starts, stops } = scan.network.edgesOut;
  const stop = scan.network.callStops[alightCall];
  const endEdge = starts[stop + 1];
  for (let edge = starts[stop]; edge < endEdge; edge++) {
    const seconds = changeSecondsOut[edge];
    const isEarliest = arrival + seconds < bestReadyTimes[stops[edge] * RIDE_SLOTS + round];
    if (isEarliest && seconds !== UNREACHED)
      markReady(scan, stops[edge], arrival + seconds, rideIndex);
  }
}

/** Makes `rides` the previous rides of the next round. */
export function scanChanges(scan, rides) {
  const { callHasRules } = scan.network;
  const arrivalLimit = scan.arrivalLimits[scan.round + 1];
  rides.forEach((ride, rideIndex) => {
    if (ride.arrival >= arrivalLimit) return;
    if (callHasRules[ride.alightCall]) changeWithRules(scan, ride, rideIndex);
    else changeWithoutRules(scan, ride, rideIndex);
  });
  scan.previousRides = rides;
}

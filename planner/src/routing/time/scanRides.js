// The first half of a RAPTOR round: ride every vehicle that the previous round made reachable.
import { listNextPatterns } from '../boardings.js';
import { RIDE_SLOTS, UNREACHED } from '../limits.js';
import { findFirstRun, getAlightTime, getBoardTime, NO_RUN } from '../network/runTimes.js';
import { canImproveTarget, lowerTimes } from './scanState.js';

function isUsefulArrival(scan, call, arrival) {
  const { network } = scan;
  const stop = network.callStops[call];
  // A transfer rule can make a later arrival better than an earlier one at the same stop.
  const isEarliest = arrival < scan.bestArrivals[stop * RIDE_SLOTS + scan.round];
  if (!isEarliest && !network.callHasRules[call]) return false;
  return (
    network.alightAccess[call] >= scan.space.minAccess && canImproveTarget(scan, stop, arrival)
  );
}

function recordRide(scan, ride) {
  const { network, ruledRides, rides, rideIndices } = scan;
  if (network.callHasRules[ride.alightCall]) {
    const known = ruledRides.get(ride.alightCall);
    if (!known || ride.arrival < known.arrival) ruledRides.set(ride.alightCall, ride);
    return;
  }
  const stop = network.callStops[ride.alightCall];
  lowerTimes(scan.bestArrivals, stop * RIDE_SLOTS, scan.round, ride.arrival);
  if (rideIndices[stop] < 0) rideIndices[stop] = rides.length;
  rides[rideIndices[stop]] = ride;
}

function rideContinuations(scan, previous, run, boardCall, staySeated) {
  const { network } = scan;
  const pattern = network.callPatterns[boardCall];
  if (network.nextPatterns.starts[pattern] === network.nextPatterns.starts[pattern + 1]) return;
  const alightCall = network.callStarts[pattern + 1] - 1;
  const arrival = getAlightTime(network, run, alightCall - network.callStarts[pattern]);
  if (arrival >= scan.arrivalLimits[scan.round]) return;

  const ride = { previous, run, boardCall, alightCall, arrival, staySeated };
  for (const next of listNextPatterns(scan.space, pattern)) {
    if (scan.seatedRounds[next] <= scan.round) continue;
    scan.seatedRounds[next] = scan.round;
    rideRun(scan, ride, network.runStarts[next], network.callStarts[next], true);
  }
}

/** Rides one given run from `boardCall` to its end. */
export function rideRun(scan, previous, run, boardCall, staySeated) {
  const { network } = scan;
  const pattern = network.callPatterns[boardCall];
  const firstCall = network.callStarts[pattern];
  for (let call = boardCall + 1; call < network.callStarts[pattern + 1]; call++) {
    const arrival = getAlightTime(network, run, call - firstCall);
    if (isUsefulArrival(scan, call, arrival)) {
      recordRide(scan, { previous, run, boardCall, alightCall: call, arrival, staySeated });
    }
  }
  rideContinuations(scan, previous, run, boardCall, staySeated);
}

/** Rides `pattern` from `startCall`, moving to an earlier run wherever one can be caught. */
function scanPattern(scan, pattern, startCall) {
  const { network, readyTimes } = scan;
  const { callStops, boardAccess } = network;
  const { minAccess } = scan.space;
  const firstCall = network.callStarts[pattern];
  const endCall = network.callStarts[pattern + 1];
  const firstRun = network.runStarts[pattern];
  let run = NO_RUN;
  let boardCall = startCall;
  let previous = null;

  for (let call = startCall; call < endCall; call++) {
    const position = call - firstCall;
    if (run !== NO_RUN) {
      const arrival = getAlightTime(network, run, position);
      if (isUsefulArrival(scan, call, arrival)) {
        recordRide(scan, {
          previous,
          run,
          boardCall,
          alightCall: call,
          arrival,
          staySeated: false,
        });
      }
    }

    const readyTime = readyTimes[callStops[call]];
    if (readyTime === UNREACHED || boardAccess[call] < minAccess) continue;
    let earliestRun = run === NO_RUN ? findFirstRun(network, call, readyTime) : run;
    while (
      earliestRun > firstRun &&
      getBoardTime(network, earliestRun - 1, position) >= readyTime
    ) {
      earliestRun--;
    }
    if (earliestRun !== run) {
      run = earliestRun;
      boardCall = call;
      previous = scan.previousRides[scan.readyRideIndices[callStops[call]]];
    }
  }
  if (run !== NO_RUN) rideContinuations(scan, previous, run, boardCall, false);
}

/** Returns the patterns through the ready stops, and notes each one's first such call. */
function collectPatterns({ network, space, readyStops, firstReadyCalls }) {
  const { starts, values: calls } = network.boardCallsByStop;
  const patterns = [];
  for (const stop of readyStops) {
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      const call = calls[index];
      const pattern = network.callPatterns[call];
      if (call >= firstReadyCalls[pattern] || !space.usablePatterns[pattern]) continue;
      if (firstReadyCalls[pattern] === UNREACHED) patterns.push(pattern);
      firstReadyCalls[pattern] = call;
    }
  }
  return patterns;
}

export function scanRides(scan) {
  for (const pattern of collectPatterns(scan)) {
    scanPattern(scan, pattern, scan.firstReadyCalls[pattern]);
    scan.firstReadyCalls[pattern] = UNREACHED;
  }
  for (const { previous, run, call } of scan.ruledBoardings)
    rideRun(scan, previous, run, call, false);
  for (const stop of scan.readyStops) scan.readyTimes[stop] = UNREACHED;
  scan.readyStops = [];
  scan.ruledBoardings = [];
}

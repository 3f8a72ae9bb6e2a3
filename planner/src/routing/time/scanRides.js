// The first half of a RAPTOR round: ride every vehicle that the previous round made reachable.
import { listNextPatterns } from '../boardings.js';
import { RIDE_SLOTS, UNREACHED } from '../limits.js';
import { getAlightTime, getBoardTime, seekFirstRun } from '../network/runTimes.js';
import { canImproveTarget, lowerTimes } from './scanState.js';

function canAlight(scan, call, arrival) {
  const { alightAccess, callStops } = scan.network;
  return (
    alightAccess[call] >= scan.space.minAccess && canImproveTarget(scan, callStops[call], arrival)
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

/** Records the useful arrivals of `run` at the calls after `boardCall`, up to `lastCall`. */
function rideSection(scan, previous, run, boardCall, lastCall, staySeated) {
  const { network, bestArrivals, round } = scan;
  const { callStops, callHasRules } = network;
  const arrivalLimit = scan.arrivalLimits[round];
  const firstCall = network.callStarts[network.callPatterns[boardCall]];
  for (let call = boardCall + 1; call <= lastCall; call++) {
    const arrival = getAlightTime(network, run, call - firstCall);
    if (arrival >= arrivalLimit) return;
    const isEarliest = arrival < bestArrivals[callStops[call] * RIDE_SLOTS + round];
    // A transfer rule can make a later arrival better than an earlier one at the same stop.
    if ((isEarliest || callHasRules[call]) && canAlight(scan, call, arrival)) {
      recordRide(scan, { previous, run, boardCall, alightCall: call, arrival, staySeated });
    }
  }
}

/** Returns the first run of `pattern` that a previous ride dominates from `call` on. */
function getFirstDominatedRun(scan, pattern, call) {
  const isRidden = scan.riddenRounds[pattern] <= scan.round && scan.riddenCalls[pattern] <= call;
  return isRidden ? scan.riddenRuns[pattern] : scan.network.runStarts[pattern + 1];
}

/** Rides `run` from `boardCall` to its end, and on into the trips that its vehicle continues as. */
export function rideRun(scan, previous, run, boardCall, staySeated) {
  const { callStarts, callPatterns, nextPatterns } = scan.network;
  const pattern = callPatterns[boardCall];
  if (run >= getFirstDominatedRun(scan, pattern, boardCall)) return;
  scan.riddenRounds[pattern] = scan.round;
  scan.riddenRuns[pattern] = run;
  scan.riddenCalls[pattern] = boardCall;

  rideSection(scan, previous, run, boardCall, callStarts[pattern + 1] - 1, staySeated);
  if (nextPatterns.starts[pattern] < nextPatterns.starts[pattern + 1]) {
    rideContinuations(scan, previous, run, boardCall, staySeated);
  }
}

/** Rides `pattern` from `startCall`, moving to an earlier run wherever one can be caught. */
function scanPattern(scan, pattern, startCall) {
  const { network, readyTimes, readyLimits, runHints } = scan;
  const { callStops, boardAccess } = network;
  const firstCall = network.callStarts[pattern];
  const lastCall = network.callStarts[pattern + 1] - 1;
  const endRun = network.runStarts[pattern + 1];
  let run = endRun;
  let boardCall = startCall;
  let previous = null;

  for (let call = startCall; call < lastCall; call++) {
    const stop = callStops[call];
    if (readyTimes[stop] === UNREACHED || boardAccess[call] < scan.space.minAccess) continue;
    const position = call - firstCall;
    const runLimit = Math.min(run, getFirstDominatedRun(scan, pattern, call));
    const firstRun = seekFirstRun(
      network,
      pattern,
      position,
      readyTimes[stop],
      runHints[pattern],
      runLimit,
    );
    runHints[pattern] = firstRun;
    if (firstRun === runLimit) continue;
    if (getBoardTime(network, firstRun, position) >= readyLimits[stop]) continue;

    if (run < endRun) rideSection(scan, previous, run, boardCall, call, false);
    run = firstRun;
    boardCall = call;
    previous = scan.previousRides[scan.readyRideIndices[stop]];
  }
  if (run < endRun) rideRun(scan, previous, run, boardCall, false);
}

function scanLine(scan, line) {
  const { lineStarts, callStarts, patternStartTimes, patternEndTimes } = scan.network;
  const { starts, patterns } = scan.space.patternsByLine;
  const position = scan.firstReadyCalls[line] - callStarts[lineStarts[line]];
  const readyTime = scan.lineReadyTimes[line];
  const readyLimit = scan.lineReadyLimits[line];
  for (let index = starts[line]; index < starts[line + 1]; index++) {
    const pattern = patterns[index];
    if (patternEndTimes[pattern] < readyTime || patternStartTimes[pattern] >= readyLimit) continue;
    scanPattern(scan, pattern, callStarts[pattern] + position);
  }
  scan.firstReadyCalls[line] = UNREACHED;
  scan.lineReadyTimes[line] = UNREACHED;
  scan.lineReadyLimits[line] = -UNREACHED;
}

/** Returns the lines through the ready stops, and notes where and when each can be boarded. */
function collectLines(scan) {
  const { network, readyStops, readyTimes, readyLimits } = scan;
  const { readyLines, firstReadyCalls, lineReadyTimes, lineReadyLimits } = scan;
  const { starts, calls, lines } = network.boardCallsByStop;
  for (const stop of readyStops) {
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      const call = calls[index];
      const line = lines[index];
      readyLines.add(line);
      if (call < firstReadyCalls[line]) firstReadyCalls[line] = call;
      if (readyTimes[stop] < lineReadyTimes[line]) lineReadyTimes[line] = readyTimes[stop];
      if (readyLimits[stop] > lineReadyLimits[line]) lineReadyLimits[line] = readyLimits[stop];
    }
  }
  return readyLines.takeAll();
}

export function scanRides(scan) {
  for (const line of collectLines(scan)) scanLine(scan, line);
  for (const { previous, run, call } of scan.ruledBoardings)
    rideRun(scan, previous, run, call, false);
  for (const stop of scan.readyStops) scan.readyTimes[stop] = UNREACHED;
  scan.readyStops = [];
  scan.ruledBoardings = [];
}

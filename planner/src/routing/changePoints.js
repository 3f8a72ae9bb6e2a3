// Two vehicles often meet at several stops. A scan takes any that works; this picks the best.
import { listEdgeRules, resolveEdgeChange } from './boardings.js';
import { getAlightTime, getBoardTime, getCallPosition } from './network/runTimes.js';

/** Returns the rides of `path` in search order, as copies. */
export function listRides(path) {
  const rides = [];
  for (let ride = path.lastRide; ride; ride = ride.previous) {
    const { run, boardCall, alightCall, staySeated } = ride;
    rides.unshift({ run, boardCall, alightCall, staySeated });
  }
  return rides;
}

function listChangePoints(space, from, to) {
  const { network, minAccess } = space;
  const { callStarts, callPatterns, callStops, callMeters, edgesOut } = network;
  const boardCallsByStop = new Map();
  for (let call = callStarts[callPatterns[to.boardCall]]; call < to.alightCall; call++) {
    if (network.boardAccess[call] >= minAccess) boardCallsByStop.set(callStops[call], call);
  }

  const points = [];
  const endCall = callStarts[callPatterns[from.boardCall] + 1];
  for (let alightCall = from.boardCall + 1; alightCall < endCall; alightCall++) {
    if (network.alightAccess[alightCall] < minAccess) continue;
    const stop = callStops[alightCall];
    const arrival = getAlightTime(network, from.run, getCallPosition(network, alightCall));
    for (let edge = edgesOut.starts[stop]; edge < edgesOut.starts[stop + 1]; edge++) {
      const boardCall = boardCallsByStop.get(edgesOut.stops[edge]);
      if (boardCall === undefined) continue;
      const rules = listEdgeRules(space, alightCall, edge);
      const change = resolveEdgeChange(space, rules, edge, boardCall);
      const gap = getBoardTime(network, to.run, getCallPosition(network, boardCall)) - arrival;
      if (!change || change.seconds > gap) continue;
      const rideMeters = callMeters[alightCall] - callMeters[boardCall];
      points.push({ alightCall, boardCall, change, gap, rideMeters });
    }
  }
  return points;
}

function compareChangePoints(first, second) {
  return (
    second.change.isTimed - first.change.isTimed ||
    first.change.distanceMeters +
      first.rideMeters -
      (second.change.distanceMeters + second.rideMeters) ||
    second.gap - first.gap
  );
}

/** Returns the rides of `path` with each change at a timed transfer, else on the shortest way. */
export function listRidesWithBestChanges(space, path) {
  const rides = listRides(path);
  for (let index = 1; index < rides.length; index++) {
    const [from, to] = [rides[index - 1], rides[index]];
    if (to.staySeated) continue;
    const [best] = listChangePoints(space, from, to).sort(compareChangePoints);
    from.alightCall = best.alightCall;
    to.boardCall = best.boardCall;
  }
  return rides;
}

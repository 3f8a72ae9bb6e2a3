// RAPTOR (Delling, Pajor and Werneck): round k finds the earliest arrivals with k rides.
import { listFirstBoardings } from '../boardings.js';
import { getRideOffset } from '../bounds/lowerBounds.js';
import { MAX_RIDE_COUNT, UNREACHED } from '../limits.js';
import { getBoardTime, getCallPosition } from '../network/runTimes.js';
import { limitToPeriod } from '../searchSpace.js';
import { scanChanges } from './scanChanges.js';
import { rideRun, scanRides } from './scanRides.js';
import { createScan, lowerTimes } from './scanState.js';

function getDeparture({ network, sourceWalks }, lastRide) {
  let ride = lastRide;
  while (ride.previous) ride = ride.previous;
  const boardTime = getBoardTime(network, ride.run, getCallPosition(network, ride.boardCall));
  return boardTime - sourceWalks.get(network.callStops[ride.boardCall]).seconds;
}

/** Removes this round's rides from `scan` and returns them. */
function takeRides(scan) {
  const { rides, ruledRides, rideIndices, network } = scan;
  for (const ride of rides) rideIndices[network.callStops[ride.alightCall]] = -1;
  for (const ride of ruledRides.values()) rides.push(ride);
  scan.rides = [];
  ruledRides.clear();
  return rides;
}

/** Returns the path by which one of `rides` improves the arrival at the target, or null. */
function findImprovedPath({ space, network, arrivalLimits, round }, rides) {
  let lastRide = null;
  for (const ride of rides) {
    const walkSeconds = space.targetSeconds[network.callStops[ride.alightCall]];
    if (walkSeconds === UNREACHED || ride.arrival + walkSeconds >= arrivalLimits[round]) continue;
    lowerTimes(arrivalLimits, 0, round, ride.arrival + walkSeconds);
    lastRide = ride;
  }
  if (!lastRide) return null;
  const departure = getDeparture(space, lastRide);
  return { lastRide, departure, arrival: arrivalLimits[round], rideCount: round };
}

/** Returns the paths that improve on what `scan` has seen, each earlier and with more rides. */
function runRounds(scan, firstBoardings, latestArrival) {
  const paths = [];
  lowerTimes(scan.arrivalLimits, 0, 0, latestArrival + 1);
  scan.round = 1;
  for (const { run, call } of firstBoardings) rideRun(scan, null, run, call, false);

  for (let rides = takeRides(scan); rides.length > 0; rides = takeRides(scan)) {
    const path = findImprovedPath(scan, rides);
    if (path) paths.push(path);
    if (scan.round === MAX_RIDE_COUNT) break;
    scanChanges(scan, rides);
    scan.round++;
    scanRides(scan);
  }
  return paths;
}

function getMinRideCount({ network, sourceWalks }, timeBounds) {
  const stops = [...sourceWalks.keys()];
  for (let rideCount = 1; rideCount < MAX_RIDE_COUNT; rideCount++) {
    const rideOffset = getRideOffset(network, MAX_RIDE_COUNT - rideCount + 1);
    const reachesTarget = (stop) => timeBounds.boarding.byRide[rideOffset + stop] < Infinity;
    if (stops.some(reachesTarget)) return rideCount;
  }
  return MAX_RIDE_COUNT;
}

/** Returns the paths of at most `maxRideCount` rides that improve on `knownPaths`. */
function scanDepartures(scan, departures, maxRideCount, knownPaths) {
  lowerTimes(scan.arrivalLimits, 0, maxRideCount + 1, -UNREACHED);
  return departures.flatMap(({ time, boardings, latestArrival }) => {
    for (const { departure, rideCount, arrival } of knownPaths) {
      if (departure >= time) lowerTimes(scan.arrivalLimits, 0, rideCount, arrival);
    }
    return runRounds(scan, boardings, latestArrival);
  });
}

/**
 * Scans `departures`, each `{ time, boardings, latestArrival }`, from last to first. A scan with few
 * rides comes first: `timeBounds` confine it to few stops, and its arrivals prune the full scan.
 */
function findPaths(space, departures, timeBounds) {
  if (departures.length === 0) return [];
  const scanUpTo = (maxRideCount, knownPaths) =>
    scanDepartures(createScan(space, timeBounds), departures, maxRideCount, knownPaths);
  const fewRideCount = timeBounds ? getMinRideCount(space, timeBounds) + 1 : MAX_RIDE_COUNT;
  const fewRidePaths = fewRideCount < MAX_RIDE_COUNT ? scanUpTo(fewRideCount, []) : [];
  return [...fewRidePaths, ...scanUpTo(MAX_RIDE_COUNT, fewRidePaths)];
}

/** Returns the earliest arrival per ride count among departures in `window`, the earliest last. */
export function findEarliestArrivals(fullSpace, window, { timeBounds, latestArrival }) {
  const space = limitToPeriod(fullSpace, window.start, latestArrival);
  const boardings = listFirstBoardings(space, window, 1);
  return findPaths(space, [{ time: window.start, boardings, latestArrival }], timeBounds);
}

/**
 * Returns every path in `window` that is Pareto-optimal in departure, arrival and ride count.
 * Departures run from last to first on one scan, so each explores only what it improves.
 */
export function findPathsInRange(fullSpace, window, options) {
  const { timeBounds, maxDuration, latestArrival = UNREACHED } = options;
  const periodEnd = Math.min(latestArrival, window.end + maxDuration);
  const space = limitToPeriod(fullSpace, window.start, periodEnd);
  const boardingsByDeparture = new Map();
  for (const boarding of listFirstBoardings(space, window)) {
    const boardings = boardingsByDeparture.get(boarding.departure);
    if (boardings) boardings.push(boarding);
    else boardingsByDeparture.set(boarding.departure, [boarding]);
  }
  const departures = [...boardingsByDeparture]
    .sort(([first], [second]) => second - first)
    .map(([time, boardings]) => ({
      time,
      boardings,
      latestArrival: Math.min(latestArrival, time + maxDuration),
    }));
  return findPaths(space, departures, timeBounds);
}

import { findLowerBound } from '../../collections/binarySearch.js';
import { createRate } from '../../fares/rates.js';
import { computeReach } from '../bounds/reach.js';
import { computeLowerBounds } from '../bounds/lowerBounds.js';
import {
  FIRST_JOURNEY_LOOKAHEAD_SECONDS,
  getMaxDuration,
  MAX_RIDE_COUNT,
  MIN_CONNECTION_COUNT,
  THIN_SERVICE_WINDOW_SECONDS,
  UNREACHED,
  WINDOW_SECONDS,
} from '../limits.js';
import { getAlightTime, getBoardTime } from '../network/runTimes.js';
import { limitToPeriod } from '../searchSpace.js';
import { findEarliestArrivals, findPathsInRange } from './raptor.js';

const LIKELY_JOURNEY_SECONDS = 4 * 3600;
// For the time bounds, a call's "distance" is its least running time, and a unit costs one second.
const TIME_RATES = [createRate({ costPerMeter: 1 })];

function hasRunInPeriod(network, pattern, start, end) {
  const lastPosition = network.callStarts[pattern + 1] - network.callStarts[pattern] - 1;
  const endRun = network.runStarts[pattern + 1];
  const endsBeforeStart = (run) => getAlightTime(network, run, lastPosition) < start;
  const run = findLowerBound(network.runStarts[pattern], endRun, endsBeforeStart);
  return run < endRun && getBoardTime(network, run, 0) <= end;
}

/** Marks the lines with no run under way from `start` to `end` as out of reach. */
function excludeIdleLines({ network, patternsByLine }, reach, start, end) {
  const { starts, patterns } = patternsByLine;
  const ridesBeforeLines = reach.ridesBeforeLines.map((rideCount, line) => {
    for (let index = starts[line]; index < starts[line + 1]; index++) {
      if (hasRunInPeriod(network, patterns[index], start, end)) return rideCount;
    }
    return MAX_RIDE_COUNT;
  });
  return { ...reach, ridesBeforeLines };
}

function computeTimeBounds(space, reach) {
  const model = { groupCount: 1, ratesByRoute: space.timetable.feed.routes.map(() => TIME_RATES) };
  const callDistances = space.network.callMinSeconds;
  const criterion = { name: 'time', model, callDistances, costPerWalkSecond: 1 };
  return computeLowerBounds(space, criterion, reach, Infinity);
}

function getMaxDurationOf(paths) {
  return getMaxDuration(Math.min(...paths.map((path) => path.arrival - path.departure)));
}

/** Counts the paths within the duration bound that no other beats on departure and arrival. */
function countConnections(allPaths) {
  const maxDuration = getMaxDurationOf(allPaths);
  const paths = allPaths.filter((path) => path.arrival - path.departure <= maxDuration);
  const isBeatenBy = (path, other) =>
    other !== path && other.departure >= path.departure && other.arrival <= path.arrival;
  return paths.filter((path) => !paths.some((other) => isBeatenBy(path, other))).length;
}

function getLookahead({ startTime }) {
  return { start: startTime, end: startTime + FIRST_JOURNEY_LOOKAHEAD_SECONDS };
}

/**
 * Returns a path with the earliest arrival, or undefined when none leaves within 24 hours. It first
 * looks for one that arrives within `likelySeconds`, since that limit prunes most of the scan.
 */
export function findFirstPath(space, timeBounds = null, likelySeconds = LIKELY_JOURNEY_SECONDS) {
  const findPath = (latestArrival) =>
    findEarliestArrivals(space, getLookahead(space), { timeBounds, latestArrival }).at(-1);
  return findPath(space.startTime + likelySeconds) ?? findPath(UNREACHED);
}

function findFirstPathWithBounds(space, timeBounds) {
  const getMinDuration = ([stop, walk]) => walk.seconds + timeBounds.boarding.bySlot[stop];
  const minDuration = Math.min(...[...space.sourceWalks].map(getMinDuration));
  if (minDuration === Infinity) return undefined;
  return findFirstPath(space, timeBounds, WINDOW_SECONDS + getMaxDuration(minDuration));
}

/** Returns the departure window and its paths, given `firstPath`, which arrives earliest. */
function searchWindow(space, firstPath, timeBounds) {
  const lookahead = getLookahead(space);
  const { start } = lookahead;
  const hourEnd = start + WINDOW_SECONDS;
  const findPaths = (window, knownPaths, latestArrival) =>
    findPathsInRange(space, window, {
      timeBounds,
      maxDuration: getMaxDurationOf(knownPaths),
      latestArrival,
    });

  // `firstPath` may leave needlessly early, such as by the last bus for the first morning train.
  const afterHour = { start: hourEnd + 1, end: Math.min(firstPath.arrival, lookahead.end) };
  const latePaths = findPaths(afterHour, [firstPath], firstPath.arrival);
  const hourPaths = findPaths({ start, end: hourEnd }, [firstPath, ...latePaths]);
  if (latePaths.length === 0 && countConnections(hourPaths) >= MIN_CONNECTION_COUNT) {
    return { window: { start, end: hourEnd }, paths: hourPaths };
  }

  const [firstJourney] = [...latePaths, ...hourPaths]
    .filter((path) => path.arrival === firstPath.arrival)
    .sort((first, second) => second.departure - first.departure);
  const end = firstJourney.departure + THIN_SERVICE_WINDOW_SECONDS;
  const knownPaths = latePaths.length > 0 ? [firstJourney] : hourPaths;
  const laterPaths = findPaths({ start: hourEnd + 1, end }, knownPaths);
  return { window: { start, end }, paths: [...hourPaths, ...laterPaths] };
}

/**
 * Finds the paths that are best in time and transfers. Returns null when there are none, else
 * `{ paths, nextPaths, corridor }`. `nextPaths` are the earliest arrivals after the window.
 * `corridor` holds the limits within which the search by cost stays.
 */
export function findTimeProfile(space) {
  const reach = computeReach(space);
  const timeBounds = computeTimeBounds(space, reach);
  const firstPath = findFirstPathWithBounds(space, timeBounds);
  if (!firstPath) return null;
  const { window, paths } = searchWindow(space, firstPath, timeBounds);

  const latestArrival = Math.max(...paths.map((path) => path.arrival));
  const afterWindow = { start: window.end + 1, end: latestArrival };
  const nextPaths = findEarliestArrivals(space, afterWindow, { timeBounds, latestArrival });
  const maxDuration = getMaxDurationOf(paths);
  const corridorEnd = window.end + maxDuration;
  const corridorSpace = limitToPeriod(space, window.start, corridorEnd);
  const corridor = {
    space: corridorSpace,
    window,
    maxDuration,
    timeBounds,
    reach: excludeIdleLines(corridorSpace, reach, window.start, corridorEnd),
  };
  return { paths, nextPaths, corridor };
}

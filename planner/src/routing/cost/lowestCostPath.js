// A multi-criteria label search on departure, arrival, ride count and one cost. Labels are expanded
// in order of cost plus lower bound (A*), so only those that could beat the best path are visited.
import FlatQueue from 'flatqueue';
import { LOCAL_GROUP, LOCAL_TRANSFER_WINDOW_SECONDS, roundCost } from '../../fares/rates.js';
import { listFirstBoardings } from '../boardings.js';
import { computeLowerBounds } from '../bounds/lowerBounds.js';
import { getCo2Score, MAX_RIDE_COUNT } from '../limits.js';
import { getBoardTime, getCallPosition } from '../network/runTimes.js';
import { boardFirstRun, expandAlightLabel, expandReadyLabel } from './expandLabels.js';
import { LabelBags } from './LabelBags.js';

// Costs that round to the same integer tie. The excess over 0.5 covers the bounds' 32-bit floats.
const ROUNDING_MARGIN = 0.6;
// Bounds the time and memory of one search on an extremely dense network.
const MAX_LABEL_COUNT = 600_000;
const PROBE_WINDOW_SECONDS = 5 * 60;

function comparePaths(first, second) {
  return (
    first.cost - second.cost ||
    first.rideCount - second.rideCount ||
    first.arrival - first.departure - (second.arrival - second.departure) ||
    first.departure - second.departure
  );
}

function recordPath(search, { label, stop }) {
  const { departure, rideCount } = label;
  const arrival = label.arrival + search.space.targetSeconds[stop];
  if (arrival - departure > search.maxDuration) return;
  const cost = roundCost(label.cost + label.rate.exitCost);
  const path = { lastRide: label, departure, arrival, rideCount, cost };
  if (search.bestPath && comparePaths(path, search.bestPath) >= 0) return;
  search.bestPath = path;
  search.maxCost = Math.min(search.maxCost, path.cost + ROUNDING_MARGIN);
}

function searchWindow(corridor, window, options) {
  const {
    model,
    costBounds,
    maxCost,
    maxRideCount = MAX_RIDE_COUNT,
    hasLocalWindow = false,
  } = options;
  const { space, maxDuration, timeBounds } = corridor;
  const queue = new FlatQueue();
  const search = {
    space,
    network: space.network,
    model,
    hasLocalWindow,
    maxDuration,
    maxCost: Math.min(maxCost + ROUNDING_MARGIN, Number.MAX_SAFE_INTEGER),
    maxRideCount,
    timeBounds,
    costBounds,
    queue,
    alightBags: new LabelBags(model, hasLocalWindow),
    ruledBags: new LabelBags(model, hasLocalWindow),
    boardingBags: new LabelBags(model, hasLocalWindow),
    readyBags: new LabelBags(model, hasLocalWindow),
    bestPath: null,
  };
  for (const boarding of listFirstBoardings(space, window)) boardFirstRun(search, boarding);

  for (let poppedCount = 0; poppedCount + queue.length < MAX_LABEL_COUNT; poppedCount++) {
    if (queue.length === 0 || queue.peekValue() > search.maxCost) break;
    const entry = queue.pop();
    if (entry.bags.isReplacedById[entry.id]) continue;
    if (entry.bags === search.readyBags) {
      expandReadyLabel(search, entry);
      continue;
    }
    recordPath(search, entry);
    if (entry.label.rideCount < maxRideCount) expandAlightLabel(search, entry);
  }
  return search.bestPath;
}

/** Returns the best path by `comparePaths` that costs at most `options.maxCost`, or null. */
function searchLabels(corridor, options) {
  // The first departures need few labels, and their best cost prunes the search of all the others.
  const { window } = corridor;
  const probeWindow = { start: window.start, end: window.start + PROBE_WINDOW_SECONDS };
  const probePath = searchWindow(corridor, probeWindow, options);
  const maxCost = probePath?.cost ?? options.maxCost;
  return searchWindow(corridor, window, { ...options, maxCost }) ?? probePath;
}

function exceedsLocalWindow(network, path) {
  for (let ride = path.lastRide; ride.previous; ride = ride.previous) {
    const { previous, run, boardCall, rate } = ride;
    const isLocalChange = rate.group === LOCAL_GROUP && previous.rate.group === LOCAL_GROUP;
    const gap = getBoardTime(network, run, getCallPosition(network, boardCall)) - previous.arrival;
    if (isLocalChange && !ride.staySeated && gap > LOCAL_TRANSFER_WINDOW_SECONDS) return true;
  }
  return false;
}

function createSearchOptions({ space, reach }, model, maxCost) {
  const callDistances = space.network.callMeters;
  const criterion = { name: 'cost', model, callDistances, costPerWalkSecond: 0 };
  const maxBound = maxCost + ROUNDING_MARGIN + Math.max(...model.maxSavings);
  const costBounds = computeLowerBounds(space, criterion, reach, maxBound);
  return { model, costBounds, maxCost };
}

/** Returns the cheapest path in `corridor`, or null when all cost more than `maxCents`. */
export function findCheapestPath(corridor, model, maxCents) {
  const options = createSearchOptions(corridor, model, maxCents);
  // Without the 35-minute window there are far fewer labels, and no path costs more than with it.
  // So if the best path of that search keeps to the window, it is also the best under the window.
  const path = searchLabels(corridor, options);
  if (!path || !exceedsLocalWindow(corridor.space.network, path)) return path;
  return searchLabels(corridor, { ...options, hasLocalWindow: true }) ?? path;
}

/** Returns the path with the lowest CO₂ score, or null when all score more than `maxScore`. */
export function findGreenestPath(corridor, model, maxScore) {
  const options = createSearchOptions(corridor, model, maxScore);
  let best = { path: null, score: maxScore };
  // Follows the Pareto set of CO₂ and transfers, from the least CO₂ towards the fewest transfers.
  let path = searchLabels(corridor, options);
  while (path) {
    const score = getCo2Score(path.cost, path.rideCount - 1);
    if (score <= best.score) best = { path, score };
    if (path.rideCount === 1) break;
    path = searchLabels(corridor, {
      ...options,
      maxCost: best.score,
      maxRideCount: path.rideCount - 1,
    });
  }
  return best.path;
}

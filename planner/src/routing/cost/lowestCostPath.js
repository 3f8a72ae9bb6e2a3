// A multi-criteria label search on departure, arrival, ride count and one cost. Labels are expanded
// in order of cost plus lower bound (A*), so only those that could beat the best path are visited.
import FlatQueue from 'flatqueue';
import { LOCAL_GROUP, LOCAL_TRANSFER_WINDOW_SECONDS } from '../../fares/rates.js';
import { listFirstBoardings } from '../boardings.js';
import { computeLowerBounds } from '../bounds/lowerBounds.js';
import { MAX_RIDE_COUNT } from '../limits.js';
import { getBoardTime, getCallPosition } from '../network/runTimes.js';
import { boardFirstRun, expandAlightLabel, expandReadyLabel } from './expandLabels.js';
import { LabelBags } from './LabelBags.js';

// Costs that round to the same integer tie. The excess over 0.5 covers the bounds' 32-bit floats.
const ROUNDING_MARGIN = 0.6;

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
  const cost = Math.round(label.cost + label.rate.exitCost);
  const path = { lastRide: label, departure, arrival, rideCount, cost };
  if (search.bestPath && comparePaths(path, search.bestPath) >= 0) return;
  search.bestPath = path;
  search.maxCost = Math.min(search.maxCost, path.cost + ROUNDING_MARGIN);
}

function searchLabels(corridor, { model, costBounds, maxCost, hasLocalWindow }) {
  const { space, window, maxDuration, timeBounds } = corridor;
  const queue = new FlatQueue();
  const search = {
    space,
    network: space.network,
    model,
    hasLocalWindow,
    maxDuration,
    maxCost,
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

  while (queue.length > 0 && queue.peekValue() <= search.maxCost) {
    const entry = queue.pop();
    if (entry.bags.isReplacedById[entry.id]) continue;
    if (entry.bags === search.readyBags) {
      expandReadyLabel(search, entry);
      continue;
    }
    recordPath(search, entry);
    if (entry.label.rideCount < MAX_RIDE_COUNT) expandAlightLabel(search, entry);
  }
  return search.bestPath;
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

/**
 * Returns the path in `corridor` with the lowest cost under `model`, or null when every path costs
 * more than `knownCost`. Ties go to the fewest rides and then the shortest duration.
 */
export function findLowestCostPath(corridor, model, knownCost) {
  const { network } = corridor.space;
  const maxCost = Math.min(knownCost + ROUNDING_MARGIN, Number.MAX_SAFE_INTEGER);
  const criterion = {
    name: 'cost',
    model,
    callDistances: network.callMeters,
    costPerWalkSecond: 0,
  };
  const maxBound = maxCost + Math.max(...model.maxSavings);
  const costBounds = computeLowerBounds(
    corridor.space,
    criterion,
    corridor.ridesBeforeLines,
    maxBound,
  );

  // Without the 35-minute window there are far fewer labels, and no path costs more than with it.
  // So if the best path of that search keeps to the window, it is also the best under the window.
  const path = searchLabels(corridor, { model, costBounds, maxCost, hasLocalWindow: false });
  if (!path || !exceedsLocalWindow(network, path)) return path;
  return searchLabels(corridor, { model, costBounds, maxCost, hasLocalWindow: true });
}

// A label is a partial journey. It has the fields of a ride, plus its `departure` from the source,
// `rideCount`, `cost` and last `rate`. It stands at `stop` at `time`: just off the vehicle, or,
// after a change, ready to board.
import { LOCAL_GROUP } from '../../fares/rates.js';

// Equal distances that are summed in another order differ by floating-point noise.
const COST_EPSILON = 1e-6;

/** Returns the most that `other` can still save on base fares compared with `label`. */
function getFareAdvantage({ model, hasLocalWindow }, other, label) {
  const { group } = other.rate;
  const expiresEarlier = hasLocalWindow && group === LOCAL_GROUP && label.arrival < other.arrival;
  return group === label.rate.group && !expiresEarlier
    ? Math.max(0, label.rate.exitCost - other.rate.exitCost)
    : label.rate.exitCost + model.maxSavings[group];
}

function dominatesLabel(search, label, other) {
  return (
    label.time <= other.time &&
    label.departure >= other.departure &&
    label.rideCount <= other.rideCount &&
    label.cost + getFareAdvantage(search, other, label) <= other.cost + COST_EPSILON
  );
}

/**
 * Adds `label` to the Pareto set under `key` in `bags`, and flags the labels that it replaces.
 * Returns the label that dominates it instead, or null when it was added.
 */
export function addToBag(search, bags, key, label) {
  const bag = bags.get(key);
  if (!bag) {
    bags.set(key, [label]);
    return null;
  }
  for (const other of bag) {
    if (dominatesLabel(search, other, label)) return other;
  }
  let keptCount = 0;
  for (const other of bag) {
    if (dominatesLabel(search, label, other)) other.isDominated = true;
    else bag[keptCount++] = other;
  }
  if (keptCount < bag.length) bag.length = keptCount;
  bag.push(label);
  return null;
}

export function createAlightLabel(boarding, alightCall, stop, arrival, cost) {
  return {
    previous: boarding.previous,
    run: boarding.run,
    boardCall: boarding.boardCall,
    alightCall,
    arrival,
    staySeated: boarding.staySeated,
    departure: boarding.departure,
    rideCount: boarding.rideCount,
    rate: boarding.rate,
    cost,
    stop,
    time: arrival,
    isReady: false,
    isDominated: false,
  };
}

export function createReadyLabel(label, stop, time) {
  const ready = createAlightLabel(label, label.alightCall, stop, label.arrival, label.cost);
  ready.time = time;
  ready.isReady = true;
  return ready;
}

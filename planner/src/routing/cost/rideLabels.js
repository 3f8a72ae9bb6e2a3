// A boarding is `{ previous, run, boardCall, staySeated, departure, rideCount, rate, cost }`.
// A label is a boarding that has been ridden to `alightCall`, so it is also a ride of a path.
import { getStaySeatedCost } from '../../fares/rates.js';
import { listNextPatterns } from '../boardings.js';
import { getRideOffset } from '../bounds/lowerBounds.js';
import { MAX_RIDE_COUNT } from '../limits.js';
import { getAlightTime, getCallPosition } from '../network/runTimes.js';

export function getPatternRates({ model, network }, pattern) {
  return model.ratesByRoute[network.patternRoutes[pattern]];
}

/** With a lower `maxRideCount`, a ride has the bounds of a later ride of the longest journey. */
export function getBoundsOffset({ network, maxRideCount }, rideNumber) {
  return getRideOffset(network, rideNumber + MAX_RIDE_COUNT - maxRideCount);
}

/** Returns the least cost from `stop` onwards under `bounds`, for a traveller in `group`. */
export function getRemainingCost({ model, network }, bounds, stop, group, rideOffset) {
  const withoutGroup = bounds.byRide[rideOffset + stop];
  const withinGroup = bounds.bySlot[group * network.stopCount + stop];
  return Math.min(withoutGroup, Math.max(withinGroup, withoutGroup - model.maxSavings[group]));
}

function createLabel(boarding, alightCall, arrival, cost) {
  const { previous, run, boardCall, staySeated, departure, rideCount, rate } = boarding;
  return {
    previous,
    run,
    boardCall,
    alightCall,
    arrival,
    staySeated,
    departure,
    rideCount,
    rate,
    cost,
  };
}

function enqueueLabel(search, label, stop, estimate) {
  // Labels at a call with transfer rules are comparable only with others at that call.
  const hasRules = search.network.callHasRules[label.alightCall];
  const bags = hasRules ? search.ruledBags : search.alightBags;
  const id = bags.addLabel(hasRules ? label.alightCall : stop, label, label.arrival);
  if (id >= 0) search.queue.push({ label, stop, time: label.arrival, bags, id }, estimate);
}

function rideContinuations(search, boarding, pattern, cost) {
  const { network } = search;
  const nextPatterns = listNextPatterns(search.space, pattern);
  if (nextPatterns.length === 0) return;
  const lastCall = network.callStarts[pattern + 1] - 1;
  const arrival = getAlightTime(network, boarding.run, getCallPosition(network, lastCall));
  const previous = createLabel(boarding, lastCall, arrival, cost);
  for (const next of nextPatterns) {
    for (const rate of getPatternRates(search, next)) {
      rideRun(search, {
        previous,
        run: network.runStarts[next],
        boardCall: network.callStarts[next],
        staySeated: true,
        departure: boarding.departure,
        rideCount: boarding.rideCount,
        rate,
        cost: cost + getStaySeatedCost(rate, boarding.rate),
      });
    }
  }
}

/** Returns false when the same run was already boarded, here or upstream, on terms as good. */
function addBoarding({ network, model, boardingBags }, boarding) {
  const { run, rate, boardCall } = boarding;
  const costAtFirstCall = boarding.cost - rate.costPerMeter * network.callMeters[boardCall];
  const label = createLabel(boarding, boardCall, 0, costAtFirstCall);
  return boardingBags.addLabel(run * model.groupCount + rate.group, label, boardCall) >= 0;
}

/** Queues a label for every call after `boarding` from which the target is within the bounds. */
export function rideRun(search, boarding) {
  if (!addBoarding(search, boarding)) return;
  const { network, space, timeBounds, costBounds } = search;
  const { run, boardCall, rate } = boarding;
  const pattern = network.callPatterns[boardCall];
  const deadline = boarding.departure + search.maxDuration;
  const rideOffset = getBoundsOffset(search, boarding.rideCount);
  let cost = boarding.cost;

  for (let call = boardCall + 1; call < network.callStarts[pattern + 1]; call++) {
    const meters = network.callMeters[call] - network.callMeters[boardCall];
    cost = boarding.cost + rate.costPerMeter * meters;
    if (cost > search.maxCost) return;

    const stop = network.callStops[call];
    const remainingCost = getRemainingCost(
      search,
      costBounds.alighting,
      stop,
      rate.group,
      rideOffset,
    );
    if (cost + remainingCost > search.maxCost || network.alightAccess[call] < space.minAccess)
      continue;
    const arrival = getAlightTime(network, run, call - network.callStarts[pattern]);
    if (arrival + timeBounds.alighting.byRide[rideOffset + stop] > deadline) continue;
    enqueueLabel(search, createLabel(boarding, call, arrival, cost), stop, cost + remainingCost);
  }
  rideContinuations(search, boarding, pattern, cost);
}

// A boarding is `{ previous, run, boardCall, staySeated, departure, rideCount, rate, cost }`.
import {
  getBoardingCost,
  getStaySeatedCost,
  LOCAL_GROUP,
  LOCAL_TRANSFER_WINDOW_SECONDS,
} from '../../fares/rates.js';
import {
  getEdgeChangeSeconds,
  listBoardCalls,
  listEdgeRules,
  listNextPatterns,
  listRunsBetween,
} from '../boardings.js';
import { MAX_RIDE_COUNT, RIDE_SLOTS } from '../limits.js';
import { getAlightTime, getBoardTime, getCallPosition } from '../network/runTimes.js';
import { addToBag, createAlightLabel, createReadyLabel } from './labels.js';

function getPatternRates({ model, network }, pattern) {
  return model.ratesByRoute[network.patternRoutes[pattern]];
}

function getBoundAfterAlighting({ costBounds, model, network }, stop, group, ridesLeft) {
  const withoutGroup = costBounds.byRidesLeft[stop * RIDE_SLOTS + ridesLeft];
  const withinGroup = costBounds.afterAlighting[group * network.stopCount + stop];
  return Math.min(withoutGroup, Math.max(withinGroup, withoutGroup - model.maxSavings[group]));
}

/** Returns false when `label` is dominated here and at every later call of its run. */
function addAlightLabel(search, label, estimate) {
  // Labels at a call with transfer rules are comparable only with others at that call.
  const dominant = search.network.callHasRules[label.alightCall]
    ? addToBag(search, search.ruledBags, label.alightCall, label)
    : addToBag(search, search.alightBags, label.stop, label);
  if (!dominant) search.queue.push(label, estimate);
  const isSameRide = dominant?.alightCall === label.alightCall && dominant.rate === label.rate;
  return !(isSameRide && dominant.run === label.run);
}

function rideContinuations(search, boarding, pattern, cost) {
  const { network } = search;
  const lastCall = network.callStarts[pattern + 1] - 1;
  const arrival = getAlightTime(network, boarding.run, getCallPosition(network, lastCall));
  for (const next of listNextPatterns(search.space, pattern)) {
    const stop = network.callStops[lastCall];
    const previous = createAlightLabel(boarding, lastCall, stop, arrival, cost);
    if (addToBag(search, search.seatedBags, `${pattern}:${next}`, previous)) continue;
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

/** Adds a label for every call after `boarding` from which the target is within the bounds. */
function rideRun(search, boarding) {
  const { network, space, timeBounds } = search;
  const { run, boardCall, rate } = boarding;
  const pattern = network.callPatterns[boardCall];
  const deadline = boarding.departure + search.maxDuration;
  const ridesLeft = MAX_RIDE_COUNT - boarding.rideCount;
  let cost = boarding.cost;

  for (let call = boardCall + 1; call < network.callStarts[pattern + 1]; call++) {
    const meters = network.callMeters[call] - network.callMeters[boardCall];
    const arrival = getAlightTime(network, run, call - network.callStarts[pattern]);
    cost = boarding.cost + rate.costPerMeter * meters;
    if (cost > search.maxCost || arrival > deadline) return;

    const stop = network.callStops[call];
    const estimate = cost + getBoundAfterAlighting(search, stop, rate.group, ridesLeft);
    if (estimate > search.maxCost || network.alightAccess[call] < space.minAccess) continue;
    if (arrival + timeBounds.byRidesLeft[stop * RIDE_SLOTS + ridesLeft] > deadline) continue;
    const label = createAlightLabel(boarding, call, stop, arrival, cost);
    if (!addAlightLabel(search, label, estimate)) return;
  }
  rideContinuations(search, boarding, pattern, cost);
}

/** Boards `run` at `call` as the first ride of a journey that leaves at `departure`. */
export function boardFirstRun(search, { call, run, departure }) {
  for (const rate of getPatternRates(search, search.network.callPatterns[call])) {
    rideRun(search, {
      previous: null,
      run,
      boardCall: call,
      staySeated: false,
      departure,
      rideCount: 1,
      rate,
      cost: getBoardingCost(rate, null, false),
    });
  }
}

function boardPattern(search, previous, call, readyTime) {
  const { network, hasLocalWindow } = search;
  const remainingSeconds = search.timeBounds.beforeBoarding[network.callStops[call]];
  const latestTime = previous.departure + search.maxDuration - remainingSeconds;
  for (const rate of getPatternRates(search, network.callPatterns[call])) {
    // A later bus can be cheaper than the first: it shortens the wait before the ride after it.
    const maxRunCount = hasLocalWindow && rate.group === LOCAL_GROUP ? Infinity : 1;
    for (const run of listRunsBetween(network, call, readyTime, latestTime, maxRunCount)) {
      const gap = getBoardTime(network, run, getCallPosition(network, call)) - previous.arrival;
      const isExpired = hasLocalWindow && gap > LOCAL_TRANSFER_WINDOW_SECONDS;
      rideRun(search, {
        previous,
        run,
        boardCall: call,
        staySeated: false,
        departure: previous.departure,
        rideCount: previous.rideCount + 1,
        rate,
        cost: previous.cost + getBoardingCost(rate, previous.rate, isExpired),
      });
    }
  }
}

export function expandReadyLabel(search, label) {
  for (const call of listBoardCalls(search.space, label.stop)) {
    boardPattern(search, label, call, label.time);
  }
}

function addReadyLabel(search, label, stop, time) {
  const { beforeBoarding } = search.costBounds;
  const withinGroup = beforeBoarding[label.rate.group * search.network.stopCount + stop];
  const estimate = label.cost + Math.min(beforeBoarding[stop], withinGroup);
  const earliestArrival = time + search.timeBounds.beforeBoarding[stop];
  if (estimate > search.maxCost || earliestArrival > label.departure + search.maxDuration) return;
  const ready = createReadyLabel(label, stop, time);
  if (!addToBag(search, search.readyBags, stop, ready)) search.queue.push(ready, estimate);
}

export function expandAlightLabel(search, label) {
  const { space } = search;
  const { starts, stops } = search.network.edgesOut;
  for (let edge = starts[label.stop]; edge < starts[label.stop + 1]; edge++) {
    const rules = listEdgeRules(space, label.alightCall, edge);
    if (rules.length === 0) {
      addReadyLabel(search, label, stops[edge], label.arrival + space.changeSecondsOut[edge]);
      continue;
    }
    for (const call of listBoardCalls(space, stops[edge])) {
      const readyTime = label.arrival + getEdgeChangeSeconds(space, rules, edge, call);
      boardPattern(search, label, call, readyTime);
    }
  }
}

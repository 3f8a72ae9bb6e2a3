import {
  getBoardingCost,
  LOCAL_GROUP,
  LOCAL_TRANSFER_WINDOW_SECONDS,
  NO_GROUP,
} from '../../fares/rates.js';
import {
  getEdgeChangeSeconds,
  listBoardCalls,
  listEdgeRules,
  listRunsBetween,
} from '../boardings.js';
import { getBoardTime, getCallPosition } from '../network/runTimes.js';
import { getBoundsOffset, getPatternRates, getRemainingCost, rideRun } from './rideLabels.js';

/** Returns the last time at which `label` can board at `stop` and still arrive in time. */
function getLatestBoardTime(search, label, stop) {
  const { timeBounds, maxDuration } = search;
  const rideOffset = getBoundsOffset(search, label.rideCount + 1);
  return label.departure + maxDuration - timeBounds.boarding.byRide[rideOffset + stop];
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

/** Tells whether every journey that boards at `stop` at `rate` after `previous` costs too much. */
function exceedsMaxCost({ network, costBounds, maxCost }, previous, stop, rate) {
  if (rate.group === NO_GROUP) return false;
  // The bound includes the supplement.
  const baseCost = getBoardingCost(rate, previous.rate, false) - rate.supplement;
  const remainingCost = costBounds.boarding.bySlot[rate.group * network.stopCount + stop];
  return previous.cost + baseCost + remainingCost > maxCost;
}

function boardPattern(search, previous, call, readyTime, latestTime) {
  const { network, hasLocalWindow } = search;
  for (const rate of getPatternRates(search, network.callPatterns[call])) {
    if (exceedsMaxCost(search, previous, network.callStops[call], rate)) continue;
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

/** Boards every pattern at `stop`, where `label` is ready at `time`. */
export function expandReadyLabel(search, { label, stop, time }) {
  const latestTime = getLatestBoardTime(search, label, stop);
  for (const call of listBoardCalls(search.space, stop, time, latestTime)) {
    boardPattern(search, label, call, time, latestTime);
  }
}

function enqueueReadyLabel(search, label, stop, time) {
  const { costBounds, readyBags: bags } = search;
  const rideOffset = getBoundsOffset(search, label.rideCount + 1);
  const estimate =
    label.cost + getRemainingCost(search, costBounds.boarding, stop, label.rate.group, rideOffset);
  if (estimate > search.maxCost || time > getLatestBoardTime(search, label, stop)) return;
  const id = bags.addLabel(stop, label, time);
  if (id >= 0) search.queue.push({ label, stop, time, bags, id }, estimate);
}

/** Under `rules` the change time depends on the next vehicle, so each pattern is boarded apart. */
function boardUnderRules(search, label, edge, rules) {
  const stop = search.network.edgesOut.stops[edge];
  const latestTime = getLatestBoardTime(search, label, stop);
  for (const call of listBoardCalls(search.space, stop, label.arrival, latestTime)) {
    const readyTime = label.arrival + getEdgeChangeSeconds(search.space, rules, edge, call);
    boardPattern(search, label, call, readyTime, latestTime);
  }
}

/** Changes from `label`, which has just alighted at `stop`, to every platform nearby. */
export function expandAlightLabel(search, { label, stop }) {
  const { space } = search;
  const { starts, stops } = search.network.edgesOut;
  for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) {
    const rules = listEdgeRules(space, label.alightCall, edge);
    if (rules.length > 0) boardUnderRules(search, label, edge, rules);
    else
      enqueueReadyLabel(search, label, stops[edge], label.arrival + space.changeSecondsOut[edge]);
  }
}

// Lower bounds on the cost from each stop to the target. They come from rounds that run back from
// the target and ignore the clock, as if every vehicle left the moment that the traveller is ready.
// A slot is `group * stopCount + stop`: a stop, for a traveller whose last rate is in that group.
import { getStaySeatedCost } from '../fares/rates.js';
import { MAX_RIDE_COUNT, RIDE_SLOTS, UNREACHED } from './limits.js';
import { getScratchArray } from './scratchArrays.js';

function createPass(space, criterion, maxCost) {
  const { stopCount, patternCount } = space.network;
  const slotCount = criterion.model.groupCount * stopCount;
  const createCosts = (name, length) =>
    getScratchArray(`${criterion.name}.${name}`, Float32Array, length, Infinity);
  return {
    space,
    network: space.network,
    ratesByRoute: criterion.model.ratesByRoute,
    callDistances: criterion.callDistances,
    costPerWalkSecond: criterion.costPerWalkSecond,
    maxCost,
    beforeBoarding: createCosts('beforeBoarding', slotCount),
    afterAlighting: createCosts('afterAlighting', slotCount),
    byRidesLeft: createCosts('byRidesLeft', stopCount * RIDE_SLOTS),
    // By pattern and then rate: the bound for staying seated beyond the pattern's last stop.
    seatedCosts: new Map(),
    improvedSlots: [],
    isSlotImproved: getScratchArray('isSlotImproved', Uint8Array, slotCount, 0),
    markedStops: [],
    isStopMarked: getScratchArray('isStopMarked', Uint8Array, stopCount, 0),
    lastMarkedCalls: getScratchArray('lastMarkedCalls', Int32Array, patternCount, -1),
  };
}

function lowerBoardingBound(pass, slot, cost) {
  if (cost > pass.maxCost || Math.fround(cost) >= pass.beforeBoarding[slot]) return;
  pass.beforeBoarding[slot] = cost;
  if (!pass.isSlotImproved[slot]) pass.improvedSlots.push(slot);
  pass.isSlotImproved[slot] = 1;
}

function lowerAlightingBound(pass, slot, stop, cost) {
  if (cost >= pass.afterAlighting[slot]) return;
  pass.afterAlighting[slot] = cost;
  if (!pass.isStopMarked[stop]) pass.markedStops.push(stop);
  pass.isStopMarked[stop] = 1;
}

/** Scans from `startCall` back to the first call, and returns the bound for being on board there. */
function scanAtRate(pass, pattern, startCall, rate, seatedCost) {
  const { callDistances, afterAlighting } = pass;
  const { callStops, boardAccess, alightAccess, callStarts, stopCount } = pass.network;
  const { minAccess } = pass.space;
  const { costPerMeter, baseCost, supplement } = rate;
  const groupOffset = rate.group * stopCount;
  const firstCall = callStarts[pattern];
  // The bound for a traveller on board, measured from distance 0 of the pattern.
  let throughCost = seatedCost + costPerMeter * callDistances[startCall];

  for (let call = startCall; call >= firstCall; call--) {
    const stop = callStops[call];
    const distanceCost = costPerMeter * callDistances[call];
    const alightCost = Math.min(afterAlighting[stop], afterAlighting[groupOffset + stop]);
    if (boardAccess[call] >= minAccess) {
      const cost = throughCost - distanceCost + supplement;
      if (groupOffset > 0) lowerBoardingBound(pass, groupOffset + stop, cost);
      lowerBoardingBound(pass, stop, cost + baseCost);
    }
    if (alightCost + distanceCost < throughCost && alightAccess[call] >= minAccess) {
      throughCost = alightCost + distanceCost;
    }
  }
  return throughCost - costPerMeter * callDistances[firstCall];
}

/** Carries `cost` at `nextRate` back into the patterns whose vehicle continues as `nextPattern`. */
function scanPreviousPatterns(pass, nextPattern, nextRate, cost) {
  const { previousPatterns, patternRoutes, callStarts } = pass.network;
  const { starts, values } = previousPatterns;
  for (let index = starts[nextPattern]; index < starts[nextPattern + 1]; index++) {
    const pattern = values[index];
    if (!pass.space.usablePatterns[pattern] || cost > pass.maxCost) continue;
    if (!pass.seatedCosts.has(pattern)) pass.seatedCosts.set(pattern, new Map());
    const costsByRate = pass.seatedCosts.get(pattern);
    for (const rate of pass.ratesByRoute[patternRoutes[pattern]]) {
      const seatedCost = cost + getStaySeatedCost(nextRate, rate);
      if (seatedCost >= (costsByRate.get(rate) ?? Infinity)) continue;
      costsByRate.set(rate, seatedCost);
      const startCost = scanAtRate(pass, pattern, callStarts[pattern + 1] - 1, rate, seatedCost);
      scanPreviousPatterns(pass, pattern, rate, startCost);
    }
  }
}

/** Returns the patterns through the marked stops, and notes each one's last such call. */
function collectPatterns({ network, space, markedStops, lastMarkedCalls }) {
  const { starts, values: calls } = network.alightCallsByStop;
  const patterns = [];
  for (const stop of markedStops) {
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      const call = calls[index];
      const pattern = network.callPatterns[call];
      if (call <= lastMarkedCalls[pattern] || !space.usablePatterns[pattern]) continue;
      if (lastMarkedCalls[pattern] < 0) patterns.push(pattern);
      lastMarkedCalls[pattern] = call;
    }
  }
  return patterns;
}

function scanMarkedPatterns(pass) {
  for (const pattern of collectPatterns(pass)) {
    for (const rate of pass.ratesByRoute[pass.network.patternRoutes[pattern]]) {
      const startCost = scanAtRate(pass, pattern, pass.lastMarkedCalls[pattern], rate, Infinity);
      scanPreviousPatterns(pass, pattern, rate, startCost);
    }
    pass.lastMarkedCalls[pattern] = -1;
  }
}

function storeMarkedBounds(pass, ridesLeft) {
  for (const stop of pass.markedStops) {
    for (let count = ridesLeft; count < RIDE_SLOTS; count++) {
      pass.byRidesLeft[stop * RIDE_SLOTS + count] = pass.afterAlighting[stop];
    }
    pass.isStopMarked[stop] = 0;
  }
  pass.markedStops = [];
}

function scanFootpaths(pass) {
  const { stopCount, edgesIn } = pass.network;
  const { changeSecondsIn, timetable } = pass.space;
  const { hasVehicleRules } = timetable.footpaths;
  for (const slot of pass.improvedSlots) {
    const stop = slot % stopCount;
    for (let edge = edgesIn.starts[stop]; edge < edgesIn.starts[stop + 1]; edge++) {
      const seconds = hasVehicleRules[edgesIn.footpaths[edge]] ? 0 : changeSecondsIn[edge];
      if (seconds === UNREACHED) continue;
      const cost = pass.beforeBoarding[slot] + seconds * pass.costPerWalkSecond;
      lowerAlightingBound(pass, slot - stop + edgesIn.stops[edge], edgesIn.stops[edge], cost);
    }
    pass.isSlotImproved[slot] = 0;
  }
  pass.improvedSlots = [];
}

/**
 * `criterion` is `{ name, model, callDistances, costPerWalkSecond }`. Returns `beforeBoarding` and
 * `afterAlighting` by slot, and `byRidesLeft`, which is `afterAlighting` for no group by stop and
 * number of further rides. Bounds above `maxCost` are Infinity. They stay valid until the next
 * call with the same `name`.
 */
export function computeLowerBounds(space, criterion, maxCost) {
  const pass = createPass(space, criterion, maxCost);
  for (const [stop, walk] of space.targetWalks) {
    lowerAlightingBound(pass, stop, stop, walk.seconds * pass.costPerWalkSecond);
  }
  for (let ridesLeft = 0; ridesLeft < MAX_RIDE_COUNT; ridesLeft++) {
    scanMarkedPatterns(pass);
    storeMarkedBounds(pass, ridesLeft);
    if (ridesLeft + 1 < MAX_RIDE_COUNT) scanFootpaths(pass);
  }
  const { beforeBoarding, afterAlighting, byRidesLeft } = pass;
  return { beforeBoarding, afterAlighting, byRidesLeft };
}

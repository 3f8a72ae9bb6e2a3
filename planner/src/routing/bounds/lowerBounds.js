// Lower bounds on the cost from each stop to the target. They come from rounds that run back from
// the target and ignore the clock, as if every vehicle left the moment that the traveller is ready.
// A slot is `group * stopCount + stop`: a stop, for a traveller whose last rate is in that group.
import { IndexSet } from '../IndexSet.js';
import { MAX_RIDE_COUNT, UNREACHED } from '../limits.js';
import { getScratchArray } from '../scratchArrays.js';
import { scanLines } from './scanLines.js';

function createPass(space, criterion, reach, maxCost) {
  const { stopCount, lineCount } = space.network;
  const slotCount = criterion.model.groupCount * stopCount;
  const createCosts = (name) =>
    getScratchArray(`${criterion.name}.${name}`, Float32Array, slotCount, Infinity);
  return {
    network: space.network,
    minAccess: space.minAccess,
    minChangeSecondsIn: space.minChangeSecondsIn,
    ratesByRoute: criterion.model.ratesByRoute,
    callDistances: criterion.callDistances,
    costPerWalkSecond: criterion.costPerWalkSecond,
    maxCost,
    ridesBeforeLines: reach.ridesBeforeLines,
    ridesBeforeStops: reach.ridesBeforeStops,
    // A boarding counts only if the rides before it and those after it fit into one journey.
    maxRidesBefore: MAX_RIDE_COUNT - 1,
    beforeBoarding: createCosts('beforeBoarding'),
    afterAlighting: createCosts('afterAlighting'),
    // By line and then rate: the bound for staying seated beyond the line's last stop.
    seatedCosts: new Map(),
    improvedSlots: new IndexSet('improvedSlots', slotCount),
    markedStops: new IndexSet('markedStops', stopCount),
    lastMarkedCalls: getScratchArray('lastMarkedCalls', Int32Array, lineCount),
  };
}

function scanFootpaths(pass) {
  const { improvedSlots, markedStops, afterAlighting, minChangeSecondsIn } = pass;
  const { stopCount } = pass.network;
  const { starts, stops } = pass.network.edgesIn;
  for (const slot of improvedSlots.takeAll()) {
    const stop = slot % stopCount;
    const boardingBound = pass.beforeBoarding[slot];
    for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) {
      const cost = boardingBound + minChangeSecondsIn[edge] * pass.costPerWalkSecond;
      const fromSlot = slot - stop + stops[edge];
      if (cost >= afterAlighting[fromSlot] || minChangeSecondsIn[edge] === UNREACHED) continue;
      afterAlighting[fromSlot] = cost;
      markedStops.add(stops[edge]);
    }
  }
}

/**
 * `criterion` is `{ name, model, callDistances, costPerWalkSecond }`. Returns `alighting` and
 * `boarding` bounds, each with `bySlot` for any number of rides, and `byRide` for no group, indexed
 * by `getRideOffset`. Bounds above `maxCost` are Infinity. The arrays stay valid until the next
 * call with the same `name`.
 */
export function computeLowerBounds(space, criterion, reach, maxCost) {
  const { network } = space;
  const pass = createPass(space, criterion, reach, maxCost);
  const createBounds = (name, bySlot) => {
    const length = MAX_RIDE_COUNT * network.stopCount;
    return { bySlot, byRide: getScratchArray(`${criterion.name}.${name}`, Float32Array, length) };
  };
  const alighting = createBounds('alightingByRide', pass.afterAlighting);
  const boarding = createBounds('boardingByRide', pass.beforeBoarding);

  for (const [stop, walk] of space.targetWalks) {
    pass.afterAlighting[stop] = walk.seconds * pass.costPerWalkSecond;
    pass.markedStops.add(stop);
  }
  for (let rideNumber = MAX_RIDE_COUNT; rideNumber >= 1; rideNumber--) {
    pass.maxRidesBefore = rideNumber - 1;
    scanFootpaths(pass);
    scanLines(pass);
    for (const { bySlot, byRide } of [alighting, boarding]) {
      byRide.set(bySlot.subarray(0, network.stopCount), getRideOffset(network, rideNumber));
    }
  }
  return { alighting, boarding };
}

/** Returns where in `byRide` the bounds start for a journey's ride `rideNumber`, counted from 1. */
export function getRideOffset({ stopCount }, rideNumber) {
  return (rideNumber - 1) * stopCount;
}

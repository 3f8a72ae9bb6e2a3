import { CALL_RULE } from '../gtfs/constants.js';
import { getStopCallIndices } from '../gtfs/feedAccess.js';

/** Lists the calls at `stopIndices`. Trips `firstTrip` up to `endTrip` make each at `position`. */
export function listStopVisits(feed, stopIndices) {
  const { calls, stopLists } = feed;
  const callIndices = stopIndices.flatMap((stopIndex) => [...getStopCallIndices(feed, stopIndex)]);
  return callIndices.map((callIndex) => {
    const stopList = calls.stopListIndices[callIndex];
    const isTerminus = callIndex === stopLists.callStarts[stopList + 1] - 1;
    return {
      routeIndex: stopLists.routeIndices[stopList],
      position: callIndex - stopLists.callStarts[stopList],
      firstTrip: stopLists.tripStarts[stopList],
      endTrip: stopLists.tripStarts[stopList + 1],
      canBoard: !isTerminus && calls.pickupTypes[callIndex] !== CALL_RULE.forbidden,
    };
  });
}

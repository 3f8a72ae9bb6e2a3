import { NONE } from '../gtfs/constants.js';
import { findStringIndex, getString } from '../snapshot/stringTable.js';

export function getLiveTripKey({ tripIndex, dayIndex, tripId }) {
  return tripIndex === NONE ? `added ${dayIndex} ${tripId}` : `${dayIndex} ${tripIndex}`;
}

export function getLiveTrip(liveState, liveTripIndex) {
  return JSON.parse(getString(liveState.trips, liveTripIndex));
}

/** Returns the live trip of a scheduled trip on one day, or null. `liveState` may be null. */
export function findLiveTrip(liveState, tripIndex, dayIndex) {
  if (!liveState) return null;
  const liveTripIndex = findStringIndex(liveState.keys, getLiveTripKey({ tripIndex, dayIndex }));
  return liveTripIndex === NONE ? null : getLiveTrip(liveState, liveTripIndex);
}

/** Returns the added live trips that call at any of `stopIndices`. */
export function findAddedTrips(liveState, stopIndices) {
  return (liveState?.addedTrips ?? [])
    .filter((addedTrip) => addedTrip.stopIndices.some((stop) => stopIndices.includes(stop)))
    .map((addedTrip) => getLiveTrip(liveState, addedTrip.liveTripIndex));
}

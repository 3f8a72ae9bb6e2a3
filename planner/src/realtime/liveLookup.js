import { NONE } from '../gtfs/constants.js';
import {
  createStringTable,
  findStringIndex,
  getString,
  packStrings,
} from '../snapshot/stringTable.js';

export function getLiveTripKey({ tripIndex, dayIndex, tripId }) {
  return tripIndex === NONE ? `added ${dayIndex} ${tripId}` : `${dayIndex} ${tripIndex}`;
}

/** Packs `liveTrips` for shared memory, so that a thread unpacks only the few that it shows. */
export function packLiveTrips(liveTrips) {
  const starts = new Uint32Array(liveTrips.length + 1);
  liveTrips.forEach(({ arrivals }, index) => (starts[index + 1] = starts[index] + arrivals.length));
  const columns = Array.from({ length: 4 }, () => new Int32Array(starts.at(-1)));
  const details = liveTrips.map(
    ({ arrivals, departures, stopIndices, skipped, ...rest }, index) => {
      [arrivals, departures, stopIndices, skipped].forEach((values, column) => {
        columns[column].set(values, starts[index]);
      });
      return JSON.stringify(rest);
    },
  );
  const keys = createStringTable(liveTrips.map(getLiveTripKey));
  return { keys, details: packStrings(details), starts, columns };
}

export function getLiveTrip({ trips: { details, starts, columns } }, index) {
  const [arrivals, departures, stopIndices, skipped] = columns.map((column) => [
    ...column.subarray(starts[index], starts[index + 1]),
  ]);
  return { ...JSON.parse(getString(details, index)), arrivals, departures, stopIndices, skipped };
}

/** Returns the live trip of a scheduled trip on one day, or null. `liveState` may be null. */
export function findLiveTrip(liveState, tripIndex, dayIndex) {
  if (!liveState) return null;
  const liveTripIndex = findStringIndex(
    liveState.trips.keys,
    getLiveTripKey({ tripIndex, dayIndex }),
  );
  return liveTripIndex === NONE ? null : getLiveTrip(liveState, liveTripIndex);
}

/** Returns the added live trips that call at any of `stopIndices`. */
export function findAddedTrips(liveState, stopIndices) {
  return (liveState?.addedTrips ?? [])
    .filter((addedTrip) => addedTrip.stopIndices.some((stop) => stopIndices.includes(stop)))
    .map((addedTrip) => getLiveTrip(liveState, addedTrip.liveTripIndex));
}

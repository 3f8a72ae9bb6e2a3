import { randomUUID } from 'node:crypto';
import { WHEELCHAIR } from '../gtfs/constants.js';
import { getStopIndex } from '../gtfs/feedAccess.js';

function hasOwnStops(feed, { tripIndex, stopIndices, skipped }) {
  if (tripIndex < 0) return true;
  return stopIndices.some(
    (stop, position) => skipped[position] || stop !== getStopIndex(feed, tripIndex, position),
  );
}

function isAccessible(accessibility, { accessible, tripIndex, routeIndex }) {
  const planned = tripIndex < 0 ? accessibility.routes[routeIndex] : accessibility.trips[tripIndex];
  return accessible ?? planned === WHEELCHAIR.yes;
}

/**
 * Packs `liveTrips` into typed arrays that can be posted to a worker thread. The calls of live trip
 * `i` start at `callStarts[i]`. `timeOffsets` holds every arrival and then every departure, in
 * seconds after the trip's start time.
 */
export function buildLiveOverlay({ feed, accessibility }, liveTrips) {
  const callStarts = new Int32Array(liveTrips.length + 1);
  liveTrips.forEach((trip, index) => {
    callStarts[index + 1] = callStarts[index] + trip.stopIndices.length;
  });
  const callCount = callStarts[liveTrips.length];
  const stopIndices = new Int32Array(callCount);
  const skipped = new Uint8Array(callCount);
  const timeOffsets = new Int32Array(2 * callCount);
  liveTrips.forEach((trip, index) => {
    for (let position = 0; position < trip.stopIndices.length; position++) {
      const call = callStarts[index] + position;
      stopIndices[call] = trip.stopIndices[position];
      skipped[call] = trip.skipped[position];
      timeOffsets[call] = trip.arrivals[position] - trip.departures[0];
      timeOffsets[callCount + call] = trip.departures[position] - trip.departures[0];
    }
  });

  return {
    id: randomUUID(),
    tripIndices: Int32Array.from(liveTrips, (trip) => trip.tripIndex),
    dayIndices: Int32Array.from(liveTrips, (trip) => trip.dayIndex),
    startTimes: Int32Array.from(liveTrips, (trip) => trip.departures[0]),
    cancelled: Uint8Array.from(liveTrips, (trip) => trip.cancelled),
    hasOwnStops: Uint8Array.from(liveTrips, (trip) => hasOwnStops(feed, trip)),
    addedRouteIndices: Int32Array.from(liveTrips, (trip) => trip.routeIndex ?? -1),
    accessible: Uint8Array.from(liveTrips, (trip) => isAccessible(accessibility, trip)),
    callStarts,
    stopIndices,
    skipped,
    timeOffsets,
  };
}

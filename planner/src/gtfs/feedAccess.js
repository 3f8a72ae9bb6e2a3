import { findStringIndex } from '../snapshot/stringTable.js';
import { NONE } from './constants.js';

// A `position` is the zero-based number of a call within its trip.

export function getArrivalTime({ trips, timeOffsets }, tripIndex, position) {
  return trips.startTimes[tripIndex] + timeOffsets[trips.arrivalStarts[tripIndex] + position];
}

export function getDepartureTime({ trips, timeOffsets }, tripIndex, position) {
  return trips.startTimes[tripIndex] + timeOffsets[trips.departureStarts[tripIndex] + position];
}

export function getCallIndex({ trips, stopLists }, tripIndex, position) {
  return stopLists.callStarts[trips.stopListIndices[tripIndex]] + position;
}

export function getCallCount({ trips, stopLists }, tripIndex) {
  const stopListIndex = trips.stopListIndices[tripIndex];
  return stopLists.callStarts[stopListIndex + 1] - stopLists.callStarts[stopListIndex];
}

export function getStopIndex(feed, tripIndex, position) {
  return feed.calls.stopIndices[getCallIndex(feed, tripIndex, position)];
}

/** Returns the index of `stopId`, or NONE. */
export function findStopIndex({ stops }, stopId) {
  return findStringIndex(stops.idTable, stopId);
}

/** Returns the stop's parent station, or the stop itself if it has none. */
export function getStationIndex({ stops }, stopIndex) {
  const parentIndex = stops.parentIndices[stopIndex];
  return parentIndex === NONE ? stopIndex : parentIndex;
}

/** Returns a station's platforms, or the stop itself if it has none. */
export function getPlatformIndices({ stops }, stopIndex) {
  const { childStarts, childIndices } = stops;
  const children = childIndices.subarray(childStarts[stopIndex], childStarts[stopIndex + 1]);
  return children.length > 0 ? [...children] : [stopIndex];
}

/** Returns the rows of `feed.calls` at one stop. */
export function getStopCallIndices({ stops }, stopIndex) {
  return stops.callIndices.subarray(stops.callStarts[stopIndex], stops.callStarts[stopIndex + 1]);
}

/** Returns a Place with the stop's own position, and its station's name and id. */
export function getStopPlace(feed, stopIndex) {
  const { ids, names, lats, lons } = feed.stops;
  const stationIndex = getStationIndex(feed, stopIndex);
  const isStationNamed = names[stationIndex] !== ids[stationIndex];
  return {
    label: names[isStationNamed ? stationIndex : stopIndex],
    lat: lats[stopIndex],
    lon: lons[stopIndex],
    stopId: ids[stationIndex],
  };
}

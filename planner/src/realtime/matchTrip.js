import { NONE } from '../gtfs/constants.js';
import { findStopIndex, getCallCount, getCallIndex, getStationIndex } from '../gtfs/feedAccess.js';
import { MILLISECONDS_PER_DAY, parseEpochDay, parseTime } from '../gtfs/fields.js';
import { getDayIndexAt, getDayOrigin, isTripRunning } from '../gtfs/serviceDays.js';
import { findStringIndex, getString } from '../snapshot/stringTable.js';

/** The runs of a frequency-based trip share one id, and `startTime` tells them apart. */
function findTripIndex({ trips, stopLists }, { tripId, startTime }) {
  const firstIndex = findStringIndex(trips.ids, tripId);
  if (firstIndex === NONE || startTime === '') return firstIndex;
  const startSeconds = parseTime(startTime);
  const endIndex = stopLists.tripStarts[trips.stopListIndices[firstIndex] + 1];
  for (
    let index = firstIndex;
    index < endIndex && trips.startTimes[index] <= startSeconds;
    index++
  ) {
    if (trips.startTimes[index] === startSeconds && getString(trips.ids, index) === tripId) {
      return index;
    }
  }
  return firstIndex;
}

/** Returns the day index of a `YYYYMMDD` date, or NaN. */
function parseDayIndex(feed, startDate) {
  return parseEpochDay(startDate) - Date.parse(feed.firstDate) / MILLISECONDS_PER_DAY;
}

function findNearestDay(feed, tripIndex, epochSeconds) {
  const today = getDayIndexAt(feed, epochSeconds);
  const getDistance = (day) =>
    Math.abs(getDayOrigin(feed, day) + feed.trips.startTimes[tripIndex] - epochSeconds);
  const days = [today - 2, today - 1, today, today + 1];
  return days.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * Returns `{ tripIndex, dayIndex }` for a TripDescriptor, or null if no such trip runs.
 * Without a start date, it is the run that starts nearest to `epochSeconds`.
 */
export function matchTrip(feed, descriptor, epochSeconds) {
  const tripIndex = findTripIndex(feed, descriptor);
  if (tripIndex === NONE) return null;
  const dayIndex = descriptor.startDate
    ? parseDayIndex(feed, descriptor.startDate)
    : findNearestDay(feed, tripIndex, epochSeconds);
  const isRunning = !Number.isNaN(dayIndex) && isTripRunning(feed, tripIndex, dayIndex);
  return isRunning ? { tripIndex, dayIndex } : null;
}

/**
 * Returns the position of a call, or NONE. `sequence` decides if it is not null, since only it
 * identifies a visit on a loop. `stopId` matches the first visit from `minPosition` on.
 */
export function matchCall(feed, tripIndex, { sequence, stopId }, minPosition = 0) {
  const start = getCallIndex(feed, tripIndex, 0);
  const callCount = getCallCount(feed, tripIndex);
  if (sequence !== null) {
    const { sequences } = feed.calls;
    // Updates usually come for consecutive calls.
    if (minPosition < callCount && sequences[start + minPosition] === sequence) return minPosition;
    return sequences.subarray(start, start + callCount).indexOf(sequence);
  }
  const stopIndex = findStopIndex(feed, stopId);
  if (stopIndex === NONE) return NONE;
  const station = getStationIndex(feed, stopIndex);
  for (let position = minPosition; position < callCount; position++) {
    if (getStationIndex(feed, feed.calls.stopIndices[start + position]) === station)
      return position;
  }
  return NONE;
}

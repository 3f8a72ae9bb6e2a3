import { NONE, SECONDS_PER_DAY } from '../gtfs/constants.js';
import {
  getArrivalTime,
  getCallCount,
  getDepartureTime,
  getStopIndex,
} from '../gtfs/feedAccess.js';
import { getDayOrigin } from '../gtfs/serviceDays.js';
import { hasField, readEpochSeconds, STOP_RELATIONSHIP } from './feedMessage.js';
import { matchCall } from './matchTrip.js';
import { applyPlatformUpdate } from './platformChanges.js';

// A larger value means a wrong date or unit in the feed.
const MAX_DELAY_SECONDS = SECONDS_PER_DAY / 2;

export function isPlausibleDelay(delaySeconds) {
  return Math.abs(delaySeconds) <= MAX_DELAY_SECONDS;
}

/** Returns a live trip with no calls. Its times are seconds after the origin of its day. */
export function createLiveTrip({ tripIndex, dayIndex }, updatedAt) {
  return {
    tripIndex,
    dayIndex,
    updatedAt,
    cancelled: false,
    accessible: null,
    vehicle: null,
    arrivals: [],
    departures: [],
    skipped: [],
    stopIndices: [],
    callTexts: {},
  };
}

/** Returns a live trip that equals the timetable. */
export function createOnTimeTrip(feed, match, updatedAt) {
  const { tripIndex } = match;
  const liveTrip = createLiveTrip(match, updatedAt);
  const callCount = getCallCount(feed, tripIndex);
  for (let position = 0; position < callCount; position++) {
    liveTrip.arrivals.push(getArrivalTime(feed, tripIndex, position));
    liveTrip.departures.push(getDepartureTime(feed, tripIndex, position));
    liveTrip.stopIndices.push(getStopIndex(feed, tripIndex, position));
    liveTrip.skipped.push(0);
  }
  return liveTrip;
}

export function delayTrip({ arrivals, departures }, delaySeconds) {
  for (let position = 0; position < arrivals.length; position++) {
    arrivals[position] += delaySeconds;
    departures[position] += delaySeconds;
  }
}

/** Where times conflict, the later stop wins: its prediction is explicit, or more recent. */
export function removeTimeReversals({ arrivals, departures }) {
  let nextTime = Infinity;
  for (let position = arrivals.length - 1; position >= 0; position--) {
    departures[position] = Math.min(departures[position], nextTime);
    arrivals[position] = Math.min(arrivals[position], departures[position]);
    nextTime = arrivals[position];
  }
}

/** Returns the delay of a StopTimeEvent, or null. An absolute time overrides a stated delay. */
function readDelay(event, plannedEpochSeconds) {
  const time = readEpochSeconds(event, 'time');
  if (time === null && !hasField(event, 'delay')) return null;
  const delay = time === null ? event.delay : time - plannedEpochSeconds;
  return isPlausibleDelay(delay) ? delay : null;
}

function indexUpdatesByPosition(feed, tripIndex, stopTimeUpdates) {
  const updates = new Array(getCallCount(feed, tripIndex)).fill(null);
  let minPosition = 0;
  for (const update of stopTimeUpdates) {
    const sequence = hasField(update, 'stopSequence') ? update.stopSequence : null;
    const position = matchCall(feed, tripIndex, { sequence, stopId: update.stopId }, minPosition);
    if (position === NONE) continue;
    updates[position] = update;
    minPosition = position + 1;
  }
  return updates;
}

/** Applies a TripUpdate to an on-time `liveTrip`. A delay holds until a later stop states another. */
export function applyStopTimeUpdates(feed, liveTrip, tripUpdate) {
  const { arrivals, departures } = liveTrip;
  const origin = getDayOrigin(feed, liveTrip.dayIndex);
  const updates = indexUpdatesByPosition(feed, liveTrip.tripIndex, tripUpdate.stopTimeUpdate);
  let delay = isPlausibleDelay(tripUpdate.delay) ? tripUpdate.delay : 0;

  updates.forEach((update, position) => {
    let arrivalDelay = null;
    if (update?.scheduleRelationship === STOP_RELATIONSHIP.skipped) {
      liveTrip.skipped[position] = 1;
    } else if (update?.scheduleRelationship === STOP_RELATIONSHIP.noData) {
      delay = 0;
    } else if (update) {
      arrivalDelay = readDelay(update.arrival, origin + arrivals[position]);
      const departureDelay = readDelay(update.departure, origin + departures[position]);
      // A vehicle that arrives late can recover time by a shorter dwell.
      if (departureDelay !== null) arrivalDelay ??= Math.max(delay, departureDelay);
      delay = departureDelay ?? arrivalDelay ?? delay;
    }
    arrivals[position] += arrivalDelay ?? delay;
    departures[position] += delay;
    if (arrivalDelay === null && position > 0) {
      // NO_DATA returns to the timetable, but never to before the previous departure.
      arrivals[position] = Math.max(arrivals[position], departures[position - 1]);
      departures[position] = Math.max(departures[position], arrivals[position]);
    }
    if (update) applyPlatformUpdate(feed, liveTrip, position, update);
  });
  removeTimeReversals(liveTrip);
}

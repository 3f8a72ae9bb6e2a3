import { NONE, SECONDS_PER_DAY } from '../gtfs/constants.js';
import { findStopIndex } from '../gtfs/feedAccess.js';
import { getDayIndexAt, getDayOrigin } from '../gtfs/serviceDays.js';
import { readEpochSeconds, STOP_RELATIONSHIP } from './feedMessage.js';
import { applyPlatformUpdate } from './platformChanges.js';
import { createLiveTrip, isPlausibleDelay, removeTimeReversals } from './scheduledTrips.js';

const MAX_TIME_OFFSET_SECONDS = 7 * SECONDS_PER_DAY;

function readEvent(event, updatedAt) {
  const time = readEpochSeconds(event, 'time');
  if (time === null || Math.abs(time - updatedAt) > MAX_TIME_OFFSET_SECONDS) return null;
  return { time, plannedTime: isPlausibleDelay(event.delay) ? time - event.delay : time };
}

function readCalls(feed, tripUpdate, updatedAt) {
  return tripUpdate.stopTimeUpdate.flatMap((update) => {
    const stopIndex = findStopIndex(feed, update.stopId);
    const arrival = readEvent(update.arrival, updatedAt);
    const departure = readEvent(update.departure, updatedAt) ?? arrival;
    if (stopIndex === NONE || departure === null) return [];
    return { update, stopIndex, arrival: arrival ?? departure, departure };
  });
}

/** Returns the live trip of an ADDED TripUpdate, or null if it lacks a known route or two calls. */
export function createAddedTrip(feed, tripUpdate, updatedAt) {
  const { tripId, routeId } = tripUpdate.trip;
  const routeIndex = feed.routes.findIndex((route) => route.id === routeId);
  const calls = readCalls(feed, tripUpdate, updatedAt);
  if (routeIndex === NONE || calls.length < 2) return null;

  const dayIndex = getDayIndexAt(feed, calls[0].arrival.plannedTime);
  const origin = getDayOrigin(feed, dayIndex);
  const liveTrip = {
    ...createLiveTrip({ tripIndex: NONE, dayIndex }, updatedAt),
    tripId,
    routeIndex,
    plannedArrivals: calls.map(({ arrival }) => arrival.plannedTime - origin),
    plannedDepartures: calls.map(({ departure }) => departure.plannedTime - origin),
    arrivals: calls.map(({ arrival }) => arrival.time - origin),
    departures: calls.map(({ departure }) => departure.time - origin),
    stopIndices: calls.map(({ stopIndex }) => stopIndex),
    skipped: calls.map(({ update }) =>
      update.scheduleRelationship === STOP_RELATIONSHIP.skipped ? 1 : 0,
    ),
  };
  calls.forEach(({ update }, position) => applyPlatformUpdate(feed, liveTrip, position, update));
  removeTimeReversals(liveTrip);
  return liveTrip;
}

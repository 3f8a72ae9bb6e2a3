import { findLowerBound } from '../collections/binarySearch.js';
import { NONE } from '../gtfs/constants.js';
import { isTripRunning } from '../gtfs/serviceDays.js';
import { createAddedTrip } from './addedTrips.js';
import {
  decodeTripUpdate,
  hasField,
  readEpochSeconds,
  readVehicleAccess,
  TRIP_RELATIONSHIP,
} from './feedMessage.js';
import { getLiveTripKey } from './liveLookup.js';
import { matchCall, matchTrip } from './matchTrip.js';
import {
  applyStopTimeUpdates,
  createOnTimeTrip,
  delayTrip,
  isPlausibleDelay,
} from './scheduledTrips.js';

const ADDED_RELATIONSHIPS = [TRIP_RELATIONSHIP.added, TRIP_RELATIONSHIP.new];
const CANCELLED_RELATIONSHIPS = [TRIP_RELATIONSHIP.cancelled, TRIP_RELATIONSHIP.deleted];
// A position much older than its trip's times would make guidance wait for a frozen vehicle.
const MAX_POSITION_LAG_SECONDS = 180;

/** Yields `{ body, updatedAt }` for each entity that has `field`. `body` is `decodeBody`'s result. */
function* iterateEntities(messages, field, decodeBody = (body) => body) {
  for (const { message, receivedAt } of messages) {
    const messageTime = readEpochSeconds(message.header, 'timestamp') ?? receivedAt;
    for (const entity of message.entity) {
      if (entity.isDeleted || !hasField(entity, field)) continue;
      const body = decodeBody(entity[field]);
      const reportedAt = readEpochSeconds(body, 'timestamp') ?? messageTime;
      yield { body, updatedAt: Math.min(reportedAt, receivedAt) };
    }
  }
}

/** Oldest first, so that newer information overwrites older. */
function sortByUpdateTime(items) {
  return [...items].sort((first, second) => first.updatedAt - second.updatedAt);
}

function readTripUpdate(feed, tripUpdate, updatedAt) {
  const { scheduleRelationship } = tripUpdate.trip;
  // A duplicate names the trip that it copies, which must not take its delays.
  if (scheduleRelationship === TRIP_RELATIONSHIP.duplicated) return null;
  if (ADDED_RELATIONSHIPS.includes(scheduleRelationship)) {
    return createAddedTrip(feed, tripUpdate, updatedAt);
  }
  const match = matchTrip(feed, tripUpdate.trip, updatedAt);
  if (match === null) return null;
  const liveTrip = createOnTimeTrip(feed, match, updatedAt);
  liveTrip.cancelled = CANCELLED_RELATIONSHIPS.includes(scheduleRelationship);
  if (!liveTrip.cancelled) applyStopTimeUpdates(feed, liveTrip, tripUpdate);
  return liveTrip;
}

function readCoordinates(position) {
  const isValid = position?.latitude && Math.abs(position.latitude) <= 90;
  if (!isValid || !(Math.abs(position.longitude) <= 180)) return null;
  const roundDegrees = (degrees) => Math.round(degrees * 1e5) / 1e5;
  return { lat: roundDegrees(position.latitude), lon: roundDegrees(position.longitude) };
}

function applyVehiclePosition(feed, tripsByKey, { body, updatedAt }) {
  const match = matchTrip(feed, body.trip, updatedAt);
  if (match === null) return;
  // Whether the vehicle approaches this call or stands at it, it has left the one before.
  const sequence = hasField(body, 'currentStopSequence') ? body.currentStopSequence : null;
  const nextPosition = matchCall(feed, match.tripIndex, { sequence, stopId: body.stopId });

  const key = getLiveTripKey(match);
  if (!tripsByKey.has(key)) {
    tripsByKey.set(key, createOnTimeTrip(feed, match, updatedAt));
    const delay = body.dutch?.delay;
    if (isPlausibleDelay(delay)) delayTrip(tripsByKey.get(key), delay);
  }
  const liveTrip = tripsByKey.get(key);
  liveTrip.accessible ??= readVehicleAccess(body.vehicle);
  if (liveTrip.updatedAt - updatedAt > MAX_POSITION_LAG_SECONDS) return;
  liveTrip.vehicle = {
    coordinates: readCoordinates(body.position),
    departedPosition: nextPosition === NONE ? null : nextPosition - 1,
  };
}

/** Delays the trips that a late vehicle continues as, unless the feed reports on them itself. */
function delayContinuations(feed, tripsByKey) {
  const { count, fromTrips, toTrips } = feed.continuations;
  // The iterator also visits trips added in the loop, so a delay carries along a whole block.
  for (const { tripIndex, dayIndex, arrivals, updatedAt } of tripsByKey.values()) {
    const start = findLowerBound(0, count, (index) => fromTrips[index] < tripIndex);
    for (let index = start; fromTrips[index] === tripIndex; index++) {
      const next = { tripIndex: toTrips[index], dayIndex };
      const delay = arrivals.at(-1) - feed.trips.startTimes[next.tripIndex];
      const isUnreported = !tripsByKey.has(getLiveTripKey(next));
      if (delay <= 0 || !isUnreported || !isTripRunning(feed, next.tripIndex, dayIndex)) continue;
      const liveTrip = createOnTimeTrip(feed, next, updatedAt);
      delayTrip(liveTrip, delay);
      tripsByKey.set(getLiveTripKey(next), liveTrip);
    }
  }
}

/** Merges the trip updates and vehicle positions of `messages`: `[{ message, receivedAt }]`. */
export function readLiveTrips(feed, messages) {
  const updatedTrips = [];
  let unmatchedCount = 0;
  for (const { body, updatedAt } of iterateEntities(messages, 'tripUpdate', decodeTripUpdate)) {
    const liveTrip = body?.trip ? readTripUpdate(feed, body, updatedAt) : null;
    if (liveTrip === null) {
      unmatchedCount += 1;
      continue;
    }
    liveTrip.accessible = readVehicleAccess(body.vehicle);
    updatedTrips.push(liveTrip);
  }
  const tripsByKey = new Map(
    sortByUpdateTime(updatedTrips).map((trip) => [getLiveTripKey(trip), trip]),
  );
  for (const entity of sortByUpdateTime(iterateEntities(messages, 'vehicle'))) {
    if (entity.body.trip) applyVehiclePosition(feed, tripsByKey, entity);
  }
  delayContinuations(feed, tripsByKey);
  return { liveTrips: [...tripsByKey.values()], unmatchedCount };
}

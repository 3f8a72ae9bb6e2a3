import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { getStopPlace } from '../gtfs/feedAccess.js';
import { getDayOrigin, getServiceDate } from '../gtfs/serviceDays.js';
import { getAlightingCall, getBoardingCall } from './runs.js';

// A reference names a journey without any index or trip id, so that it outlives a timetable swap.
// It is stored by position, not by key, because it travels in URLs.
const PLACE_FIELDS = ['label', 'lat', 'lon', 'stopId'];
const WALK_FIELDS = ['distanceMeters', 'seconds'];
const RIDE_FIELDS = [
  'serviceDate',
  'agencyId',
  'line',
  'fromStop',
  'toStop',
  'departure',
  'arrival',
  'staySeated',
];

function packRecord(record, fields) {
  return record && fields.map((field) => record[field]);
}

function unpackRecord(values, fields) {
  return values && Object.fromEntries(fields.map((field, index) => [field, values[index]]));
}

/** Returns `[stopId, lat, lon]`. The position identifies the stop if a new feed renumbers it. */
function createStopReference(feed, call) {
  const { stopId, lat, lon } = getStopPlace(feed, call.plannedStopIndex);
  return [stopId, Number(lat.toFixed(4)), Number(lon.toFixed(4))];
}

/** `departure` and `arrival` are planned times, in seconds after the service day's origin. */
export function createRideReference(feed, ride) {
  const { dayIndex, routeIndex } = ride.run;
  const route = feed.routes[routeIndex];
  const boarding = getBoardingCall(ride);
  const alighting = getAlightingCall(ride);
  const origin = getDayOrigin(feed, dayIndex);
  return {
    serviceDate: getServiceDate(feed, dayIndex),
    agencyId: feed.agencies[route.agencyIndex].id,
    line: route.name,
    fromStop: createStopReference(feed, boarding),
    toStop: createStopReference(feed, alighting),
    departure: boarding.plannedDeparture - origin,
    arrival: alighting.plannedArrival - origin,
    staySeated: ride.staySeated,
  };
}

export function encodeJourneyReference(reference) {
  const values = [
    [reference.from, reference.to].map((place) => packRecord(place, PLACE_FIELDS)),
    [reference.firstWalk, reference.lastWalk].map((walk) => packRecord(walk, WALK_FIELDS)),
    reference.rides.map((ride) => packRecord(ride, RIDE_FIELDS)),
    reference.wheelchair,
    reference.minChangeMinutes,
    reference.walkDeparture,
  ];
  return deflateRawSync(JSON.stringify(values)).toString('base64url');
}

/** `text` must come from `encodeJourneyReference`; the server checks that by its signature. */
export function decodeJourneyReference(text) {
  const [places, walks, rides, wheelchair, minChangeMinutes, walkDeparture] = JSON.parse(
    inflateRawSync(Buffer.from(text, 'base64url')),
  );
  const [from, to] = places.map((place) => unpackRecord(place, PLACE_FIELDS));
  const [firstWalk, lastWalk] = walks.map((walk) => unpackRecord(walk, WALK_FIELDS));
  return {
    from,
    to,
    firstWalk,
    lastWalk,
    rides: rides.map((ride) => unpackRecord(ride, RIDE_FIELDS)),
    wheelchair,
    minChangeMinutes,
    walkDeparture,
  };
}

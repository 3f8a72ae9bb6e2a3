import { encodeShape } from '@perron/rules/geometry';
import { getRouteOperator } from '../fares/pricing.js';
import { MICRODEGREES } from '../gtfs/constants.js';
import { getStopPlace } from '../gtfs/feedAccess.js';
import { getServiceDate } from '../gtfs/serviceDays.js';
import { formatInstant } from './instants.js';
import { listNotices } from './notices.js';
import { isCallAccessible } from './rideAccess.js';
import { getAlightingCall, getBoardingCall } from './runs.js';

/** Returns the path through `calls`: along their shape if they have one, else stop to stop. */
export function getPathPoints(feed, calls) {
  const places = calls.map((call) => getStopPlace(feed, call.stopIndex));
  const { lats, lons } = feed.shapes;
  const shapePoints = [];
  for (let index = calls[0].shapePointIndex; index < calls.at(-1).shapePointIndex; index++) {
    shapePoints.push({ lat: lats[index] / MICRODEGREES, lon: lons[index] / MICRODEGREES });
  }
  return shapePoints.length > 0 ? [places[0], ...shapePoints, places.at(-1)] : places;
}

function describeIntermediateStop(feed, call) {
  return {
    ...getStopPlace(feed, call.stopIndex),
    arriveAt: formatInstant(call.arrival),
    departAt: formatInstant(call.departure),
    plannedDepartAt: formatInstant(call.plannedDeparture),
    skipped: call.skipped,
  };
}

/** Returns the first stop at which the traveller can get off if theirs is skipped, or null. */
function describeOnwardStop(feed, ride) {
  if (!getAlightingCall(ride).skipped) return null;
  const onwardCall = ride.run.calls.slice(ride.toPosition + 1).find((call) => !call.skipped);
  return onwardCall ? describeIntermediateStop(feed, onwardCall) : null;
}

function describeLiveState({ run: { liveTrip }, fromPosition, toPosition }) {
  if (liveTrip === null) return null;
  const departedPosition = liveTrip.vehicle?.departedPosition ?? null;
  return {
    updatedAt: formatInstant(liveTrip.updatedAt),
    position: liveTrip.vehicle?.coordinates ?? null,
    departedStopIndex:
      departedPosition === null
        ? null
        : Math.max(-1, Math.min(departedPosition, toPosition) - fromPosition),
  };
}

/** `details` is `{ ride, doors, change, fare, wheelchair, now }`. */
export function createRideLeg(network, details) {
  const { timetable, fareTable } = network;
  const { feed } = timetable;
  const { ride, doors, change, fare } = details;
  const { run } = ride;
  const calls = run.calls.slice(ride.fromPosition, ride.toPosition + 1);
  const boarding = getBoardingCall(ride);
  const alighting = getAlightingCall(ride);
  const operator = getRouteOperator(feed, fareTable, run.routeIndex);
  const isDoorAccessible = (call) => call === null || isCallAccessible(timetable, call);
  return {
    mode: feed.routes[run.routeIndex].mode,
    operatorId: operator.id,
    operatorName: operator.name,
    line: feed.routes[run.routeIndex].name,
    direction: boarding.direction,
    fromStop: getStopPlace(feed, boarding.stopIndex),
    toStop: getStopPlace(feed, alighting.stopIndex),
    platform: boarding.platform,
    plannedPlatform: boarding.plannedPlatform,
    arrivalPlatform: alighting.platform,
    plannedArrivalPlatform: alighting.plannedPlatform,
    departAt: formatInstant(boarding.departure),
    arriveAt: formatInstant(alighting.arrival),
    plannedDepartAt: formatInstant(boarding.plannedDeparture),
    plannedArriveAt: formatInstant(alighting.plannedArrival),
    stopCount: calls.length - 1,
    stops: calls.slice(1, -1).map((call) => describeIntermediateStop(feed, call)),
    onwardStop: describeOnwardStop(feed, ride),
    distanceMeters: alighting.meters - boarding.meters,
    shape: encodeShape(getPathPoints(feed, calls)),
    accessible: run.accessible && Object.values(doors).every(isDoorAccessible),
    fareCents: fare.fareCents,
    co2Grams: fare.co2Grams,
    cancelled: run.cancelled,
    staySeated: ride.staySeated,
    spareMinutes: change?.spareMinutes ?? null,
    notices: listNotices(network, details),
    tripId: run.tripId,
    serviceDate: getServiceDate(feed, run.dayIndex),
    live: describeLiveState(ride),
  };
}

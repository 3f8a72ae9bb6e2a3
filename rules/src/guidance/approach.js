import { decodeShape, encodeShape } from '../geometry.js';
import { getRides } from '../journeys.js';
import { getSpareMinutes, startsOnTrip, toPlace } from './alternatives.js';
import { findNearestIndex } from './vehiclePosition.js';

/**
 * An approach is the rest of the current ride, up to the stop where an alternative starts. It
 * refers to a leg of one of `journeys`, whose live state can still be fetched. Returns
 * `{ journey, rideIndex, stopIndex }`, or null if the traveller is not on board.
 */
export function createApproach(journeys, { phase, rides, nextStop }) {
  if (phase !== 'riding' || nextStop.skipped) return null;
  const earlierStops = rides[0].stops.slice(0, rides[0].stops.indexOf(nextStop));
  const { leg } = earlierStops[earlierStops.length - 1];
  const isSameLeg = ({ tripId, plannedDepartAt }) =>
    tripId === leg.tripId && plannedDepartAt === leg.plannedDepartAt;
  const journey = journeys.find((candidate) => candidate.legs.some(isSameLeg));
  return {
    journey,
    rideIndex: getRides(journey).findIndex(isSameLeg),
    // An index in `leg.stops`, followed by the alighting stop and the onward stop.
    stopIndex: earlierStops.filter((stop) => stop.leg === leg).length - 1,
  };
}

function truncateLeg(leg, stopIndex) {
  const stop = leg.stops[stopIndex];
  const points = decodeShape(leg.shape);
  const delayMs = Date.parse(stop.departAt) - Date.parse(stop.plannedDepartAt);
  return {
    ...leg,
    toStop: toPlace(stop),
    stops: leg.stops.slice(0, stopIndex),
    arriveAt: stop.arriveAt,
    plannedArriveAt: new Date(Date.parse(stop.arriveAt) - delayMs).toISOString(),
    arrivalPlatform: null,
    onwardStop: null,
    shape: encodeShape([...points.slice(0, findNearestIndex(points, stop)), stop]),
    notices: stop.skipped ? [{ type: 'alighting_skipped' }] : [],
  };
}

function extendLegToOnwardStop(leg) {
  const { toStop, arriveAt, plannedArriveAt, onwardStop } = leg;
  const skippedStop = {
    ...toStop,
    arriveAt,
    departAt: arriveAt,
    plannedDepartAt: plannedArriveAt,
    skipped: true,
  };
  const shape = encodeShape([...decodeShape(leg.shape), onwardStop]);
  return truncateLeg(
    { ...leg, shape, stops: [...leg.stops, skippedStop, onwardStop] },
    leg.stops.length + 1,
  );
}

function getApproachLeg({ journey, rideIndex, stopIndex }) {
  const leg = getRides(journey)[rideIndex];
  const notices = leg.notices.filter(({ type }) => type !== 'inaccessible_platform');
  const boardedLeg = { ...leg, notices, staySeated: false, spareMinutes: null };
  if (stopIndex < leg.stops.length) return truncateLeg(boardedLeg, stopIndex);
  return stopIndex > leg.stops.length && leg.onwardStop
    ? extendLegToOnwardStop(boardedLeg)
    : boardedLeg;
}

/** Where a train divides, the vehicle continues as the trip of the following leg. */
function continuesOnVehicle(journey, approach) {
  const [leg, nextLeg] = getRides(approach.journey).slice(approach.rideIndex);
  return startsOnTrip(journey, leg) || (nextLeg?.staySeated && startsOnTrip(journey, nextLeg));
}

/** Returns `journey` preceded by `approach`, so that guidance covers the current vehicle too. */
export function prependApproach(journey, approach) {
  if (!approach) return journey;
  const approachLeg = getApproachLeg(approach);
  const [firstRide] = getRides(journey);
  const firstRideChanges = continuesOnVehicle(journey, approach)
    ? { staySeated: true }
    : { spareMinutes: getSpareMinutes(journey, approachLeg.arriveAt) };
  const legs = journey.legs.map((leg) =>
    leg === firstRide ? { ...leg, ...firstRideChanges } : leg,
  );
  return {
    ...journey,
    from: approachLeg.fromStop,
    departAt: approachLeg.departAt,
    legs: [approachLeg, ...legs],
  };
}

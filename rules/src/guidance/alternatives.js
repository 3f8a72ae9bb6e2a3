import { encodeShape } from '../geometry.js';
import { getRides } from '../journeys.js';
import { MINUTE_MS } from './vehicleRides.js';

const MAX_ALTERNATIVE_COUNT = 3;
const CHANGE_MINUTES = { standard: 2, wheelchair: 5 };

function toPlace({ label, lat, lon, stopId }) {
  return { label, lat, lon, stopId };
}

function startsOnTrip(alternative, { tripId, serviceDate }) {
  const [firstRide] = getRides(alternative);
  return firstRide?.tripId === tripId && firstRide.serviceDate === serviceDate;
}

function getSpareMinutes(alternative, arriveAt) {
  const changeMinutes = alternative.wheelchair
    ? CHANGE_MINUTES.wheelchair
    : CHANGE_MINUTES.standard;
  const [firstRide] = getRides(alternative);
  if (!firstRide) return 0;
  return (
    Math.floor((Date.parse(firstRide.departAt) - Date.parse(arriveAt)) / MINUTE_MS) - changeMinutes
  );
}

/** Returns the `{ from, time }` of the search for a new journey: the traveller's next stop. */
export function getReplanningOrigin({ phase, rides, nextStop }, now) {
  if (phase === 'riding') {
    // With no known stop ahead, a search from the last stop finds where this vehicle stops next.
    const { penultimateStop } = rides[0];
    return nextStop.skipped
      ? { from: toPlace(penultimateStop), time: penultimateStop.departAt }
      : { from: toPlace(nextStop), time: nextStop.arriveAt };
  }
  const nextMinute = new Date(Math.ceil(now / MINUTE_MS) * MINUTE_MS).toISOString();
  const { walkBefore } = rides[0];
  const isStillWalking = walkBefore && now < Date.parse(walkBefore.arriveAt);
  return { from: toPlace(isStillWalking ? walkBefore.fromStop : nextStop), time: nextMinute };
}

/** Returns those of `journeys` that the traveller can reach, earliest arrival first. */
export function selectAlternatives(journeys, { phase, nextStop }) {
  function isReachable(alternative) {
    if (phase !== 'riding' || startsOnTrip(alternative, nextStop.leg)) return true;
    return !nextStop.skipped && getSpareMinutes(alternative, nextStop.arriveAt) >= 0;
  }
  return journeys
    .filter(isReachable)
    .sort(
      (first, second) =>
        Date.parse(first.arriveAt) - Date.parse(second.arriveAt) ||
        first.transfers - second.transfers,
    )
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Returns the rest of the ride to the stop where an alternative starts, or null if none is left. */
export function getApproachLeg({ phase, leg, rides, lastPassedIndex, nextStop }) {
  if (phase !== 'riding' || nextStop.skipped) return null;
  const lastStop = rides[0].stops[lastPassedIndex];
  return {
    ...leg,
    // Where a train divides, it leaves the next stop as another trip.
    tripId: nextStop.leg.tripId,
    fromStop: toPlace(lastStop),
    toStop: toPlace(nextStop),
    departAt: lastStop.departAt,
    plannedDepartAt: lastStop.plannedDepartAt,
    arriveAt: nextStop.arriveAt,
    plannedArriveAt: nextStop.arriveAt,
    shape: encodeShape([lastStop, nextStop]),
    platform: null,
    arrivalPlatform: null,
    stops: [],
    notices: [],
    staySeated: false,
    spareMinutes: null,
    live: null,
  };
}

/** Returns `journey` preceded by `approachLeg`, so that guidance covers the current vehicle too. */
export function prependApproachLeg(journey, approachLeg) {
  if (!approachLeg) return journey;
  const [firstRide] = getRides(journey);
  const firstRideChanges = startsOnTrip(journey, approachLeg)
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

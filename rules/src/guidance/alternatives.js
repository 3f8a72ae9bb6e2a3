import { getRides, MINUTE_MS } from '../journeys.js';

const MAX_ALTERNATIVE_COUNT = 3;
const CHANGE_MINUTES = { standard: 2, wheelchair: 5 };

export function toPlace({ label, lat, lon, stopId }) {
  return { label, lat, lon, stopId };
}

export function startsOnTrip(alternative, { tripId, serviceDate }) {
  const [firstRide] = getRides(alternative);
  return firstRide?.tripId === tripId && firstRide.serviceDate === serviceDate;
}

export function getSpareMinutes(alternative, arriveAt) {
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
export function getReplanningOrigin({ phase, rides: [ride], nextStop }, now) {
  const nextMinute = Math.ceil(now / MINUTE_MS) * MINUTE_MS;
  if (phase === 'boarding' && nextStop === ride.stops[0]) {
    const isStillWalking = ride.walkBefore && now < Date.parse(ride.walkBefore.arriveAt);
    const place = isStillWalking ? ride.walkBefore.fromStop : nextStop;
    return { from: toPlace(place), time: new Date(nextMinute).toISOString() };
  }
  // A vehicle that skips its terminus ends its trip at the stop before.
  const stop = nextStop.skipped ? ride.penultimateStop : nextStop;
  const time = Math.max(nextMinute, Date.parse(stop.arriveAt));
  return { from: toPlace(stop), time: new Date(time).toISOString() };
}

/** Returns those of `journeys` that the traveller can reach, earliest arrival first. */
export function selectAlternatives(journeys, { phase, nextStop }) {
  function isReachable(alternative) {
    if (phase !== 'riding' || nextStop.skipped) return true;
    return (
      startsOnTrip(alternative, nextStop.leg) ||
      getSpareMinutes(alternative, nextStop.arriveAt) >= 0
    );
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

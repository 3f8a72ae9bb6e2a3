import { getDelayMinutes, isRide, MINUTE_MS } from '../journeys.js';
import { getVehicleRides } from './vehicleRides.js';

function createTarget(place, instant, delayMinutes, now) {
  // Counts clock minutes, so that the time shown minus the countdown is the time on the clock.
  const minutes = Math.floor(Date.parse(instant) / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  return { label: place.label, instant, delayMinutes, remainingMinutes: Math.max(0, minutes) };
}

/** A ride that is cancelled on the way leaves the traveller at the stop after its last position. */
function getWaitingStop({ stops, disruption }) {
  return disruption === 'cancelled' ? stops.find((stop) => !stop.isDepartureReported) : stops[0];
}

function getRideProgress(ride, now) {
  const passedStopCount = ride.stops.map((stop) => stop.isPassed).lastIndexOf(true) + 1;
  const isOnBoard = ride.canBoard && passedStopCount > 0;
  const nextStop = isOnBoard
    ? (ride.stops.slice(passedStopCount).find((stop) => !stop.skipped) ?? ride.alightingStop)
    : getWaitingStop(ride);
  const lastPassedIndex = isOnBoard ? Math.min(passedStopCount, ride.stops.length - 1) - 1 : -1;
  const delayMinutes = getDelayMinutes(nextStop.plannedDepartAt, nextStop.departAt);
  return {
    phase: isOnBoard ? 'riding' : 'boarding',
    leg: ride.stops[Math.max(0, lastPassedIndex)].leg,
    lastPassedIndex,
    nextStop,
    target: createTarget(nextStop, nextStop.arriveAt, delayMinutes, now),
  };
}

function getFinalProgress(journey, now) {
  const leg = journey.legs[journey.legs.length - 1];
  const isWalking = !isRide(leg) && now < Date.parse(journey.arriveAt);
  return {
    phase: isWalking ? 'walking' : 'arrived',
    leg,
    target: createTarget(journey.to, journey.arriveAt, 0, now),
  };
}

/**
 * Returns where the traveller is in `journey` at `now` (ms).
 * - `phase`: boarding (before a ride), riding, walking (after the last ride) or arrived
 * - `leg`, and `target`: the next place, with its time, delay and countdown
 * - `rides`: the current ride and those after it. Progress never moves past a disrupted ride.
 * - `disruption`: the journey status of the first disrupted ride, or null
 * - while boarding or riding, `nextStop` and `lastPassedIndex` in the current ride's stops
 */
export function getProgress(journey, now) {
  const allRides = getVehicleRides(journey, now);
  const currentIndex = allRides.findIndex(
    (ride) => ride.disruption || !ride.alightingStop.isPassed,
  );
  if (currentIndex === -1)
    return { ...getFinalProgress(journey, now), rides: [], disruption: null };

  const rides = allRides.slice(currentIndex);
  const disruption = rides.find((ride) => ride.disruption)?.disruption ?? null;
  return { ...getRideProgress(rides[0], now), rides, disruption };
}

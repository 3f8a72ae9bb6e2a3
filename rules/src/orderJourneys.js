import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getRides } from './journeys.js';

function summarizeLeg(leg) {
  return {
    mode: leg.mode,
    line: leg.line,
    direction: leg.direction,
    operatorId: leg.operatorId,
    operatorName: leg.operatorName,
    platform: leg.platform,
    staySeated: leg.staySeated,
    departAt: leg.departAt,
    arriveAt: leg.arriveAt,
  };
}

/** Returns the copy of `journey` that an order keeps: from first boarding to last alighting. */
export function summarizeJourney(journey) {
  const rides = getRides(journey);
  const firstRide = rides[0];
  const lastRide = rides[rides.length - 1];
  const { legs } = journey;
  return {
    from: firstRide.fromStop,
    to: lastRide.toStop,
    departAt: firstRide.departAt,
    arriveAt: lastRide.arriveAt,
    durationMin: differenceInMinutes(lastRide.arriveAt, firstRide.departAt),
    legs: legs.slice(legs.indexOf(firstRide), legs.indexOf(lastRide) + 1).map(summarizeLeg),
  };
}

/** Returns the distinct operators of `journey`, in order of travel. */
export function getOperators(journey) {
  const rides = getRides(journey);
  return {
    operatorIds: [...new Set(rides.map((ride) => ride.operatorId))],
    operatorNames: [...new Set(rides.map((ride) => ride.operatorName))],
  };
}

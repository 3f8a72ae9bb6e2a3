import { encodeShape } from '@perron/rules/geometry';
import { formatInstant } from './instants.js';

/** `walk` is `{ from, to, departure, plannedDeparture, seconds, distanceMeters }`. */
export function createWalkLeg({ walkRouter }, walk, wheelchair) {
  const { from, to, departure, plannedDeparture, seconds } = walk;
  const path = walkRouter.findWalk(from, to, { wheelchair });
  return {
    mode: 'walk',
    operatorId: null,
    operatorName: null,
    line: null,
    direction: null,
    fromStop: from,
    toStop: to,
    platform: null,
    plannedPlatform: null,
    arrivalPlatform: null,
    plannedArrivalPlatform: null,
    departAt: formatInstant(departure),
    arriveAt: formatInstant(departure + seconds),
    plannedDepartAt: formatInstant(plannedDeparture),
    plannedArriveAt: formatInstant(plannedDeparture + seconds),
    stopCount: 0,
    stops: [],
    onwardStop: null,
    distanceMeters: walk.distanceMeters,
    shape: encodeShape(path.points),
    estimated: path.estimated,
    accessible: !path.hasStairs,
    fareCents: 0,
    co2Grams: 0,
    cancelled: false,
    staySeated: false,
    spareMinutes: null,
    notices: [],
    tripId: null,
    serviceDate: null,
    live: null,
  };
}

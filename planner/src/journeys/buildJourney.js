import { getDistanceMeters } from '@perron/rules/geometry';
import { getCarCo2Grams, priceRides } from '../fares/pricing.js';
import { describeChange, getFirstWalk, getLastWalk } from './journeyWalks.js';
import { getDoorCalls } from './rideAccess.js';
import { createRideLeg } from './rideLeg.js';
import { summarizeRide } from './runs.js';
import { createWalkLeg } from './walkLeg.js';

// The assumed ratio of a drive to the straight line, so that all results compare with one car trip.
const ROAD_DETOUR_FACTOR = 1.25;
const SKIP_NOTICE_TYPES = ['boarding_skipped', 'alighting_skipped'];

function createLegs(network, plan, { changes, fares, now }) {
  const { feed } = network.timetable;
  const { from, to, rides, wheelchair, walkDeparture } = plan;
  const createWalk = (walk) => createWalkLeg(network, walk, wheelchair);
  if (rides.length === 0) {
    const times = { departure: walkDeparture, plannedDeparture: walkDeparture };
    return [createWalk({ ...plan.firstWalk, from, to, ...times })];
  }

  const legs = plan.firstWalk ? [createWalk(getFirstWalk(feed, plan))] : [];
  rides.forEach((ride, index) => {
    const change = changes[index];
    const doors = getDoorCalls(ride, rides[index + 1]);
    if (change?.walk) legs.push(createWalk(change.walk));
    legs.push(createRideLeg(network, { ride, doors, change, fare: fares[index], wheelchair, now }));
  });
  if (plan.lastWalk) legs.push(createWalk(getLastWalk(feed, plan)));
  return legs;
}

function getStatus(legs, changes, wheelchair) {
  const notices = legs.flatMap((leg) => leg.notices);
  if (legs.some((leg) => leg.cancelled)) return 'cancelled';
  if (notices.some((notice) => SKIP_NOTICE_TYPES.includes(notice.type))) return 'stop_skipped';
  if (wheelchair && legs.some((leg) => !leg.accessible)) return 'inaccessible';
  const isMissed = (change) => change !== null && (!change.isPossible || change.spareMinutes < 0);
  return changes.some(isMissed) ? 'missed_connection' : 'ok';
}

/**
 * Returns a Journey without its id. Searching and reopening both end here, so they cannot disagree.
 * `plan` is a journey reference whose `rides` are resolved, and `now` is in epoch seconds.
 */
export function buildJourney(network, plan, now) {
  const { timetable, fareTable } = network;
  const { from, to, rides, wheelchair } = plan;
  const price = priceRides(timetable.feed, fareTable, rides.map(summarizeRide));
  const changes = rides.map((ride, index) =>
    index === 0 || ride.staySeated ? null : describeChange(network, rides[index - 1], ride, plan),
  );
  const legs = createLegs(network, plan, { changes, fares: price.rides, now });
  const { departAt, plannedDepartAt } = legs[0];
  const { arriveAt, plannedArriveAt } = legs.at(-1);
  return {
    from,
    to,
    departAt,
    arriveAt,
    plannedDepartAt,
    plannedArriveAt,
    durationMin: Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / 60_000),
    transfers: changes.filter(Boolean).length,
    co2Grams: price.co2Grams,
    carCo2Grams: getCarCo2Grams(fareTable, getDistanceMeters(from, to) * ROAD_DETOUR_FACTOR),
    priceCents: price.priceCents,
    accessible: legs.every((leg) => leg.accessible),
    wheelchair,
    status: getStatus(legs, changes, wheelchair),
    legs,
  };
}

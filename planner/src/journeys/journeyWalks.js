import { getStopPlace } from '../gtfs/feedAccess.js';
import { getChange } from '../timetable/changes.js';
import { getWalkDuration } from '../timetable/footpaths.js';
import { getAlightingCall, getBoardingCall, summarizeRide } from './runs.js';

function getWalkStart(feed, ride) {
  const { stopIndex, arrival, plannedArrival } = getAlightingCall(ride);
  return {
    from: getStopPlace(feed, stopIndex),
    departure: arrival,
    plannedDeparture: plannedArrival,
  };
}

/** The first walk ends as the first vehicle leaves. */
export function getFirstWalk(feed, { from, firstWalk, rides }) {
  const boarding = getBoardingCall(rides[0]);
  return {
    ...firstWalk,
    from,
    to: getStopPlace(feed, boarding.stopIndex),
    departure: boarding.departure - firstWalk.seconds,
    plannedDeparture: boarding.plannedDeparture - firstWalk.seconds,
  };
}

export function getLastWalk(feed, { to, lastWalk, rides }) {
  return { ...lastWalk, ...getWalkStart(feed, rides.at(-1)), to };
}

/**
 * Returns `{ walk, spareMinutes, isTimed, isPossible }` for the change between two rides.
 * A new timetable or a platform change can make a change impossible after it was planned.
 */
export function describeChange({ timetable, walkRouter }, fromRide, toRide, plan) {
  const { feed } = timetable;
  const options = {
    wheelchair: plan.wheelchair,
    minChangeMinutes: plan.minChangeMinutes ?? undefined,
  };
  const [before, after] = [fromRide, toRide].map(summarizeRide);
  const change = getChange(timetable, before, after, options);

  const start = getWalkStart(feed, fromRide);
  const to = getStopPlace(feed, after.fromStopIndex);
  const { distanceMeters } = change ?? walkRouter.findWalk(start.from, to, options);
  const seconds = change?.walkSeconds ?? getWalkDuration(distanceMeters, plan.wheelchair);
  const isSamePlatform =
    before.toStopIndex === after.fromStopIndex &&
    getAlightingCall(fromRide).platform === getBoardingCall(toRide).platform;
  return {
    walk: isSamePlatform ? null : { ...start, to, seconds, distanceMeters },
    spareMinutes: Math.floor(
      (after.departure - before.arrival - (change?.seconds ?? seconds)) / 60,
    ),
    isTimed: change?.isTimed ?? false,
    isPossible: change !== null,
  };
}

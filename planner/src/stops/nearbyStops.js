import { getWalkMinutes } from '@perron/rules/walking';
import { WHEELCHAIR } from '../gtfs/constants.js';
import { getStopPlace } from '../gtfs/feedAccess.js';
import { findStopsWithin } from '../timetable/stopSearch.js';
import { listDepartures } from './departures.js';
import { getGroupAccess, getGroupPlace } from './stopGroups.js';

const RADIUS_METERS = 1000;
// A stop across a canal or a railway can be near, and still too far on foot.
const MAX_WALK_METERS = 2000;
const MAX_STOP_COUNT = 40;
const DEPARTURE_COUNT = 3;

/** Returns the walk to the nearest usable platform of each stop group, nearest first. */
function findGroupWalks({ timetable, walkRouter }, point, wheelchair) {
  const { feed, accessibility } = timetable;
  const platforms = findStopsWithin(timetable, point, RADIUS_METERS).filter(
    (stopIndex) => !wheelchair || accessibility.stops[stopIndex] === WHEELCHAIR.yes,
  );
  const places = platforms.map((stopIndex) => getStopPlace(feed, stopIndex));
  const options = { maxMeters: MAX_WALK_METERS, wheelchair };

  const walks = new Map();
  walkRouter.getWalkDistances(point, places, options).forEach((distanceMeters, index) => {
    const stopIndex = feed.stopGroups.leaderIndices[platforms[index]];
    if (distanceMeters >= (walks.get(stopIndex)?.distanceMeters ?? Infinity)) return;
    const { lat, lon } = places[index];
    walks.set(stopIndex, { stopIndex, distanceMeters, nearestPlatform: { lat, lon } });
  });
  return [...walks.values()].sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns the stops within 1 km in a straight line, each with its walk and next departures. */
export function listNearbyStops(network, { lat, lon, wheelchair }, now) {
  const { timetable } = network;
  const walks = findGroupWalks(network, { lat, lon }, wheelchair).slice(0, MAX_STOP_COUNT);
  return walks.map(({ stopIndex, distanceMeters, nearestPlatform }) => ({
    ...getGroupPlace(timetable.feed, stopIndex),
    accessible: getGroupAccess(timetable, stopIndex),
    nearestPlatform,
    distanceMeters,
    walkMinutes: getWalkMinutes(distanceMeters, wheelchair),
    departures: listDepartures(network, stopIndex, { now, count: DEPARTURE_COUNT, wheelchair }),
  }));
}

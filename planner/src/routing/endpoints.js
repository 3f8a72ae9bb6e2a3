// An endpoint is the origin or the destination of a query, with the walks that link it to stops.
import { getDistanceMeters } from '@perron/rules/geometry';
import { WHEELCHAIR } from '../gtfs/constants.js';
import { findStopIndex, getPlatformIndices, getStationIndex } from '../gtfs/feedAccess.js';
import { getModeMask } from '../gtfs/modeMasks.js';
import { getGroupStops } from '../stops/stopGroups.js';
import { resolveChange } from '../timetable/changes.js';
import { getWalkDuration } from '../timetable/footpaths.js';
import { findPlatforms, getStopPoint } from '../timetable/stopSearch.js';
import { MAX_ACCESS_WALK_METERS } from './limits.js';

// Where no stop is within the usual walk, take the nearest one and those slightly further.
const MAX_REMOTE_STOP_METERS = 15_000;
const REMOTE_STOP_MARGIN_METERS = 500;
const MAX_REMOTE_DETOUR_FACTOR = 3;

function listPointWalks({ timetable, walkRouter }, point, { wheelchair, modes }) {
  const modeMask = getModeMask(modes);
  const { feed } = timetable;
  const isIncluded = (stop) => (feed.stops.modeMasks[getStationIndex(feed, stop)] & modeMask) !== 0;

  function listWalksWithin(radiusMeters, maxMeters) {
    const stops = findPlatforms(timetable, point, { maxMeters: radiusMeters, isIncluded });
    const points = stops.map((stop) => getStopPoint(feed, stop));
    return walkRouter
      .getWalkDistances(point, points, { maxMeters, wheelchair })
      .map((meters, index) => ({
        stop: stops[index],
        meters,
        seconds: getWalkDuration(meters, wheelchair),
      }))
      .filter(({ meters }) => meters < Infinity);
  }

  const walks = listWalksWithin(MAX_ACCESS_WALK_METERS, MAX_ACCESS_WALK_METERS);
  if (walks.length > 0) return walks;
  const nearestOptions = { maxCount: 1, maxMeters: MAX_REMOTE_STOP_METERS, isIncluded };
  const [nearest] = findPlatforms(timetable, point, nearestOptions);
  if (nearest === undefined) return [];
  const radius = getDistanceMeters(point, getStopPoint(feed, nearest)) + REMOTE_STOP_MARGIN_METERS;
  return listWalksWithin(radius, radius * MAX_REMOTE_DETOUR_FACTOR);
}

/** A stop with no station also stands for its namesake across the street. */
function listPlatformWalks(feed, stop) {
  const isStandalone = !feed.stops.isStation[stop] && getStationIndex(feed, stop) === stop;
  const platforms = isStandalone
    ? [stop, ...getGroupStops(feed, stop)]
    : getPlatformIndices(feed, stop);
  return platforms.map((platform) => ({ stop: platform, meters: 0, seconds: 0 }));
}

/** Adds the stops that one footpath links to those in `walks`, such as the tram stop outside. */
function addNeighbourWalks(timetable, walks, adjacency, traveller) {
  for (const platform of [...walks.keys()]) {
    for (let edge = adjacency.starts[platform]; edge < adjacency.starts[platform + 1]; edge++) {
      const stop = adjacency.stops[edge];
      const change = resolveChange(timetable, adjacency.footpaths[edge], traveller);
      if (!change) continue;
      const meters = change.distanceMeters;
      // A timed transfer is quick only because the next vehicle waits for the previous one.
      const seconds = change.isTimed
        ? getWalkDuration(meters, traveller.wheelchair)
        : change.walkSeconds;
      if (seconds < (walks.get(stop)?.seconds ?? Infinity))
        walks.set(stop, { stop, meters, seconds });
    }
  }
}

/**
 * Returns `{ point, stop, walks, obstacleStop }`. `stop` is -1 for a place with no known stopId.
 * `walks` maps a platform to `{ meters, seconds }`. `obstacleStop` is the nearest platform when the
 * wheelchair rules out all of them, else null.
 */
export function resolveEndpoint(engine, place, adjacency, traveller) {
  const { feed, accessibility } = engine.timetable;
  const stop = place.stopId == null ? -1 : findStopIndex(feed, place.stopId);
  const point = stop >= 0 ? getStopPoint(feed, stop) : { lat: place.lat, lon: place.lon };
  const candidates =
    stop >= 0 ? listPlatformWalks(feed, stop) : listPointWalks(engine, point, traveller);

  const isUsable = (walk) =>
    !traveller.wheelchair || accessibility.stops[walk.stop] === WHEELCHAIR.yes;
  const walks = new Map(candidates.filter(isUsable).map((walk) => [walk.stop, walk]));
  const obstacleStop = walks.size === 0 && candidates.length > 0 ? candidates[0].stop : null;
  if (stop >= 0) addNeighbourWalks(engine.timetable, walks, adjacency, traveller);
  return { point, stop, walks, obstacleStop };
}

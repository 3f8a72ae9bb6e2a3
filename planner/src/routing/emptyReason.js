import { WHEELCHAIR } from '../gtfs/constants.js';
import { getDayIndexAt } from '../gtfs/serviceDays.js';
import { listRides } from './changePoints.js';
import { createRequest } from './request.js';
import { createSearchSpace } from './searchSpace.js';
import { findFirstPath } from './time/timeProfile.js';

/** Returns the first or last stop of the journey without a wheelchair, if it is inaccessible. */
function findObstacleStop(engine, query) {
  const space = createSearchSpace(engine, createRequest(engine, { ...query, wheelchair: false }));
  const path = findFirstPath(space);
  if (!path) return null;
  const rides = listRides(path);
  const endCalls = [rides[0].boardCall, rides.at(-1).alightCall];
  const isObstacle = (stop) => engine.timetable.accessibility.stops[stop] !== WHEELCHAIR.yes;
  return endCalls.map((call) => space.network.callStops[call]).find(isObstacle) ?? null;
}

/** Explains why the search found nothing for `query`. */
export function findEmptyReason(engine, query) {
  const { feed } = engine.timetable;
  const dayIndex = getDayIndexAt(feed, query.time);
  if (dayIndex < 0 || dayIndex >= feed.dayCount) return { type: 'outside_timetable' };
  if (!query.wheelchair) return { type: 'no_route' };
  return { type: 'no_accessible_route', obstacleStopIndex: findObstacleStop(engine, query) };
}

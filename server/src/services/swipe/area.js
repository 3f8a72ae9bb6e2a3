import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { desc } from 'drizzle-orm';
import { buildSwipeNetwork } from '@perron/planner/swipe/swipeNetwork';
import { findNearestSwipeStops, searchSwipeStops } from '@perron/planner/swipe/swipeStops';
import { SWIPE_RADIUS_METERS } from '@perron/rules/swipe';
import { getWalkMinutes } from '@perron/rules/walking';
import { ApiError } from '../../ApiError.js';
import { swipeAreas } from '../../models/swipeAreas.js';
import { getFareTable } from '../planning/fareTables.js';

const MAX_SEARCH_RESULTS = 8;

// Keyed by timetable, so that a replaced timetable releases the network built from it.
const cachedAreas = new WeakMap();

async function findNewestRow(database, columns) {
  const [row] = await database
    .select(columns)
    .from(swipeAreas)
    .orderBy(desc(swipeAreas.id))
    .limit(1);
  return row;
}

function buildArea({ name, geometry }, { feed }, operator) {
  const isInside = ({ lat, lon }) => booleanPointInPolygon([lon, lat], geometry);
  const network = buildSwipeNetwork(feed, {
    agencyIds: operator.agencyIds,
    modes: operator.tariffs.flatMap((tariff) => tariff.modes),
    isInsideArea: isInside,
  });
  return { name, operator, network, isInside };
}

/**
 * Returns `{ name, operator, network, isInside(point), fareTable }`, or null while the imported
 * area, fare table and timetable give no stop to swipe at.
 */
async function findSwipeArea(context) {
  const { database, planning } = context;
  const timetable = planning.getTimetable();
  const row = await findNewestRow(database, {
    id: swipeAreas.id,
    operatorId: swipeAreas.operatorId,
  });
  if (!timetable || !row) return null;
  const fareTable = await getFareTable(context);
  const operator = fareTable.operators.find(({ id }) => id === row.operatorId);
  if (!operator) return null;

  const cacheKey = JSON.stringify([row.id, operator]);
  if (cachedAreas.get(timetable)?.cacheKey !== cacheKey) {
    const area = buildArea(await findNewestRow(database), timetable, operator);
    cachedAreas.set(timetable, { cacheKey, area });
  }
  const { area } = cachedAreas.get(timetable);
  return area.network.nodesByStopId.size > 0 ? { ...area, fareTable } : null;
}

export async function getSwipeArea(context) {
  const area = await findSwipeArea(context);
  if (!area) throw new ApiError('service_unavailable');
  return area;
}

function describeNearestStop({ geography }, network, position) {
  const [{ stop, distanceMeters }] = findNearestSwipeStops(network, position, 1);
  if (distanceMeters <= SWIPE_RADIUS_METERS) return { stop, distanceMeters, isInRange: true };
  const walk = geography.getWalkRouter().findWalk(position, stop);
  return {
    stop,
    distanceMeters,
    isInRange: false,
    walkMinutes: getWalkMinutes(walk.distanceMeters),
  };
}

/** Returns `{ area, nearest }` for a `position` inside the swipe area, and null outside it. */
export async function locateInSwipeArea(context, position) {
  const area = await findSwipeArea(context);
  if (!area?.isInside(position)) return null;
  return { area, nearest: describeNearestStop(context, area.network, position) };
}

export async function searchAreaStops(context, text) {
  const { network } = await getSwipeArea(context);
  return searchSwipeStops(network, text, MAX_SEARCH_RESULTS);
}

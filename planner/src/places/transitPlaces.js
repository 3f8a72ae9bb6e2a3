import { getDistanceMeters } from '@perron/rules/geometry';
import { createPointIndex } from '../collections/pointIndex.js';

// Two towns with one name, such as Valkenburg, are further apart than the ends of any one town.
export const SAME_TOWN_METERS = 20_000;
export const TOWN_RADIUS_METERS = 8000;
// Below 1, so that a town's main station outranks an equally busy junction.
const MAX_TRAFFIC_IMPORTANCE = 0.85;

/** Dutch stop names have the form "Town, Name". */
function getTownPrefix(label) {
  return /^([^,]+), /.exec(label)?.[1] ?? null;
}

/** A town lies at its busiest stop. `stops` is sorted by importance. */
function listTowns(stops) {
  const townsByName = new Map();
  for (const { town: label, lat, lon, importance } of stops) {
    if (!label) continue;
    const namesakes = townsByName.get(label) ?? [];
    if (namesakes.some((town) => getDistanceMeters(town, { lat, lon }) < SAME_TOWN_METERS))
      continue;
    townsByName.set(label, [...namesakes, { kind: 'town', label, lat, lon, importance }]);
  }
  return [...townsByName.values()].flat();
}

/**
 * Turns `{ stopId, label, lat, lon, modes, departureCount }` into stations, stops and towns.
 * A stop whose name has no town takes the nearest one, also from `mappedTowns`.
 */
export function listTransitPlaces(timetableStops, mappedTowns) {
  const sorted = timetableStops.toSorted(
    (first, second) => second.departureCount - first.departureCount,
  );
  const maxLogCount = Math.log1p(sorted[0]?.departureCount ?? 0) || 1;
  const stops = sorted.map(({ stopId, label, lat, lon, modes, departureCount }) => {
    const kind = modes.includes('train') ? 'station' : 'stop';
    const isMainStation = kind === 'station' && label.endsWith(' Centraal');
    const importance = isMainStation
      ? 1
      : (MAX_TRAFFIC_IMPORTANCE * Math.log1p(departureCount)) / maxLogCount;
    return { kind, stopId, label, lat, lon, modes, importance, town: getTownPrefix(label) };
  });

  const towns = listTowns(stops);
  const townIndex = createPointIndex([...towns, ...mappedTowns]);
  for (const stop of stops) {
    if (stop.kind === 'station') continue;
    stop.town ??= townIndex.findNearest(stop, TOWN_RADIUS_METERS)[0]?.label ?? null;
  }
  return [...stops, ...towns];
}

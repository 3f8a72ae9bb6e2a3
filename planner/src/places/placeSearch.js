import { getDistanceMeters } from '@perron/rules/geometry';
import { createPointIndex } from '../collections/pointIndex.js';
import { buildPlaceIndex, getIndexedPlace, MICRODEGREES, PLACE_KINDS } from './placeIndex.js';
import { getQueryVariants, getRespacedVariants, getShortenedVariants } from './queryVariants.js';
import { searchIndex } from './searchIndex.js';
import { listTransitPlaces, SAME_TOWN_METERS } from './transitPlaces.js';

const DEFAULT_LIMIT = 10;
const MIN_LITERAL_HIT_COUNT = 3;

/** The timetable and the map both know most towns, at slightly different positions. */
function isSamePlace(first, second) {
  if (first.kind !== 'town' || second.kind !== 'town') return first.id === second.id;
  return first.label === second.label && getDistanceMeters(first, second) < SAME_TOWN_METERS;
}

function compareHits(first, second) {
  return Number(first.hasTypo) - Number(second.hasTypo) || second.score - first.score;
}

function rankHits(hits, limit) {
  const places = [];
  for (const { place } of hits.toSorted(compareHits)) {
    if (!places.some((other) => isSamePlace(place, other))) places.push(place);
  }
  return places.slice(0, limit);
}

function listPoints(index, kinds) {
  const kindIndices = kinds.map((kind) => PLACE_KINDS.indexOf(kind));
  const { places } = index;
  const points = [];
  for (let placeIndex = 0; placeIndex < places.count; placeIndex++) {
    if (!kindIndices.includes(places.kinds[placeIndex])) continue;
    const lat = places.lats[placeIndex] / MICRODEGREES;
    const lon = places.lons[placeIndex] / MICRODEGREES;
    points.push({ lat, lon, index, placeIndex });
  }
  return points;
}

function getPointPlace({ index, placeIndex }) {
  return getIndexedPlace(index, placeIndex);
}

/** Searches `stops` (see `listTransitPlaces`) together with the street import's `mapIndex`. */
export function createPlaceSearch(stops, mapIndex = buildPlaceIndex([])) {
  const mappedTowns = listPoints(mapIndex, ['town']).map(getPointPlace);
  const indices = [buildPlaceIndex(listTransitPlaces(stops, mappedTowns)), mapIndex];
  const pointIndex = createPointIndex([
    ...listPoints(indices[0], ['station', 'stop']),
    ...listPoints(mapIndex, ['landmark', 'town']),
  ]);

  /** Tries the more lenient readings of `query` only where the stricter ones find too little. */
  function searchPlaces(query, { position = null, limit = DEFAULT_LIMIT } = {}) {
    const searchVariants = (variants, allowsTypo) =>
      variants.flatMap((words) =>
        indices.flatMap((index) => searchIndex(index, words, { position, limit, allowsTypo })),
      );

    const variants = getQueryVariants(query);
    const hits = searchVariants(variants, false);
    if (hits.length < MIN_LITERAL_HIT_COUNT && !hits.some((hit) => hit.isExact)) {
      hits.push(...searchVariants(variants.flatMap(getRespacedVariants), false));
      hits.push(...searchVariants(variants, true));
    }
    for (const allowsTypo of [false, true]) {
      if (hits.length > 0) break;
      hits.push(...searchVariants(variants.flatMap(getShortenedVariants), allowsTypo));
    }
    return rankHits(hits, limit);
  }

  /** Returns the nearest station, stop, landmark or town within `radiusMeters`, or null. */
  function findNearestPlace(point, radiusMeters) {
    const [nearest] = pointIndex.findNearest(point, radiusMeters);
    return nearest ? getPointPlace(nearest) : null;
  }

  return { searchPlaces, findNearestPlace };
}

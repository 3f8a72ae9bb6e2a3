import { getDistanceMeters } from '@perron/rules/geometry';
import { MIN_PLACE_QUERY_LENGTH } from '@perron/rules/places';

const SAME_PLACE_METERS = 60;
const MAX_NAMING_METERS = 25_000;

export function searchPlaces({ geography }, query, position) {
  if (query.length < MIN_PLACE_QUERY_LENGTH) return [];
  return geography.getPlaceSearch().searchPlaces(query, { position });
}

/**
 * Names `point` after the stop or landmark there, else its street, else the nearest place, which
 * sets `isApproximate`. Returns null far outside the network.
 */
export function namePoint({ geography }, point) {
  const nearest = geography.getPlaceSearch().findNearestPlace(point, MAX_NAMING_METERS);
  if (!nearest) return null;
  const isAtPlace = getDistanceMeters(point, nearest) <= SAME_PLACE_METERS;
  const exactLabel = isAtPlace ? nearest.label : geography.getWalkRouter().findStreetName(point);
  return { ...point, label: exactLabel ?? nearest.label, stopId: null, isApproximate: !exactLabel };
}

import polyline from '@mapbox/polyline';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. Takes scalars so that loops over typed arrays allocate nothing. */
export function getHaversineMeters(fromLat, fromLon, toLat, toLon) {
  const latSine = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine ** 2 + cosineProduct * lonSine ** 2);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the straight-line distance between two `{ lat, lon }` points. */
export function getDistanceMeters(from, to) {
  return getHaversineMeters(from.lat, from.lon, to.lat, to.lon);
}

/** Encodes `{ lat, lon }` points as the polyline string that the API calls a `shape`. */
export function encodeShape(points) {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodeShape(shape) {
  return polyline.decode(shape).map(([lat, lon]) => ({ lat, lon }));
}

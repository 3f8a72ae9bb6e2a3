import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Indexes objects that have `lat` and `lon` for nearest-neighbour queries. */
export function createPointIndex(points) {
  const tree = new KDBush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  return {
    /** Returns up to `limit` of the points within `radiusMeters`, nearest first. */
    findNearest({ lat, lon }, radiusMeters, limit = 1) {
      return around(tree, lon, lat, limit, radiusMeters / 1000).map((index) => points[index]);
    },
  };
}

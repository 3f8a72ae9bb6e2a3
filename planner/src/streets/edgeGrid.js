import { groupByKey } from '../collections/groupByKey.js';
import {
  convertToDegrees,
  forEachEdgeSegment,
  getLongitudeScale,
  METERS_PER_UNIT,
  UNITS_PER_DEGREE,
} from './streetGeometry.js';

// A spatial hash: a collision only adds distant candidates, which the distance test rejects.
const CELL_UNITS = 200;
const MAX_SNAP_METERS = 100;
// Bounds the number of cells that a search reads near the poles.
const MIN_LONGITUDE_SCALE = 0.1;
// Most points are beside a street, so the small radius usually ends the search.
const SEARCH_RADII_METERS = [25, MAX_SNAP_METERS];

function forEachBucket(bucketCount, minLat, minLon, maxLat, maxLon, visit) {
  for (let row = Math.floor(minLat / CELL_UNITS); row <= maxLat / CELL_UNITS; row++) {
    for (let column = Math.floor(minLon / CELL_UNITS); column <= maxLon / CELL_UNITS; column++) {
      visit(((Math.imul(row, 73_856_093) + column) >>> 0) % bucketCount);
    }
  }
}

export function buildEdgeGrid(graph) {
  const bucketCount = Math.ceil(graph.edges.count / 4) + 1;
  const buckets = new Set();
  const addBucket = (bucket) => buckets.add(bucket);

  function addSegment(fromLat, fromLon, toLat, toLon) {
    const [minLat, maxLat] = fromLat < toLat ? [fromLat, toLat] : [toLat, fromLat];
    const [minLon, maxLon] = fromLon < toLon ? [fromLon, toLon] : [toLon, fromLon];
    forEachBucket(bucketCount, minLat, minLon, maxLat, maxLon, addBucket);
  }

  return groupByKey(bucketCount, (visit) => {
    for (let edge = 0; edge < graph.edges.count; edge++) {
      buckets.clear();
      forEachEdgeSegment(graph, edge, addSegment);
      for (const bucket of buckets) visit(bucket, edge);
    }
  });
}

function projectOntoEdge(graph, edge, { lat, lon, lonScale }) {
  const nearest = { units: Infinity, unitsAlong: 0, segmentIndex: 0, lat: 0, lon: 0 };
  let edgeUnits = 0;
  let segmentIndex = 0;
  forEachEdgeSegment(graph, edge, (fromLat, fromLon, toLat, toLon) => {
    const segmentX = (toLon - fromLon) * lonScale;
    const segmentY = toLat - fromLat;
    const pointX = (lon - fromLon) * lonScale;
    const pointY = lat - fromLat;
    const squaredLength = segmentX ** 2 + segmentY ** 2;
    const projection = (pointX * segmentX + pointY * segmentY) / (squaredLength || 1);
    const ratio = Math.min(1, Math.max(0, projection));
    const units = Math.sqrt((pointX - ratio * segmentX) ** 2 + (pointY - ratio * segmentY) ** 2);
    if (units < nearest.units) {
      nearest.units = units;
      nearest.unitsAlong = edgeUnits + ratio * Math.sqrt(squaredLength);
      nearest.segmentIndex = segmentIndex;
      nearest.lat = fromLat + ratio * (toLat - fromLat);
      nearest.lon = fromLon + ratio * (toLon - fromLon);
    }
    edgeUnits += Math.sqrt(squaredLength);
    segmentIndex++;
  });
  return {
    edge,
    segmentIndex: nearest.segmentIndex,
    point: convertToDegrees(nearest.lat, nearest.lon),
    offsetMeters: nearest.units * METERS_PER_UNIT,
    metersAlong: (nearest.unitsAlong / (edgeUnits || 1)) * graph.edges.meters[edge],
  };
}

function findSnapWithin(graph, origin, radiusMeters, wheelchair) {
  const { starts, values } = graph.grid;
  const { lat, lon, lonScale } = origin;
  const latRadius = radiusMeters / METERS_PER_UNIT;
  const lonRadius = latRadius / Math.max(lonScale, MIN_LONGITUDE_SCALE);
  let nearest = null;

  function searchBucket(bucket) {
    for (let index = starts[bucket]; index < starts[bucket + 1]; index++) {
      if (wheelchair && graph.edges.hasStairs[values[index]]) continue;
      const snap = projectOntoEdge(graph, values[index], origin);
      if (snap.offsetMeters < (nearest?.offsetMeters ?? radiusMeters)) nearest = snap;
    }
  }

  const bounds = [lat - latRadius, lon - lonRadius, lat + latRadius, lon + lonRadius];
  forEachBucket(starts.length - 1, ...bounds, searchBucket);
  return nearest;
}

/**
 * Returns the nearest position on an edge as `{ edge, segmentIndex, point, offsetMeters,
 * metersAlong }`, or null where `point` is outside the street data.
 */
export function snapToEdge(graph, point, wheelchair = false) {
  const origin = {
    lat: point.lat * UNITS_PER_DEGREE,
    lon: point.lon * UNITS_PER_DEGREE,
    lonScale: getLongitudeScale(point.lat),
  };
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const snap = findSnapWithin(graph, origin, radiusMeters, wheelchair);
    if (snap) return snap;
  }
  return null;
}

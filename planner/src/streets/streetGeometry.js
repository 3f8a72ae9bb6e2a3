// Coordinates are stored as integers of 0.00001 degree, about one metre.
export const UNITS_PER_DEGREE = 100_000;
export const METERS_PER_UNIT = 1.11195;

/** Calls `visit(lat, lon)`, in units, for each point of an edge from its first vertex to its last. */
function forEachEdgePoint({ vertices, edges }, edge, visit) {
  const firstVertex = edges.vertices[2 * edge];
  const lastVertex = edges.vertices[2 * edge + 1];
  const lat = vertices.lats[firstVertex];
  const lon = vertices.lons[firstVertex];
  visit(lat, lon);
  for (let index = edges.shapeStarts[edge]; index < edges.shapeStarts[edge + 1]; index += 2) {
    visit(lat + edges.shapeOffsets[index], lon + edges.shapeOffsets[index + 1]);
  }
  visit(vertices.lats[lastVertex], vertices.lons[lastVertex]);
}

/** Calls `visit(fromLat, fromLon, toLat, toLon)`, in units, for each straight segment of an edge. */
export function forEachEdgeSegment(graph, edge, visit) {
  let previousLat = null;
  let previousLon = null;
  forEachEdgePoint(graph, edge, (lat, lon) => {
    if (previousLat !== null) visit(previousLat, previousLon, lat, lon);
    previousLat = lat;
    previousLon = lon;
  });
}

export function getEdgePoints(graph, edge) {
  const points = [];
  forEachEdgePoint(graph, edge, (lat, lon) => points.push(convertToDegrees(lat, lon)));
  return points;
}

export function convertToDegrees(latUnits, lonUnits) {
  return { lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE };
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

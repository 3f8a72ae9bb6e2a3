import { decodeShape, getDistanceMeters } from '../geometry.js';
import { hasFreshPosition } from './vehicleRides.js';

function findNearestIndex(points, target) {
  const distances = points.map((point) => getDistanceMeters(point, target));
  return distances.indexOf(Math.min(...distances));
}

function getHopPath(shape, fromStop, toStop) {
  const points = decodeShape(shape);
  const pointsBetween = points.slice(
    findNearestIndex(points, fromStop) + 1,
    findNearestIndex(points, toStop),
  );
  return [fromStop, ...pointsBetween, toStop];
}

function interpolateAlongPath(path, fraction) {
  const lengths = path.slice(1).map((point, index) => getDistanceMeters(path[index], point));
  let remainingMeters = fraction * lengths.reduce((sum, length) => sum + length, 0);
  let index = 0;
  while (index < lengths.length - 1 && remainingMeters > lengths[index]) {
    remainingMeters -= lengths[index];
    index += 1;
  }
  const [from, to] = [path[index], path[index + 1]];
  const segmentFraction = remainingMeters / Math.max(1, lengths[index]);
  return {
    lat: from.lat + (to.lat - from.lat) * segmentFraction,
    lon: from.lon + (to.lon - from.lon) * segmentFraction,
  };
}

/** Returns the vehicle's reported `{ lat, lon }` while it is fresh, and otherwise an estimate. */
export function getVehiclePosition({ leg, rides, lastPassedIndex, nextStop }, now) {
  if (hasFreshPosition(leg, now) && leg.live.position) return leg.live.position;

  const lastStop = rides[0].stops[lastPassedIndex];
  const hopDurationMs = Math.max(1, Date.parse(nextStop.arriveAt) - Date.parse(lastStop.departAt));
  const fraction = Math.min(1, Math.max(0, (now - Date.parse(lastStop.departAt)) / hopDurationMs));
  return interpolateAlongPath(getHopPath(leg.shape, lastStop, nextStop), fraction);
}

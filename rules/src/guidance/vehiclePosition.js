import { decodeShape, getDistanceMeters } from '../geometry.js';
import { hasFreshPosition } from './vehicleRides.js';

export function findNearestIndex(points, target) {
  const distances = points.map((point) => getDistanceMeters(point, target));
  return distances.indexOf(Math.min(...distances));
}

function getDetourMeters(from, via, to) {
  return getDistanceMeters(from, via) + getDistanceMeters(via, to) - getDistanceMeters(from, to);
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

/** Returns the route from the start of `journey` to `vehiclePosition` on `currentLeg`. */
export function getTravelledPath(journey, currentLeg, vehiclePosition) {
  const earlierLegs = journey.legs.slice(0, journey.legs.indexOf(currentLeg));
  const points = decodeShape(currentLeg.shape);
  const detours = points
    .slice(1)
    .map((end, index) => getDetourMeters(points[index], vehiclePosition, end));
  const segmentIndex = detours.indexOf(Math.min(...detours));
  return [
    ...earlierLegs.flatMap((leg) => decodeShape(leg.shape)),
    ...points.slice(0, segmentIndex + 1),
    vehiclePosition,
  ];
}

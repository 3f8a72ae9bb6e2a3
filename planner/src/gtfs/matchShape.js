import { getDistanceMeters } from '@perron/rules/geometry';
import { MICRODEGREES } from './constants.js';

const METERS_PER_DEGREE = 111_195;
const MAX_STOP_OFFSET_METERS = 1000;

function getShapePoint({ lats, lons }, pointIndex) {
  return { lat: lats[pointIndex] / MICRODEGREES, lon: lons[pointIndex] / MICRODEGREES };
}

/**
 * Projects a shape on a plane in metres. The cumulative `lengths` are whole metres on the sphere, so
 * that one track has the same length, and so the same fare, in every shape that follows it.
 */
function projectShape(shapes, shapeIndex) {
  const start = shapes.starts[shapeIndex];
  const count = shapes.starts[shapeIndex + 1] - start;
  const middleLat = getShapePoint(shapes, start + (count >> 1)).lat;
  const xScale = METERS_PER_DEGREE * Math.cos((middleLat * Math.PI) / 180);
  const [xs, ys, lengths] = [0, 1, 2].map(() => new Float64Array(count));
  for (let index = 0; index < count; index++) {
    const point = getShapePoint(shapes, start + index);
    xs[index] = point.lon * xScale;
    ys[index] = point.lat * METERS_PER_DEGREE;
    if (index === 0) continue;
    const segmentLength = getDistanceMeters(getShapePoint(shapes, start + index - 1), point);
    lengths[index] = lengths[index - 1] + Math.round(segmentLength);
  }
  return { start, segmentCount: count - 1, xScale, xs, ys, lengths };
}

/** Returns how far `stop` is from `segment`, and how far along the line its projection lies. */
function projectStop({ xScale, xs, ys, lengths }, segment, stop) {
  const x = stop.lon * xScale - xs[segment];
  const y = stop.lat * METERS_PER_DEGREE - ys[segment];
  const dx = xs[segment + 1] - xs[segment];
  const dy = ys[segment + 1] - ys[segment];
  const fraction = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return {
    offset: Math.sqrt((x - fraction * dx) ** 2 + (y - fraction * dy) ** 2),
    length: lengths[segment] + fraction * (lengths[segment + 1] - lengths[segment]),
  };
}

/**
 * Advances `state` by one stop. For each segment, `state` holds the lowest total cost with the
 * latest stop on it, and that stop's length. Returns the previous stop's segment for each.
 */
function addStop(line, { costs, lengths }, stop) {
  const previousSegments = new Uint32Array(line.segmentCount);
  let earlierCost = Infinity;
  let earlierSegment = 0;
  for (let segment = 0; segment < line.segmentCount; segment++) {
    const { offset, length } = projectStop(line, segment, stop);
    const previousCost = costs[segment];
    const sameSegmentCost = previousCost + Math.max(0, lengths[segment] - length);
    previousSegments[segment] = sameSegmentCost < earlierCost ? segment : earlierSegment;
    costs[segment] = offset + Math.min(sameSegmentCost, earlierCost);
    lengths[segment] = length;
    if (previousCost < earlierCost) {
      earlierCost = previousCost;
      earlierSegment = segment;
    }
  }
  return previousSegments;
}

/**
 * Assigns a segment to each stop, in order, minimising offsets and backward travel. The nearest
 * segment alone would pick the wrong pass where a line uses a street twice.
 */
function assignSegments(line, stops) {
  const [costs, lengths] = [0, 1].map(() => new Float64Array(line.segmentCount));
  const previousSegments = stops.map((stop) => addStop(line, { costs, lengths }, stop));
  const segments = [costs.indexOf(costs.reduce((first, second) => Math.min(first, second)))];
  for (let position = stops.length - 1; position > 0; position--) {
    segments.push(previousSegments[position][segments.at(-1)]);
  }
  return segments.reverse();
}

/**
 * Locates `stops` on a shape: per stop, its `length` along the shape and the `pointIndex` of the
 * next shape point. Returns null if the shape does not pass the stops.
 */
export function matchShape(shapes, shapeIndex, stops) {
  const line = projectShape(shapes, shapeIndex);
  if (line.segmentCount < 1) return null;
  const matches = assignSegments(line, stops).map((segment, position) => ({
    ...projectStop(line, segment, stops[position]),
    pointIndex: line.start + segment + 1,
  }));
  return matches.every((match) => match.offset <= MAX_STOP_OFFSET_METERS) ? matches : null;
}

/** Returns cumulative metres at each stop. No hop is shorter than its straight line. */
export function measureStops(stops, matches) {
  let meters = 0;
  return stops.map((stop, position) => {
    if (position === 0) return 0;
    const shapeMeters = matches
      ? Math.round(matches[position].length) - Math.round(matches[position - 1].length)
      : 0;
    meters += Math.max(shapeMeters, Math.round(getDistanceMeters(stops[position - 1], stop)));
    return meters;
  });
}

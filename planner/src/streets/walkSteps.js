import { getDistanceMeters } from '@perron/rules/geometry';
import { COMPASS_POINTS } from '@perron/rules/walking';
import { getLongitudeScale } from './streetGeometry.js';

// A shorter section, such as a pedestrian crossing, gets no instruction of its own.
const MIN_STEP_METERS = 15;
const MAX_STRAIGHT_DEGREES = 25;
const MAX_SLIGHT_DEGREES = 55;
const MAX_TURN_DEGREES = 160;

function getBearing(from, to) {
  const east = (to.lon - from.lon) * getLongitudeScale(from.lat);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

function getCompassPoint(bearing) {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}

function getPathMeters(points) {
  return points
    .slice(1)
    .reduce((meters, point, index) => meters + getDistanceMeters(points[index], point), 0);
}

/** Measures over some distance, because the first segment can be too short to have a direction. */
function getInitialBearing(points) {
  const isDistant = (point) => getDistanceMeters(points[0], point) >= MIN_STEP_METERS;
  return getBearing(points[0], points.find(isDistant) ?? points.at(-1));
}

function getFinalBearing(points) {
  return (getInitialBearing(points.toReversed()) + 180) % 360;
}

/** Returns -180 to 180; positive is to the right. */
function getTurnDegrees(previous, next) {
  return ((getInitialBearing(next.points) - getFinalBearing(previous.points) + 540) % 360) - 180;
}

function getManeuver(turnDegrees) {
  const side = turnDegrees < 0 ? 'left' : 'right';
  if (Math.abs(turnDegrees) <= MAX_STRAIGHT_DEGREES) return 'straight';
  if (Math.abs(turnDegrees) <= MAX_SLIGHT_DEGREES) return `slight_${side}`;
  return Math.abs(turnDegrees) <= MAX_TURN_DEGREES ? side : 'u_turn';
}

function isContinuation(previous, next) {
  return (
    previous.street === next.street &&
    previous.hasStairs === next.hasStairs &&
    Math.abs(getTurnDegrees(previous, next)) <= MAX_SLIGHT_DEGREES
  );
}

function mergeContinuations(sections) {
  const merged = [];
  for (const section of sections) {
    const previous = merged.at(-1);
    if (previous && isContinuation(previous, section)) {
      previous.points.push(...section.points);
      previous.meters += section.meters;
    } else {
      merged.push({ ...section, points: [...section.points] });
    }
  }
  return merged;
}

/** Adds the length of each short section to the section before it, or else to the one after. */
function absorbShortSections(sections) {
  const kept = [];
  let leadingMeters = 0;
  for (const section of sections) {
    if (section.hasStairs || section.meters >= MIN_STEP_METERS) kept.push({ ...section });
    else if (kept.length > 0) kept.at(-1).meters += section.meters;
    else leadingMeters += section.meters;
  }
  if (kept.length > 0) kept[0].meters += leadingMeters;
  return kept;
}

function createStep(section, previous) {
  return {
    maneuver: previous ? getManeuver(getTurnDegrees(previous, section)) : 'depart',
    compass: getCompassPoint(getInitialBearing(section.points)),
    street: section.street,
    hasStairs: section.hasStairs,
    distanceMeters: Math.round(section.meters),
    lat: section.points[0].lat,
    lon: section.points[0].lon,
  };
}

/** The only step of a walk that follows no street: a compass direction and a distance. */
export function createDirectStep(from, to, meters) {
  return createStep({ street: null, hasStairs: false, points: [from, to], meters });
}

/** Turns the sections of a path from `from` to `to` into turn-by-turn steps. */
export function createWalkSteps(from, to, sections) {
  const measured = sections
    .map((section) => ({ ...section, meters: getPathMeters(section.points) }))
    .filter((section) => section.meters >= 1);
  const merged = mergeContinuations(absorbShortSections(mergeContinuations(measured)));
  const points = sections.flatMap((section) => section.points);
  if (merged.length === 0) {
    return [createDirectStep(from, to, getPathMeters([from, ...points, to]))];
  }
  merged[0].meters += getDistanceMeters(from, points[0]);
  merged.at(-1).meters += getDistanceMeters(points.at(-1), to);
  return merged.map((section, index) => createStep(section, merged[index - 1]));
}

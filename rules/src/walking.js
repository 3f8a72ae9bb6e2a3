import { getDistanceMeters } from './geometry.js';

/** Clockwise, 45 degrees apart. */
export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

const MAX_WALK_METERS = 5000;
const WALK_METERS_PER_SECOND = 1.33;
const WHEELCHAIR_METERS_PER_SECOND = 1;

function getWalkSeconds(meters, wheelchair = false) {
  return Math.round(meters / (wheelchair ? WHEELCHAIR_METERS_PER_SECOND : WALK_METERS_PER_SECOND));
}

/** Rounds up, to at least one minute, so that a displayed walk is never too optimistic. */
export function getWalkMinutes(meters, wheelchair = false) {
  return Math.max(1, Math.ceil(getWalkSeconds(meters, wheelchair) / 60));
}

export function isWithinWalkingRange(from, to) {
  return getDistanceMeters(from, to) <= MAX_WALK_METERS;
}

import { encodeShape, getDistanceMeters } from '@perron/rules/geometry';
import { MAX_WALK_METERS } from '@perron/rules/places';
import { getWalkMinutes } from '@perron/rules/walking';
import { ApiError } from '../../ApiError.js';

export function planWalk({ geography }, { from, to, wheelchair }) {
  if (getDistanceMeters(from, to) > MAX_WALK_METERS) {
    throw new ApiError('walk_too_far', { maxMeters: MAX_WALK_METERS });
  }
  const { points, ...walk } = geography.getWalkRouter().findWalk(from, to, { wheelchair });
  return {
    ...walk,
    durationMin: getWalkMinutes(walk.distanceMeters, wheelchair),
    shape: encodeShape(points),
  };
}

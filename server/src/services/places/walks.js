import { encodeShape } from '@perron/rules/geometry';
import { getWalkMinutes, isWithinWalkingRange } from '@perron/rules/walking';
import { ApiError } from '../../ApiError.js';

export function planWalk({ geography }, { from, to, wheelchair }) {
  if (!isWithinWalkingRange(from, to)) throw new ApiError('walk_too_far');
  const { points, ...walk } = geography.getWalkRouter().findWalk(from, to, { wheelchair });
  return {
    ...walk,
    durationMin: getWalkMinutes(walk.distanceMeters, wheelchair),
    shape: encodeShape(points),
  };
}

import { z } from 'zod';
import { ApiError } from '../ApiError.js';

const idSchema = z.guid();

/** Returns the UUID of a path parameter. A malformed id names no row, so it is a 404. */
export function parseId(value) {
  const result = idSchema.safeParse(value);
  if (!result.success) throw new ApiError('not_found');
  return result.data;
}

import { z } from 'zod';
import { pointQuerySchema } from './places.js';

export const SHARED_TYPES = ['bike', 'scooter', 'car'];

export const sharedStationQuerySchema = pointQuerySchema.extend({
  radiusMeters: z.coerce.number().int().min(50).max(3000).default(1000),
  limitPerType: z.coerce.number().int().min(1).max(30).default(5),
  wheelchair: z.stringbool().default(false),
});

/** Returns available, empty, closed, or unknown for a provider that has fallen silent. */
export function getAvailability({ available, isRenting }) {
  if (available === null) return 'unknown';
  if (!isRenting) return 'closed';
  return available > 0 ? 'available' : 'empty';
}

/** Per type, returns the first of `stations` that has a vehicle, or else the first of that type. */
export function selectNearestPerType(stations) {
  return SHARED_TYPES.map((type) => {
    const stationsOfType = stations.filter((station) => station.type === type);
    return stationsOfType.find((station) => station.available > 0) ?? stationsOfType[0];
  }).filter(Boolean);
}

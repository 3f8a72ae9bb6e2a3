import { z } from 'zod';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;

// Query strings carry text, and an empty one must not be coerced to 0.
const createDegreesSchema = (limit) =>
  z.string().trim().min(1).pipe(z.coerce.number().min(-limit).max(limit));
const latSchema = createDegreesSchema(90);
const lonSchema = createDegreesSchema(180);

export const pointQuerySchema = z.object({ lat: latSchema, lon: lonSchema });

export const placeQuerySchema = pointQuerySchema
  .partial()
  .extend({ q: z.string().trim().max(MAX_PLACE_QUERY_LENGTH) })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'lat and lon go together')
  .transform(({ q, lat, lon }) => ({
    query: q,
    position: lat === undefined ? null : { lat, lon },
  }));

export const walkQuerySchema = z
  .object({
    fromLat: latSchema,
    fromLon: lonSchema,
    toLat: latSchema,
    toLon: lonSchema,
    wheelchair: z.stringbool().default(false),
  })
  .transform(({ fromLat, fromLon, toLat, toLon, wheelchair }) => ({
    from: { lat: fromLat, lon: fromLon },
    to: { lat: toLat, lon: toLon },
    wheelchair,
  }));

import { z } from 'zod';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;

const MAX_TEXT_LENGTH = 200;
const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);
// Query strings carry text, and an empty one must not be coerced to 0.
const numericTextSchema = z.string().trim().min(1).transform(Number);
const latTextSchema = numericTextSchema.pipe(latSchema);
const lonTextSchema = numericTextSchema.pipe(lonSchema);

export const stopIdSchema = z.string().min(1).max(MAX_TEXT_LENGTH);
export const pointSchema = z.object({ lat: latSchema, lon: lonSchema });
export const pointQuerySchema = z.object({ lat: latTextSchema, lon: lonTextSchema });

export const placeSchema = pointSchema.extend({
  label: z.string().max(MAX_TEXT_LENGTH).default(''),
  stopId: stopIdSchema.nullable().default(null),
});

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
    fromLat: latTextSchema,
    fromLon: lonTextSchema,
    toLat: latTextSchema,
    toLon: lonTextSchema,
    wheelchair: z.stringbool().default(false),
  })
  .transform(({ fromLat, fromLon, toLat, toLon, wheelchair }) => ({
    from: { lat: fromLat, lon: fromLon },
    to: { lat: toLat, lon: toLon },
    wheelchair,
  }));

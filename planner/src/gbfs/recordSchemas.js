import { z } from 'zod';

// One schema per record for GBFS 1.x, 2.x and 3.0. A malformed optional field counts as absent.

// A larger timestamp is from a feed that publishes milliseconds.
const MAX_POSIX_SECONDS = 1e11;
const optional = (schema) => schema.optional().catch(undefined);

const idSchema = z.union([z.string().min(1), z.number().transform(String)]);
const numberSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
export const countSchema = numberSchema.pipe(z.int().min(0));
const latSchema = numberSchema.pipe(z.number().min(-90).max(90));
const lonSchema = numberSchema.pipe(z.number().min(-180).max(180));
// Version 1 writes booleans as 0 and 1.
const flagSchema = z.union([z.boolean(), z.number().transform(Boolean), z.stringbool()]);

/** POSIX seconds before version 3, RFC 3339 since. The result is in milliseconds. */
export const timestampSchema = z.union([
  numberSchema
    .pipe(z.number().positive())
    .transform((value) => (value > MAX_POSIX_SECONDS ? value : value * 1000)),
  z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
]);

/** Version 3 lists a text once per language. Like stop names, these names stay in Dutch. */
const textSchema = z.union([
  z.string(),
  z
    .array(z.object({ language: z.string(), text: z.string() }))
    .min(1)
    .transform(
      (texts) => (texts.find(({ language }) => language.startsWith('nl')) ?? texts[0]).text,
    ),
]);

export const webUrlSchema = z.url({ protocol: /^https?$/ });
// The app opens these links, so a scheme that runs code, reads files or dials is dropped.
const appUriSchema = z
  .string()
  .regex(/^(?!(javascript|data|file|content|intent|tel|sms):)[a-z][a-z\d+.-]*:\/\//i);
const rentalUrisSchema = z.object({
  android: optional(appUriSchema),
  ios: optional(appUriSchema),
  web: optional(webUrlSchema),
});
const rentalAppSchema = z.object({ store_uri: appUriSchema });

export const systemSchema = z.object({
  url: optional(webUrlSchema),
  rental_apps: optional(
    z.object({ android: optional(rentalAppSchema), ios: optional(rentalAppSchema) }),
  ),
});

export const vehicleTypeSchema = z.object({ vehicle_type_id: idSchema, form_factor: z.string() });

export const stationSchema = z.object({
  station_id: idSchema,
  name: optional(textSchema),
  lat: latSchema,
  lon: lonSchema,
  rental_uris: optional(rentalUrisSchema),
});

export const stationStatusSchema = z.object({
  station_id: idSchema,
  is_installed: flagSchema.default(true),
  is_renting: flagSchema.default(true),
  is_returning: flagSchema.default(true),
  last_reported: optional(timestampSchema),
  num_bikes_available: optional(countSchema),
  num_vehicles_available: optional(countSchema),
  num_docks_available: optional(countSchema),
  vehicle_types_available: optional(
    z.array(z.object({ vehicle_type_id: idSchema, count: countSchema })).min(1),
  ),
  vehicle_docks_available: optional(
    z.array(z.object({ vehicle_type_ids: z.array(idSchema), count: countSchema })).min(1),
  ),
});

export const vehicleSchema = z.object({
  // A vehicle at a station may have no position.
  lat: latSchema.nullish(),
  lon: lonSchema.nullish(),
  station_id: optional(idSchema),
  vehicle_type_id: optional(idSchema),
  is_reserved: flagSchema.default(false),
  is_disabled: flagSchema.default(false),
  rental_uris: optional(rentalUrisSchema),
});

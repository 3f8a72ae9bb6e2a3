import { z } from 'zod';
import {
  countSchema,
  stationSchema,
  stationStatusSchema,
  systemSchema,
  timestampSchema,
  vehicleSchema,
  vehicleTypeSchema,
  webUrlSchema,
} from './recordSchemas.js';

export class GbfsError extends Error {
  name = 'GbfsError';
}

/** One malformed record is skipped and counted; it does not cost the provider its other records. */
function createListSchema(property, recordSchema) {
  return z
    .object({ [property]: z.array(recordSchema.nullable().catch(null)) })
    .transform((data) => {
      const records = data[property].filter(Boolean);
      return { records, skippedCount: data[property].length - records.length };
    });
}

const feedListSchema = createListSchema('feeds', z.object({ name: z.string(), url: webUrlSchema }));

// Before version 3, gbfs.json has one list per language.
const discoverySchema = z.union([
  feedListSchema,
  z
    .record(z.string(), feedListSchema)
    .refine((lists) => Object.keys(lists).length > 0)
    .transform((lists) => lists.nl ?? Object.values(lists)[0]),
]);

const DATA_SCHEMAS = {
  gbfs: discoverySchema,
  system_information: systemSchema.transform((system) => ({ records: [system], skippedCount: 0 })),
  vehicle_types: createListSchema('vehicle_types', vehicleTypeSchema),
  station_information: createListSchema('stations', stationSchema),
  station_status: createListSchema('stations', stationStatusSchema),
  free_bike_status: createListSchema('bikes', vehicleSchema),
  vehicle_status: createListSchema('vehicles', vehicleSchema),
};

/** The documents that are read, of those that gbfs.json can list. */
export const FEED_NAMES = Object.keys(DATA_SCHEMAS).filter((name) => name !== 'gbfs');

/**
 * Returns `{ records, skippedCount, ttlSeconds, updatedAtMs }`. `fetchedAtMs` bounds the update
 * time, so that a provider whose clock runs ahead cannot keep an old count fresh.
 */
export function parseDocument(name, json, fetchedAtMs) {
  const result = DATA_SCHEMAS[name].safeParse(json?.data);
  if (!result.success) throw new GbfsError(`${name}.json has no valid "data" property`);
  const updatedAtMs = timestampSchema.catch(fetchedAtMs).parse(json.last_updated);
  return {
    ...result.data,
    ttlSeconds: countSchema.catch(0).parse(json.ttl),
    updatedAtMs: Math.min(updatedAtMs, fetchedAtMs),
  };
}

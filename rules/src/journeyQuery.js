import { z } from 'zod';
import { PREFERENCES, TRANSIT_MODES } from './journeys.js';

export const TIME_MODES = ['depart', 'arrive'];
export const MAX_CHANGE_MINUTES = 60;

const MAX_TEXT_LENGTH = 200;
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const numericTextSchema = z.string().trim().min(1).transform(Number);

export const placeSchema = z.object({
  label: z.string().max(MAX_TEXT_LENGTH).default(''),
  lat: latitudeSchema,
  lon: longitudeSchema,
  stopId: z.string().min(1).max(MAX_TEXT_LENGTH).nullable().default(null),
});

export const journeyQuerySchema = z.object({
  from: placeSchema,
  to: placeSchema,
  time: z.iso
    .datetime({ offset: true })
    .regex(/^(19[7-9]|20)/, 'Expected a year from 1970 to 2099'),
  timeMode: z.enum(TIME_MODES).default('depart'),
  preference: z.enum(PREFERENCES).default('fastest'),
  wheelchair: z.boolean().default(false),
  minChangeMinutes: z.int().min(0).max(MAX_CHANGE_MINUTES).nullish(),
  modes: z.array(z.enum(TRANSIT_MODES)).min(1).max(TRANSIT_MODES.length).nullish(),
  cursor: z
    .string()
    .regex(/^(depart|arrive)\.\d{1,10}$/)
    .nullish(),
});

export const nearbyStopsQuerySchema = z.object({
  lat: numericTextSchema.pipe(latitudeSchema),
  lon: numericTextSchema.pipe(longitudeSchema),
  wheelchair: z.stringbool().default(false),
});

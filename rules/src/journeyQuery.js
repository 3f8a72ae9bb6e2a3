import { z } from 'zod';
import { PREFERENCES, TRANSIT_MODES } from './journeys.js';
import { placeSchema, pointQuerySchema } from './places.js';

const TIME_MODES = ['depart', 'arrive'];
const MAX_CHANGE_MINUTES = 60;

const timeSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'Expected an ISO 8601 time with an offset, such as 2027-03-10T09:00+01:00',
  )
  .refine((time) => /^(19[7-9]|20)/.test(time), 'Expected a year from 1970 to 2099');

export const journeyQuerySchema = z.object({
  from: placeSchema,
  to: placeSchema,
  time: timeSchema,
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

export const nearbyStopsQuerySchema = pointQuerySchema.extend({
  wheelchair: z.stringbool().default(false),
});

import { z } from 'zod';
import { TRANSIT_MODES } from '@perron/rules/journeys';

const identifier = z.string().trim().min(1);
const access = { accessible: z.boolean(), needsAssistance: z.boolean().default(false) };

const stopEntrySchema = z
  .strictObject({ stopId: identifier.optional(), stationCode: identifier.optional(), ...access })
  .refine((entry) => (entry.stopId === undefined) !== (entry.stationCode === undefined), {
    message: 'Expected exactly one of stopId and stationCode',
  });

const vehicleEntrySchema = z.strictObject({
  agencyIds: z.array(identifier).min(1),
  mode: z.enum(TRANSIT_MODES),
  lines: z.array(identifier).min(1).optional(),
  ...access,
});

export const accessibilityTableSchema = z.strictObject({
  assistancePhone: identifier.nullable().default(null),
  stops: z.array(stopEntrySchema),
  vehicles: z.array(vehicleEntrySchema),
});

export const EMPTY_ACCESSIBILITY_TABLE = { assistancePhone: null, stops: [], vehicles: [] };

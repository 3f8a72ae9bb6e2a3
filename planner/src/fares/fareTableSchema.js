import { TRANSIT_MODES } from '@perron/rules/journeys';
import { z } from 'zod';

const centsSchema = z.int().nonnegative();
const rateSchema = z.number().nonnegative();
const nameSchema = z.string().min(1);

function hasNoDuplicates(values) {
  return new Set(values).size === values.length;
}

function isFallingScale(bands) {
  return bands.every((band, index) =>
    index === 0
      ? band.fromKm === 0
      : band.fromKm > bands[index - 1].fromKm && band.centsPerKm <= bands[index - 1].centsPerKm,
  );
}

const scaleSchema = z
  .array(z.strictObject({ fromKm: rateSchema, centsPerKm: rateSchema }))
  .min(1)
  .refine(isFallingScale, 'scale must start at fromKm 0, and centsPerKm must fall as fromKm rises');

const tariffSchema = z
  .strictObject({
    modes: z.array(z.enum(TRANSIT_MODES)).min(1),
    baseCents: centsSchema,
    centsPerKm: rateSchema.optional(),
    scale: scaleSchema.optional(),
  })
  .refine(
    (tariff) => (tariff.centsPerKm === undefined) !== (tariff.scale === undefined),
    'a tariff needs exactly one of centsPerKm and scale',
  )
  .refine(
    (tariff) => !tariff.scale || tariff.modes.every((mode) => mode === 'train'),
    'scale is only valid for modes ["train"]',
  );

// A `line` matches a route's id or its name.
const operatorSchema = z.strictObject({
  id: nameSchema,
  name: nameSchema,
  agencyIds: z.array(z.string()).min(1),
  tariffs: z
    .array(tariffSchema)
    .refine(
      (tariffs) => hasNoDuplicates(tariffs.flatMap((tariff) => tariff.modes)),
      'a mode may have only one tariff per operator',
    ),
  supplements: z.array(z.strictObject({ line: nameSchema, cents: centsSchema })).default([]),
  freeLines: z.array(nameSchema).default([]),
});

export const fareTableSchema = z.strictObject({
  version: nameSchema,
  classMultipliers: z.record(z.enum(['adult', 'child4to11', 'senior65']), rateSchema),
  swipeMaximumCents: centsSchema,
  co2GramsPerKm: z.record(z.enum([...TRANSIT_MODES, 'car']), rateSchema),
  operators: z
    .array(operatorSchema)
    .refine(
      (operators) => hasNoDuplicates(operators.map((operator) => operator.id)),
      'operator ids must be unique',
    )
    .refine(
      (operators) => hasNoDuplicates(operators.flatMap((operator) => operator.agencyIds)),
      'an agency id may belong to only one operator',
    ),
});

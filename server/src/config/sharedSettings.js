import { z } from 'zod';
import { SHARED_TYPES } from '@perron/rules/sharedTransport';
import { httpUrlSchema } from './schemas.js';

const providerSchema = z.strictObject({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string().min(1),
  url: httpUrlSchema,
  // GBFS 1 has no vehicle types.
  type: z.enum(SHARED_TYPES).optional(),
  rentalUrl: httpUrlSchema.optional(),
});

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue({ code: 'custom', message: error.message });
    return z.NEVER;
  }
}

function hasUniqueIds(providers) {
  return new Set(providers.map(({ id }) => id)).size === providers.length;
}

export const sharedSettings = {
  GBFS_PROVIDERS: z
    .string()
    .transform(parseJson)
    .pipe(z.array(providerSchema).refine(hasUniqueIds, 'each provider needs a unique id'))
    .default([]),
};

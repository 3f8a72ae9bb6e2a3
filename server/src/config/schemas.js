import { z } from 'zod';

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns the schema of a variable whose items are separated by commas or spaces. */
export function createListSchema(itemSchema, defaultValue = '') {
  return z
    .string()
    .default(defaultValue)
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

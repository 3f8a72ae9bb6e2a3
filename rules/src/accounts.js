import { z } from 'zod';
import { normalizeDigits } from './digits.js';
import { getDutchDate } from './dutchTime.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_COOLDOWN_SECONDS = 30;
export const MAX_NAME_LENGTH = 40;
export const MAX_COMPANIONS = 50;

const MAX_EMAIL_LENGTH = 254;
const EARLIEST_BIRTH_DATE = '1900-01-01';
// Control characters, line separators and bidirectional overrides would garble a ticket.
const FORBIDDEN_NAME_CHARACTERS = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const languageSchema = z.string().regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i);
const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .regex(VISIBLE_CHARACTER, 'name must not be blank')
  .refine((name) => !FORBIDDEN_NAME_CHARACTERS.test(name), 'name must not have control characters');
export const codeSchema = z
  .string()
  .transform((code) => normalizeDigits(code).replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});

export const tokenRequestSchema = codeRequestSchema.extend({ code: codeSchema });

export function createBirthDateSchema(now) {
  return z.iso
    .date()
    .refine(
      (date) => date >= EARLIEST_BIRTH_DATE && date <= getDutchDate(now),
      `birthDate must be between ${EARLIEST_BIRTH_DATE} and today`,
    );
}

export function createCompanionSchema(now) {
  return z.object({ name: nameSchema, birthDate: createBirthDateSchema(now) });
}

export function createProfileSchema(now) {
  return z
    .object({
      displayName: nameSchema,
      birthDate: createBirthDateSchema(now).nullable(),
      language: languageSchema,
    })
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'at least one field is required');
}

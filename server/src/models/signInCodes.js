import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** One row per email address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** One row per recipient, keyed by a hash: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  recipientKey: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

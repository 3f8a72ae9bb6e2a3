import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** A deleted account keeps its row for the bookkeeping, with every personal column set to null. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  displayName: text(),
  birthDate: date(),
  language: text().notNull().default('en'),
  paymentCustomerId: text(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});

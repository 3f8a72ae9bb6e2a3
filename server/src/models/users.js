import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text(),
  birthDate: date(),
  language: text().notNull().default('en'),
  paymentCustomerId: text(),
  createdAt: instant().notNull(),
});

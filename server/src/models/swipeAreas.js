import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** The row with the highest id is in force. `operatorId` names an operator of the fare table. */
export const swipeAreas = pgTable('swipe_areas', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  operatorId: text().notNull(),
  geometry: jsonb().notNull(),
  importedAt: instant().notNull(),
});

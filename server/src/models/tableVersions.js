import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** Every imported fare and accessibility table. The highest id of a kind is current. */
export const tableVersions = pgTable(
  'table_versions',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    kind: text({ enum: ['fares', 'accessibility'] }).notNull(),
    content: jsonb().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.kind, table.id)],
);

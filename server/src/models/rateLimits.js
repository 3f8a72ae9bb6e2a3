import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

export const rateLimits = pgTable(
  'rate_limits',
  {
    name: text().notNull(),
    keyHash: text().notNull(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.name, table.keyHash] })],
);

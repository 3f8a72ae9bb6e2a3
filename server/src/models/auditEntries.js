import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { agents } from './agents.js';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    agentId: uuid()
      .notNull()
      .references(() => agents.id),
    action: text().notNull(),
    orderId: uuid(),
    swipeTripId: uuid(),
    amountCents: integer(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('audit_entries_order_id_index').on(table.orderId),
    index('audit_entries_swipe_trip_id_index').on(table.swipeTripId),
  ],
);

import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { orders } from './orders.js';

/** The append-only timeline of an order. */
export const paymentEvents = pgTable(
  'payment_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    type: text().notNull(),
    amountCents: integer(),
    detail: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('payment_events_order_id_index').on(table.orderId)],
);

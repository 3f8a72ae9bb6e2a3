import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sparseIndex } from '../database/columns.js';
import { orders } from './orders.js';

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    origin: text({ enum: ['traveller', 'agent', 'automatic', 'provider', 'chargeback'] }).notNull(),
    // Superseded: the whole payment went back through other refunds before this one completed.
    // Manual: the provider kept refusing it, and staff pay it by other means.
    status: text({ enum: ['pending', 'completed', 'superseded', 'manual'] })
      .notNull()
      .default('pending'),
    amountCents: integer().notNull(),
    reason: text(),
    providerRefundId: text().unique('refunds_provider_refund_id_unique'),
    // Kept while the outcome is unknown, and replaced after a refusal.
    requestId: uuid().notNull().defaultRandom(),
    attemptCount: integer().notNull().default(0),
    lastError: text(),
    createdAt: instant().notNull(),
    completedAt: instant(),
    attemptDueAt: instant(),
  },
  (table) => [
    check('refunds_amount_is_positive', sql`amount_cents > 0`),
    index('refunds_order_id_index').on(table.orderId),
    sparseIndex('refunds_attempt_due_index', table.attemptDueAt),
  ],
);

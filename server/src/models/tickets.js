import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { instant } from '../database/columns.js';
import { orders } from './orders.js';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    // Counts from 1 within the order.
    position: integer().notNull(),
    // Upcoming, active and expired follow from the clock: see getTicketStatus.
    status: text({ enum: ['issued', 'refunded'] })
      .notNull()
      .default('issued'),
    travellerName: text().notNull(),
    fareClass: text().notNull(),
    priceCents: integer().notNull(),
    operatorIds: text().array().notNull(),
    validFrom: instant().notNull(),
    validUntil: instant().notNull(),
    qrPayload: text().notNull(),
  },
  (table) => [
    uniqueIndex('tickets_order_position_index').on(table.orderId, table.position),
    index('tickets_revoked_index')
      .on(table.validUntil)
      .where(sql`status = 'refunded'`),
  ],
);

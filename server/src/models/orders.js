import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sparseIndex } from '../database/columns.js';
import { users } from './users.js';

export const orderStatus = pgEnum('order_status', [
  'pending',
  'paid',
  'failed',
  'refunded',
  'cancelled',
]);

export const orders = pgTable(
  'orders',
  {
    // Also the request id at the provider, which makes a repeated call charge once.
    id: uuid().primaryKey().defaultRandom(),
    number: bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ startWith: 10_001 }).unique(),
    reference: text()
      .notNull()
      .generatedAlwaysAs(sql`'PRN-' || number::text`),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: ['tickets', 'swipe'] }).notNull(),
    status: orderStatus().notNull().default('pending'),
    idempotencyKey: text(),
    requestHash: text(),

    journeyId: text(),
    swipeTripId: uuid(),
    journey: jsonb().notNull(),
    travellers: jsonb().notNull(),
    validFrom: instant(),
    validUntil: instant(),

    totalCents: integer().notNull(),
    feeCents: integer().notNull().default(0),
    capturedCents: integer().notNull().default(0),
    capturedCurrency: text(),
    // Counts a refund from the moment that it is owed, not from when the provider pays it.
    refundedCents: integer().notNull().default(0),

    paymentMethod: text().notNull(),
    savedMethodId: uuid(),
    saveMethod: boolean().notNull().default(false),
    cardLast4: text(),
    paymentIntentId: text(),
    captureId: text().unique('orders_capture_id_unique'),
    redirectUrl: text(),
    returnUrl: text(),
    // The secret in the addresses of this order's card, return and cancel pages.
    pageToken: uuid().notNull().defaultRandom().unique('orders_page_token_unique'),
    failureReason: text(),
    reviewReason: text(),

    createdAt: instant().notNull(),
    paidAt: instant(),
    failedAt: instant(),
    paymentCheckDueAt: instant(),
    receiptDueAt: instant(),
    arrivalCheckDueAt: instant(),
  },
  (table) => [
    check('orders_fee_is_zero', sql`fee_cents = 0`),
    check('orders_total_is_positive', sql`total_cents > 0`),
    check('orders_refund_within_capture', sql`refunded_cents between 0 and captured_cents`),
    check('orders_paid_in_full', sql`status <> 'paid' or captured_cents = total_cents`),
    uniqueIndex('orders_idempotency_index').on(table.userId, table.idempotencyKey),
    uniqueIndex('orders_one_charge_per_swipe_trip')
      .on(table.swipeTripId)
      .where(sql`swipe_trip_id is not null and status in ('pending', 'paid', 'refunded')`),
    index('orders_user_id_index').on(table.userId, table.number),
    index('orders_user_validity_index').on(table.userId, table.validUntil),
    index('orders_user_failure_index')
      .on(table.userId, table.failedAt)
      .where(isNotNull(table.failedAt)),
    sparseIndex('orders_swipe_trip_id_index', table.swipeTripId),
    sparseIndex('orders_review_index', table.reviewReason),
    sparseIndex('orders_payment_check_due_index', table.paymentCheckDueAt),
    sparseIndex('orders_receipt_due_index', table.receiptDueAt),
    sparseIndex('orders_arrival_check_due_index', table.arrivalCheckDueAt),
  ],
);

import { sql } from 'drizzle-orm';
import {
  boolean,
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

export const swipeTripStatus = pgEnum('swipe_trip_status', [
  'in_progress',
  'completed',
  'auto_closed',
  'disputed',
]);

/** A trip stores stops and never the phone's position. Erasure sets the stops and claim to null. */
export const swipeTrips = pgTable(
  'swipe_trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: swipeTripStatus().notNull().default('in_progress'),
    areaName: text().notNull(),
    operatorId: text().notNull(),
    operatorName: text().notNull(),
    fareClass: text().notNull(),
    maximumFareCents: integer().notNull(),
    startStop: jsonb(),
    endStop: jsonb(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    distanceMeters: integer(),
    fareCents: integer(),
    // The latest charge attempt.
    orderId: uuid(),
    // The swipe-out arrived late or without a position, so it rests on the traveller's word.
    isUnverified: boolean().notNull().default(false),
    // `{ stop, endedAt, distanceMeters, fareCents }`: the end of the trip as the traveller claims it.
    claim: jsonb(),
    disputedAt: instant(),
    settledAt: instant(),
    // Set while the auto-close mail has not been sent.
    mailDueAt: instant(),
  },
  (table) => [
    uniqueIndex('swipe_trips_running_user_index')
      .on(table.userId)
      .where(sql`status = 'in_progress'`),
    index('swipe_trips_history_index').on(table.userId, table.startedAt),
    index('swipe_trips_running_index')
      .on(table.startedAt)
      .where(sql`status = 'in_progress'`),
    index('swipe_trips_disputed_index')
      .on(table.disputedAt)
      .where(sql`status = 'disputed'`),
    sparseIndex('swipe_trips_mail_due_index', table.mailDueAt),
    index('swipe_trips_started_index').on(table.startedAt),
    index('swipe_trips_unerased_index')
      .on(table.startedAt)
      .where(sql`start_stop is not null`),
  ],
);

import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { fetchPage } from '../../database/pagination.js';
import { orders } from '../../models/orders.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { users } from '../../models/users.js';

// A record is `{ trip, order }`, where `order` is the trip's latest charge or null.

const PAGE_SIZE = 30;
const UNPAID_ORDER_STATUSES = ['failed', 'cancelled'];

export function isUnpaid(order) {
  return UNPAID_ORDER_STATUSES.includes(order?.status);
}

function selectRecords(database, userId, condition) {
  return database
    .select({ trip: swipeTrips, order: orders })
    .from(swipeTrips)
    .leftJoin(orders, eq(orders.id, swipeTrips.orderId))
    .where(and(eq(swipeTrips.userId, userId), condition));
}

export async function findRunningTrip(database, userId) {
  const [trip] = await database
    .select()
    .from(swipeTrips)
    .where(and(eq(swipeTrips.userId, userId), eq(swipeTrips.status, 'in_progress')));
  return trip ?? null;
}

export async function findUnpaidRecord(database, userId) {
  const [record] = await selectRecords(
    database,
    userId,
    inArray(orders.status, UNPAID_ORDER_STATUSES),
  )
    .orderBy(swipeTrips.startedAt)
    .limit(1);
  return record ?? null;
}

export async function getOwnTripRecord({ database }, userId, tripId) {
  const [record] = await selectRecords(database, userId, eq(swipeTrips.id, tripId));
  if (!record) throw new ApiError('not_found');
  return record;
}

/** For the back office: the record of any traveller's trip, with that traveller's `email`. */
export async function getSwipeTripRecord({ database }, tripId) {
  const [record] = await database
    .select({ trip: swipeTrips, order: orders, email: users.email })
    .from(swipeTrips)
    .leftJoin(orders, eq(orders.id, swipeTrips.orderId))
    .leftJoin(users, eq(users.id, swipeTrips.userId))
    .where(eq(swipeTrips.id, tripId));
  if (!record) throw new ApiError('not_found');
  return record;
}

function matchOlderTrips({ trip }) {
  return sql`(${swipeTrips.startedAt}, ${swipeTrips.id}) < (${trip.startedAt}, ${trip.id})`;
}

/** Returns one page of records, newest first. `cursor` is the last trip id of the previous page. */
export async function listTripRecords(context, userId, cursor) {
  const condition = cursor && matchOlderTrips(await getOwnTripRecord(context, userId, cursor));
  const query = selectRecords(context.database, userId, condition).orderBy(
    desc(swipeTrips.startedAt),
    desc(swipeTrips.id),
  );
  const { rows, nextCursor } = await fetchPage(query, PAGE_SIZE, ({ trip }) => trip.id);
  return { records: rows, nextCursor };
}

/** Locks the trip's row until `transaction` ends. Every change to a trip starts with this lock. */
export async function lockTrip(transaction, tripId) {
  const [trip] = await transaction
    .select()
    .from(swipeTrips)
    .where(eq(swipeTrips.id, tripId))
    .for('update');
  if (!trip) throw new ApiError('not_found');
  return trip;
}

export async function lockOwnTrip(transaction, userId, tripId) {
  const trip = await lockTrip(transaction, tripId);
  if (trip.userId !== userId) throw new ApiError('not_found');
  return trip;
}

/** A separate query from `lockTrip`, because a join would not see an order committed while waiting. */
export async function findTripOrder(transaction, trip) {
  if (!trip.orderId) return null;
  const [order] = await transaction.select().from(orders).where(eq(orders.id, trip.orderId));
  return order;
}

export async function updateTrip(transaction, tripId, changes) {
  const [trip] = await transaction
    .update(swipeTrips)
    .set(changes)
    .where(eq(swipeTrips.id, tripId))
    .returning();
  return trip;
}

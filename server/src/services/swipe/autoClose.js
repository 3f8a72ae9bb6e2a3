import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { isTripOverdue, MAX_TRIP_HOURS } from '@perron/rules/swipe';
import { orders } from '../../models/orders.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { createSwipeOrders } from '../orders/swipeOrders.js';
import { collectFare } from './charges.js';
import { findRunningTrip, getOwnTripRecord, lockTrip } from './trips.js';

const BATCH_SIZE = 250;

/** Ends the locked, running `trips` at their maximum fare, in a fixed number of queries. */
export async function closeAtMaximumFare(context, transaction, trips) {
  const tripIds = trips.map((trip) => trip.id);
  const closedTrips = await transaction
    .update(swipeTrips)
    .set({
      status: 'auto_closed',
      endedAt: sql`${swipeTrips.startedAt} + make_interval(hours => ${MAX_TRIP_HOURS})`,
      fareCents: swipeTrips.maximumFareCents,
      mailDueAt: context.clock.now(),
    })
    .where(inArray(swipeTrips.id, tripIds))
    .returning();
  const newOrders = await createSwipeOrders(context, transaction, closedTrips);
  const orderIds = newOrders.map((order) => order.id);
  await transaction
    .update(swipeTrips)
    .set({ orderId: orders.id })
    .from(orders)
    .where(and(eq(orders.swipeTripId, swipeTrips.id), inArray(orders.id, orderIds)));
}

function closeOverdueBatch(context) {
  const latestStart = subHours(context.clock.now(), MAX_TRIP_HOURS);
  return context.database.transaction(async (transaction) => {
    const trips = await transaction
      .select({ id: swipeTrips.id })
      .from(swipeTrips)
      .where(and(eq(swipeTrips.status, 'in_progress'), lte(swipeTrips.startedAt, latestStart)))
      .orderBy(swipeTrips.startedAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    if (trips.length > 0) await closeAtMaximumFare(context, transaction, trips);
    return trips.length;
  });
}

/** Closes every overdue trip. The payment reconciliation job charges the orders that it opens. */
export async function closeOverdueTrips(context) {
  let closedCount;
  do {
    closedCount = await closeOverdueBatch(context);
  } while (closedCount === BATCH_SIZE);
}

/**
 * Returns the traveller's running trip, or null. An overdue trip is closed and charged first, so
 * that the answer does not depend on when the job last ran.
 */
export async function refreshRunningTrip(context, userId) {
  const runningTrip = await findRunningTrip(context.database, userId);
  if (!runningTrip || !isTripOverdue(runningTrip, context.clock.now())) return runningTrip;

  await context.database.transaction(async (transaction) => {
    const trip = await lockTrip(transaction, runningTrip.id);
    if (trip.status === 'in_progress') await closeAtMaximumFare(context, transaction, [trip]);
  });
  await collectFare(context, await getOwnTripRecord(context, userId, runningTrip.id));
  return null;
}

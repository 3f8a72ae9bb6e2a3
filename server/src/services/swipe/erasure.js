import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, isNull, lt, not, or } from 'drizzle-orm';
import { orders } from '../../models/orders.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { eraseSwipeOrderStops } from '../orders/accountErasure.js';

const STOP_RETENTION_DAYS = 365;
const BATCH_SIZE = 500;
const ERASED_COLUMNS = { startStop: null, endStop: null, claim: null, mailDueAt: null };
const IS_SETTLED = and(
  inArray(swipeTrips.status, ['completed', 'auto_closed']),
  or(isNull(orders.id), inArray(orders.status, ['paid', 'refunded'])),
);

function selectTripIds(transaction) {
  return transaction
    .select({ id: swipeTrips.id })
    .from(swipeTrips)
    .leftJoin(orders, eq(orders.id, swipeTrips.orderId));
}

/**
 * Whether the traveller has a running, disputed or unpaid trip, which blocks account deletion.
 * It is one query, because a charge can move between pending and failed between two.
 */
export async function hasOpenSwipeTrips(transaction, userId) {
  const trips = await selectTripIds(transaction)
    .where(and(eq(swipeTrips.userId, userId), not(IS_SETTLED)))
    .limit(1);
  return trips.length > 0;
}

/** Erases where the traveller has been. Times and fares stay for the bookkeeping. */
export async function eraseSwipeTrips(transaction, userId) {
  await transaction.update(swipeTrips).set(ERASED_COLUMNS).where(eq(swipeTrips.userId, userId));
}

function eraseExpiredBatch({ database, clock }) {
  return database.transaction(async (transaction) => {
    const trips = await selectTripIds(transaction)
      .where(
        and(
          lt(swipeTrips.startedAt, subDays(clock.now(), STOP_RETENTION_DAYS)),
          isNotNull(swipeTrips.startStop),
          IS_SETTLED,
        ),
      )
      .limit(BATCH_SIZE)
      .for('update', { of: swipeTrips, skipLocked: true });
    const tripIds = trips.map((trip) => trip.id);
    await transaction.update(swipeTrips).set(ERASED_COLUMNS).where(inArray(swipeTrips.id, tripIds));
    await eraseSwipeOrderStops(transaction, tripIds);
    return tripIds.length;
  });
}

/** Erases the stops of paid trips that are older than STOP_RETENTION_DAYS. */
export async function eraseExpiredSwipeStops(context) {
  let erasedCount;
  do {
    erasedCount = await eraseExpiredBatch(context);
  } while (erasedCount === BATCH_SIZE);
}

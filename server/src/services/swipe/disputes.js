import { and, count, eq, lt } from 'drizzle-orm';
import { findSwipeStop } from '@perron/planner/swipe/swipeStops';
import { ApiError } from '../../ApiError.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { users } from '../../models/users.js';
import { requestPartialRefund } from '../refunds/refundRequests.js';
import { getSwipeArea } from './area.js';
import { priceTrip } from './fares.js';
import { findTripOrder, isUnpaid, lockOwnTrip, lockTrip, updateTrip } from './trips.js';

const MAX_LISTED_DISPUTES = 200;

/** Returns the changes that hand `trip` to an agent. `endedAt` is null if the traveller gave none. */
export function createDisputeChanges(area, trip, { stop, endedAt, receivedAt }) {
  const { distanceMeters, fareCents } = priceTrip(area, trip, stop, receivedAt);
  const claim = { stop, endedAt, distanceMeters, fareCents };
  return { status: 'disputed', disputedAt: receivedAt, claim };
}

/** Disputes an auto-closed trip by naming the stop at which it really ended. */
export async function disputeTrip(context, userId, tripId, stopId) {
  const area = await getSwipeArea(context);
  const stop = findSwipeStop(area.network, stopId);
  if (!stop) throw new ApiError('invalid_request');

  return context.database.transaction(async (transaction) => {
    const trip = await lockOwnTrip(transaction, userId, tripId);
    if (trip.status !== 'auto_closed' || !trip.startStop)
      throw new ApiError('swipe_not_disputable');
    const receivedAt = context.clock.now();
    const changes = createDisputeChanges(area, trip, { stop, endedAt: null, receivedAt });
    const order = await findTripOrder(transaction, trip);
    return { trip: await updateTrip(transaction, trip.id, changes), order };
  });
}

/** Returns `{ trip, email }` for the oldest open disputes. */
export function listDisputedTrips({ database }) {
  return database
    .select({ trip: swipeTrips, email: users.email })
    .from(swipeTrips)
    .leftJoin(users, eq(users.id, swipeTrips.userId))
    .where(eq(swipeTrips.status, 'disputed'))
    .orderBy(swipeTrips.disputedAt)
    .limit(MAX_LISTED_DISPUTES);
}

/** Counts the traveller's trips before `trip`, and how many of those were disputed. */
export async function getDisputeHistory({ database }, trip) {
  const [history] = await database
    .select({ tripCount: count(), disputeCount: count(swipeTrips.disputedAt) })
    .from(swipeTrips)
    .where(and(eq(swipeTrips.userId, trip.userId), lt(swipeTrips.startedAt, trip.startedAt)));
  return history;
}

function getOverpaidCents(order, fareCents) {
  return order.status === 'paid' ? order.totalCents - order.refundedCents - fareCents : 0;
}

/**
 * Sets the final fare of a disputed trip inside the caller's `transaction`, and returns
 * `{ trip, refund }`. Send a non-null `refund` after commit. An unpaid trip's debt is lowered instead.
 */
export async function settleDispute(context, transaction, { tripId, fareCents, reason }) {
  const trip = await lockTrip(transaction, tripId);
  if (trip.status !== 'disputed') throw new ApiError('swipe_not_disputed');
  if (fareCents < 0 || fareCents > trip.fareCents) throw new ApiError('invalid_request');
  const order = await findTripOrder(transaction, trip);
  if (order.status === 'pending') throw new ApiError('swipe_payment_pending');

  const amountCents = getOverpaidCents(order, fareCents);
  const refund =
    amountCents > 0
      ? await requestPartialRefund(context, transaction, { orderId: order.id, amountCents, reason })
      : null;
  const isDebtWaived = isUnpaid(order) && fareCents === 0;
  const settledTrip = await updateTrip(transaction, trip.id, {
    status: 'completed',
    settledAt: context.clock.now(),
    endStop: trip.claim.stop,
    endedAt: new Date(trip.claim.endedAt ?? trip.endedAt),
    distanceMeters: trip.claim.distanceMeters,
    fareCents,
    orderId: isDebtWaived ? null : order.id,
  });
  return { trip: settledTrip, refund };
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { orders } from '../../models/orders.js';
import { paymentEvents } from '../../models/paymentEvents.js';
import { paymentMethods } from '../../models/paymentMethods.js';
import { users } from '../../models/users.js';
import { getTravellerName } from '../accounts/users.js';
import { toOrderColumns } from '../paymentMethods/savedMethods.js';

function listOpenOrPaidOrders(transaction, trips) {
  const swipeTripIds = trips.map((trip) => trip.id);
  return transaction
    .select()
    .from(orders)
    .where(
      and(
        inArray(orders.swipeTripId, swipeTripIds),
        inArray(orders.status, ['pending', 'paid', 'refunded']),
      ),
    );
}

/** Maps each user id of `trips` to `{ user, savedMethod }`, with the newest method or null. */
async function getPayers(transaction, trips) {
  const userIds = trips.map((trip) => trip.userId);
  const payers = await transaction
    .selectDistinctOn([users.id], { user: users, savedMethod: paymentMethods })
    .from(users)
    .leftJoin(
      paymentMethods,
      and(eq(paymentMethods.userId, users.id), isNull(paymentMethods.deletionDueAt)),
    )
    .where(inArray(users.id, userIds))
    .orderBy(users.id, desc(paymentMethods.number));
  return new Map(payers.map((payer) => [payer.user.id, payer]));
}

function getPaymentColumns(savedMethod, now) {
  if (savedMethod) return { ...toOrderColumns(savedMethod), paymentCheckDueAt: now };
  return {
    paymentMethod: 'card',
    status: 'failed',
    failureReason: 'payment_declined',
    failedAt: now,
  };
}

function toOrderRow(trip, { user, savedMethod }, now) {
  const { fareCents, fareClass, startedAt, endedAt } = trip;
  return {
    ...getPaymentColumns(savedMethod, now),
    userId: user.id,
    swipeTripId: trip.id,
    kind: 'swipe',
    journey: {
      from: trip.startStop,
      to: trip.endStop,
      departAt: startedAt,
      arriveAt: endedAt,
      durationMin: differenceInMinutes(endedAt, startedAt),
      legs: [],
    },
    travellers: [{ name: getTravellerName(user), fareClass, priceCents: fareCents }],
    totalCents: fareCents,
    createdAt: now,
  };
}

async function insertOrders({ clock }, transaction, trips) {
  if (trips.length === 0) return [];
  const createdAt = clock.now();
  const payers = await getPayers(transaction, trips);
  const newOrders = await transaction
    .insert(orders)
    .values(trips.map((trip) => toOrderRow(trip, payers.get(trip.userId), createdAt)))
    .returning();
  await transaction.insert(paymentEvents).values(
    newOrders.map(({ id, totalCents }) => ({
      orderId: id,
      type: 'created',
      amountCents: totalCents,
      createdAt,
    })),
  );
  return newOrders;
}

/**
 * Records the intent to charge each ended trip to its user's newest saved method, and returns one
 * order per trip. A trip that has a pending or paid order keeps that one. The caller holds the
 * row locks of the trips; after its commit, `syncPayment` or the reconciling job charges them.
 */
export async function createSwipeOrders(context, transaction, trips) {
  const existingOrders = await listOpenOrPaidOrders(transaction, trips);
  const ordersByTripId = new Map(existingOrders.map((order) => [order.swipeTripId, order]));
  const unbilledTrips = trips.filter((trip) => !ordersByTripId.has(trip.id));
  for (const order of await insertOrders(context, transaction, unbilledTrips)) {
    ordersByTripId.set(order.swipeTripId, order);
  }
  return trips.map((trip) => ordersByTripId.get(trip.id));
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { orders } from '../../models/orders.js';
import { paymentEvents } from '../../models/paymentEvents.js';
import { paymentMethods } from '../../models/paymentMethods.js';
import { users } from '../../models/users.js';
import { toOrderColumns } from '../paymentMethods/savedMethods.js';

function listOpenOrPaidOrders(transaction, charges) {
  const swipeTripIds = charges.map((charge) => charge.swipeTripId);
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

/** Maps each user id of `charges` to `{ user, savedMethod }`, with the newest method or null. */
async function getPayers(transaction, charges) {
  const userIds = charges.map((charge) => charge.userId);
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

function toOrderRow(charge, { user, savedMethod }, now) {
  const { swipeTripId, fareCents, fareClass, startedAt, endedAt } = charge;
  return {
    ...getPaymentColumns(savedMethod, now),
    userId: user.id,
    swipeTripId,
    kind: 'swipe',
    journey: {
      from: charge.startStop,
      to: charge.endStop,
      departAt: startedAt,
      arriveAt: endedAt,
      durationMin: differenceInMinutes(endedAt, startedAt),
      legs: [],
    },
    travellers: [{ name: user.displayName ?? user.email, fareClass, priceCents: fareCents }],
    totalCents: fareCents,
    createdAt: now,
  };
}

async function insertOrders({ clock }, transaction, charges) {
  if (charges.length === 0) return [];
  const createdAt = clock.now();
  const payers = await getPayers(transaction, charges);
  const newOrders = await transaction
    .insert(orders)
    .values(charges.map((charge) => toOrderRow(charge, payers.get(charge.userId), createdAt)))
    .returning();
  await transaction
    .insert(paymentEvents)
    .values(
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
 * Records the intent to charge each swipe trip to its user's newest saved method, and returns one
 * order per charge. A trip that has a pending or paid order keeps that one. The caller holds the
 * row locks of the trips; after its commit, `syncPayment` or the reconciling job charges them.
 */
export async function createSwipeOrders(context, transaction, charges) {
  const existingOrders = await listOpenOrPaidOrders(transaction, charges);
  const ordersByTripId = new Map(existingOrders.map((order) => [order.swipeTripId, order]));
  const newCharges = charges.filter((charge) => !ordersByTripId.has(charge.swipeTripId));
  for (const order of await insertOrders(context, transaction, newCharges)) {
    ordersByTripId.set(order.swipeTripId, order);
  }
  return charges.map((charge) => ordersByTripId.get(charge.swipeTripId));
}

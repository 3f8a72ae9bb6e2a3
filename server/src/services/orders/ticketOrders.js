import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, isNotNull } from 'drizzle-orm';
import { SAVABLE_PAYMENT_METHODS } from '@perron/rules/paymentMethods';
import { ApiError } from '../../ApiError.js';
import { orders } from '../../models/orders.js';
import { lockUser } from '../accounts/users.js';
import { createKeyedHash } from '../hashing.js';
import { getSavedMethod, toOrderColumns } from '../paymentMethods/savedMethods.js';
import { assertNotThrottled } from '../payments/declineThrottle.js';
import { assertAllowedReturnUrl } from '../payments/pageLinks.js';
import { assertMethodOffered, assertMinimumReached } from '../payments/paymentOptions.js';
import { quoteOrder } from './orderQuotes.js';
import { findOrder, recordEvent } from './orderRows.js';
import { syncPayment } from './payments.js';

const FIRST_CHECK_DELAY_SECONDS = 15;
// An unpaid order costs about 50 calls to the provider, whose rate limit all travellers share.
const MAX_UNSETTLED_ORDERS = 40;

function findOrderByKey(database, { userId, idempotencyKey }) {
  return findOrder(
    database,
    and(eq(orders.userId, userId), eq(orders.idempotencyKey, idempotencyKey)),
  );
}

async function assertBelowUnsettledLimit(transaction, userId) {
  const orderCount = await transaction.$count(
    orders,
    and(eq(orders.userId, userId), isNotNull(orders.paymentCheckDueAt)),
  );
  if (orderCount >= MAX_UNSETTLED_ORDERS) throw new ApiError('rate_limited');
}

async function getPaymentColumns(
  transaction,
  userId,
  { paymentMethod, savedMethodId, saveMethod },
) {
  if (!savedMethodId) {
    return {
      paymentMethod,
      saveMethod: saveMethod && SAVABLE_PAYMENT_METHODS.includes(paymentMethod),
    };
  }
  const savedMethod = await getSavedMethod(transaction, userId, savedMethodId);
  if (savedMethod.paymentMethod !== paymentMethod) throw new ApiError('payment_method_unavailable');
  return toOrderColumns(savedMethod);
}

async function insertOrder(context, user, request, identity) {
  assertMethodOffered(context, request.paymentMethod);
  assertAllowedReturnUrl(context, request.returnUrl);
  await assertNotThrottled(context, user.id);
  const quote = await quoteOrder(context, user, request);
  assertMinimumReached(request.paymentMethod, quote.totalCents);

  return context.database.transaction(async (transaction) => {
    // Serializes with a double tap, the removal of the saved method and account deletion.
    await lockUser(transaction, user.id);
    const concurrentOrder = await findOrderByKey(transaction, identity);
    if (concurrentOrder) return concurrentOrder;
    await assertBelowUnsettledLimit(transaction, user.id);

    const now = context.clock.now();
    const [order] = await transaction
      .insert(orders)
      .values({
        ...identity,
        ...quote,
        ...(await getPaymentColumns(transaction, user.id, request)),
        kind: 'tickets',
        returnUrl: request.returnUrl,
        createdAt: now,
        paymentCheckDueAt: addSeconds(now, FIRST_CHECK_DELAY_SECONDS),
      })
      .returning();
    await recordEvent(context, transaction, order.id, {
      type: 'created',
      amountCents: order.totalCents,
    });
    return order;
  });
}

/** Commits the order, or finds the one with the same `idempotencyKey`, and then starts its payment. */
export async function createTicketOrder(context, user, idempotencyKey, request) {
  const requestHash = createKeyedHash(context, ['order', request]);
  const identity = { userId: user.id, idempotencyKey, requestHash };
  const storedOrder =
    (await findOrderByKey(context.database, identity)) ??
    (await insertOrder(context, user, request, identity));
  if (storedOrder.requestHash !== requestHash) {
    throw new ApiError('idempotency_conflict', { orderId: storedOrder.id });
  }
  if (storedOrder.status !== 'pending' || storedOrder.paymentIntentId) return storedOrder;

  const order = await syncPayment(context, storedOrder);
  // A saved method may have been charged, so its order stays pending for the app to poll.
  const lacksRedirect =
    order.status === 'pending' && !order.paymentIntentId && !order.savedMethodId;
  if (lacksRedirect) throw new ApiError('payment_unavailable');
  return order;
}

import { eq } from 'drizzle-orm';
import { getRefundError } from '@perron/rules/orders';
import { ApiError } from '../../ApiError.js';
import { refunds } from '../../models/refunds.js';
import { tickets } from '../../models/tickets.js';
import { getUserOrder, lockOrder, recordEvent, updateOrder } from '../orders/orderRows.js';
import { sendRefund } from './refundDelivery.js';

/** Records that `amountCents` of the locked `order` is owed. `sendRefund` or the job pays it. */
export async function queueRefund(context, transaction, order, { origin, amountCents, reason }) {
  const now = context.clock.now();
  await updateOrder(transaction, order.id, { refundedCents: order.refundedCents + amountCents });
  await recordEvent(context, transaction, order.id, {
    type: 'refund_requested',
    amountCents,
    detail: origin,
  });
  const [refund] = await transaction
    .insert(refunds)
    .values({ orderId: order.id, origin, amountCents, reason, createdAt: now, attemptDueAt: now })
    .returning();
  return refund;
}

/** Sets the locked order and its tickets to refunded. */
export async function markRefunded(transaction, orderId) {
  await transaction.update(tickets).set({ status: 'refunded' }).where(eq(tickets.orderId, orderId));
  await updateOrder(transaction, orderId, { status: 'refunded', arrivalCheckDueAt: null });
}

/** Voids the tickets and queues the whole amount. Travellers and agents share this rule. */
export async function requestOrderRefund(context, transaction, { orderId, origin, reason }) {
  const order = await lockOrder(transaction, orderId);
  // The clock is read after the lock is granted, so waiting for it cannot outrun validFrom.
  const refundError = getRefundError(order, context.clock.now());
  if (refundError) throw new ApiError(refundError);

  await markRefunded(transaction, orderId);
  return queueRefund(context, transaction, order, {
    origin,
    amountCents: order.totalCents,
    reason,
  });
}

/** Queues part of a paid swipe order, for a dispute that an agent settles. */
export async function requestPartialRefund(context, transaction, { orderId, amountCents, reason }) {
  const order = await lockOrder(transaction, orderId);
  const remainingCents = order.capturedCents - order.refundedCents;
  const isPaidSwipeOrder = order.kind === 'swipe' && order.status === 'paid';
  if (!isPaidSwipeOrder || amountCents <= 0 || amountCents > remainingCents) {
    throw new ApiError('not_refundable');
  }

  if (amountCents === remainingCents) await markRefunded(transaction, orderId);
  return queueRefund(context, transaction, order, { origin: 'agent', amountCents, reason });
}

export async function refundUserOrder(context, userId, orderId) {
  const { database } = context;
  const order = await getUserOrder(database, userId, orderId);
  const refund = await database.transaction((transaction) =>
    requestOrderRefund(context, transaction, { orderId: order.id, origin: 'traveller' }),
  );
  await sendRefund(context, refund.id);
  return getUserOrder(database, userId, orderId);
}

// Each action commits with its audit entry. The payment provider is called after the commit.
import { resolvePaymentReview } from '../orders/orderReviews.js';
import { getRefund, markRefundManual, sendRefund } from '../refunds/refundDelivery.js';
import { requestOrderRefund } from '../refunds/refundRequests.js';
import { settleDispute } from '../swipe/disputes.js';
import { recordAction } from './auditLog.js';

export async function refundOrder(context, agent, { orderId, reason }) {
  const refundId = await context.database.transaction(async (transaction) => {
    const refund = await requestOrderRefund(context, transaction, {
      orderId,
      origin: 'agent',
      reason,
    });
    await recordAction(context, transaction, agent, {
      action: 'order_refunded',
      orderId,
      amountCents: refund.amountCents,
      note: reason,
    });
    return refund.id;
  });
  await sendRefund(context, refundId);
}

export async function settleTrip(context, agent, { tripId, fareCents, reason }) {
  const refundId = await context.database.transaction(async (transaction) => {
    const { trip, refund } = await settleDispute(context, transaction, {
      tripId,
      fareCents,
      reason,
    });
    await recordAction(context, transaction, agent, {
      action: 'dispute_settled',
      orderId: trip.orderId,
      swipeTripId: tripId,
      amountCents: fareCents,
      note: reason,
    });
    return refund?.id;
  });
  if (refundId) await sendRefund(context, refundId);
}

export async function retryRefund(context, agent, refundId) {
  const { database } = context;
  const { orderId, amountCents } = await getRefund(database, refundId);
  await recordAction(context, database, agent, { action: 'refund_retried', orderId, amountCents });
  await sendRefund(context, refundId);
}

export async function stopRefundRetries(context, agent, refundId) {
  await context.database.transaction(async (transaction) => {
    const { orderId, amountCents } = await markRefundManual(context, transaction, refundId);
    await recordAction(context, transaction, agent, {
      action: 'refund_manual',
      orderId,
      amountCents,
    });
  });
}

export async function closePaymentReview(context, agent, orderId) {
  await context.database.transaction(async (transaction) => {
    await resolvePaymentReview(context, transaction, orderId);
    await recordAction(context, transaction, agent, { action: 'payment_reviewed', orderId });
  });
}

import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { orders } from '../../models/orders.js';
import { refunds } from '../../models/refunds.js';
import { lockOrder, recordEvent, updateOrder } from './orderRows.js';

const MAX_CASE_COUNT = 200;
const IS_PAYMENT_CASE = isNotNull(orders.reviewReason);
const IS_REFUND_CASE = and(isNotNull(refunds.attemptDueAt), gt(refunds.attemptCount, 0));

export async function countReviewCases({ database }) {
  const paymentCount = await database.$count(orders, IS_PAYMENT_CASE);
  return paymentCount + (await database.$count(refunds, IS_REFUND_CASE));
}

/** Returns the payments with an unknown outcome and the refunds that did not complete at once. */
export async function listReviewCases({ database }) {
  return {
    payments: await database
      .select()
      .from(orders)
      .where(IS_PAYMENT_CASE)
      .orderBy(orders.createdAt)
      .limit(MAX_CASE_COUNT),
    refunds: await database
      .select({ refund: refunds, order: orders })
      .from(refunds)
      .innerJoin(orders, eq(orders.id, refunds.orderId))
      .where(IS_REFUND_CASE)
      .orderBy(refunds.createdAt)
      .limit(MAX_CASE_COUNT),
  };
}

/** Closes a case that an agent has checked at the provider. A pending order is cancelled. */
export async function resolvePaymentReview(context, transaction, orderId) {
  const order = await lockOrder(transaction, orderId);
  if (!order.reviewReason) return order;
  await recordEvent(context, transaction, orderId, { type: 'review_resolved' });
  const status = order.status === 'pending' ? 'cancelled' : order.status;
  return updateOrder(transaction, orderId, { status, reviewReason: null });
}

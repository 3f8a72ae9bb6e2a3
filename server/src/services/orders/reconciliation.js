import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { processDueRows } from '../../database/processDueRows.js';
import { orders } from '../../models/orders.js';
import { cancelOrder } from './orderCancellation.js';
import { lockOrder, recordEvent, updateOrder } from './orderRows.js';
import { applyPaymentOutcome } from './paymentOutcomes.js';
import {
  cancelIfNeverStarted,
  fetchPaymentOutcome,
  hasRequestIdExpired,
  isOverdue,
} from './payments.js';

const PAYMENT_QUEUE = { table: orders, dueColumn: 'paymentCheckDueAt', leaseSeconds: 30 };
const APP_POLL_MINUTES = 3;

function getCheckIntervalSeconds(order, now) {
  if (order.status !== 'pending') return 30 * 60;
  return differenceInMinutes(now, order.createdAt) < APP_POLL_MINUTES ? 15 : 60;
}

/** Checks end with the request id's lifetime. An outcome that is unknown by then goes to staff. */
function scheduleNextCheck(context, orderId, isOutcomeUnknown) {
  return context.database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const now = context.clock.now();
    if (!order.paymentCheckDueAt) return;

    if (!hasRequestIdExpired(order, now)) {
      const paymentCheckDueAt = addSeconds(now, getCheckIntervalSeconds(order, now));
      await updateOrder(transaction, orderId, { paymentCheckDueAt });
      return;
    }

    const reviewReason = isOutcomeUnknown || order.status === 'pending' ? 'unknown_outcome' : null;
    await updateOrder(transaction, orderId, { paymentCheckDueAt: null, reviewReason });
    if (reviewReason) await recordEvent(context, transaction, orderId, { type: 'review_needed' });
  });
}

async function reconcileOrder(context, claimedOrder) {
  const order = await cancelIfNeverStarted(context, claimedOrder);
  const outcome = await fetchPaymentOutcome(context, order);
  const updatedOrder = outcome ? await applyPaymentOutcome(context, order.id, outcome) : order;
  if (isOverdue(updatedOrder, context.clock.now())) await cancelOrder(context, order.id, 'timeout');
  if (updatedOrder.paymentCheckDueAt) {
    await scheduleNextCheck(context, order.id, !outcome || outcome.status === 'processing');
  }
}

/** Settles the orders that no webhook and no browser return has, and cancels the overdue ones. */
export function reconcilePayments(context) {
  return processDueRows(context, PAYMENT_QUEUE, reconcileOrder);
}

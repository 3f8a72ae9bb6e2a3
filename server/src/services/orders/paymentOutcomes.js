import { storeSavedMethod } from '../paymentMethods/savedMethods.js';
import { CURRENCY } from '../payments/providerCalls.js';
import { recordProviderRefund } from '../refunds/providerRefunds.js';
import { queueRefund } from '../refunds/refundRequests.js';
import { issueTickets } from '../tickets/ticketIssuing.js';
import { lockOrder, recordEvent, updateOrder } from './orderRows.js';
import { sendReceiptInBackground } from './receipts.js';

async function recordStart(context, transaction, order, { paymentId, redirectUrl }) {
  await recordEvent(context, transaction, order.id, { type: 'payment_started', detail: paymentId });
  return updateOrder(transaction, order.id, { paymentIntentId: paymentId, redirectUrl });
}

async function failIfPending(context, transaction, order, failureReason) {
  if (order.status !== 'pending') return;
  await recordEvent(context, transaction, order.id, { type: 'failed', detail: failureReason });
  await updateOrder(transaction, order.id, {
    status: 'failed',
    failureReason,
    failedAt: context.clock.now(),
  });
}

async function recordDecline(context, transaction, order, { declineReason, declineCode }) {
  // The provider's own code tells a misconfigured merchant account from a declined card.
  context.logger.info({ orderId: order.id, declineReason, declineCode }, 'Payment declined');
  await failIfPending(context, transaction, order, declineReason);
  return updateOrder(transaction, order.id, { paymentCheckDueAt: null, reviewReason: null });
}

/** Returns why `capture` cannot pay for `order`, or null if it can. */
function getCaptureMismatch(order, capture, now) {
  if (order.status !== 'pending') return `order_${order.status}`;
  if (capture.amountCents !== order.totalCents || capture.currency !== CURRENCY)
    return 'wrong_amount';
  return order.validUntil && now >= order.validUntil ? 'tickets_expired' : null;
}

function toCaptureColumns({ capture, cardLast4 }) {
  return {
    captureId: capture.id,
    capturedCents: capture.amountCents,
    capturedCurrency: capture.currency,
    cardLast4,
    paymentCheckDueAt: null,
    reviewReason: null,
  };
}

async function acceptCapture(context, transaction, order, outcome) {
  const now = context.clock.now();
  await recordEvent(context, transaction, order.id, {
    type: 'paid',
    amountCents: order.totalCents,
    detail: outcome.capture.id,
  });
  if (order.kind === 'tickets') await issueTickets(context, transaction, order);
  if (order.saveMethod && outcome.savedMethod) {
    await storeSavedMethod(context, transaction, order.userId, outcome.savedMethod);
  }
  return updateOrder(transaction, order.id, {
    ...toCaptureColumns(outcome),
    status: 'paid',
    paidAt: now,
    receiptDueAt: now,
    arrivalCheckDueAt: order.validFrom,
  });
}

async function refundCapture(context, transaction, order, outcome, mismatch) {
  const { amountCents } = outcome.capture;
  await recordEvent(context, transaction, order.id, {
    type: 'unexpected_payment',
    amountCents,
    detail: mismatch,
  });
  await failIfPending(context, transaction, order, 'payment_returned');
  const capturedOrder = await updateOrder(transaction, order.id, toCaptureColumns(outcome));
  await queueRefund(context, transaction, capturedOrder, {
    origin: 'automatic',
    amountCents,
    reason: mismatch,
  });
  return lockOrder(transaction, order.id);
}

function recordCapture(context, transaction, order, outcome) {
  const mismatch = getCaptureMismatch(order, outcome.capture, context.clock.now());
  return mismatch
    ? refundCapture(context, transaction, order, outcome, mismatch)
    : acceptCapture(context, transaction, order, outcome);
}

/**
 * Applies what the provider says about a payment, under the order's row lock. This is the only way
 * in which an order becomes paid. Repeated and outdated outcomes change nothing.
 */
export async function applyPaymentOutcome(context, orderId, outcome) {
  if (outcome.status === 'captured' && outcome.orderId !== orderId) {
    throw new Error(`Payment ${outcome.paymentId} is for order ${outcome.orderId}, not ${orderId}`);
  }

  const updatedOrder = await context.database.transaction(async (transaction) => {
    let order = await lockOrder(transaction, orderId);
    if (outcome.paymentId && !order.paymentIntentId) {
      order = await recordStart(context, transaction, order, outcome);
    }
    if (outcome.status === 'declined' && !order.captureId) {
      order = await recordDecline(context, transaction, order, outcome);
    }
    if (outcome.status === 'captured' && !order.captureId) {
      order = await recordCapture(context, transaction, order, outcome);
    }
    for (const providerRefund of outcome.refunds ?? []) {
      order = await recordProviderRefund(context, transaction, order, providerRefund);
    }
    return order;
  });

  if (updatedOrder.receiptDueAt) sendReceiptInBackground(context, orderId);
  return updatedOrder;
}

import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { processDueRows } from '../../database/processDueRows.js';
import { orders } from '../../models/orders.js';
import { refunds } from '../../models/refunds.js';
import { getOrder, lockOrder, recordEvent } from '../orders/orderRows.js';
import { callProvider } from '../payments/providerCalls.js';

const REFUND_QUEUE = { table: refunds, dueColumn: 'attemptDueAt', leaseSeconds: 60 };
const MAX_RETRY_DELAY_MINUTES = 6 * 60;
const NO_ANSWER_ERROR = 'No answer from the provider';

export async function getRefund(database, refundId) {
  const [refund] = await database.select().from(refunds).where(eq(refunds.id, refundId));
  if (!refund) throw new ApiError('not_found');
  return refund;
}

async function updateRefund(transaction, refundId, changes) {
  await transaction.update(refunds).set(changes).where(eq(refunds.id, refundId));
}

/** Marks the pending `refund` as paid out. The caller holds the lock of its order. */
export async function completeRefund(context, transaction, refund, providerRefundId) {
  await updateRefund(transaction, refund.id, {
    status: 'completed',
    providerRefundId,
    lastError: null,
    completedAt: context.clock.now(),
    attemptDueAt: null,
  });
  await recordEvent(context, transaction, refund.orderId, {
    type: 'refund_completed',
    amountCents: refund.amountCents,
    detail: providerRefundId,
  });
}

function getRetryColumns(result) {
  if (!result) return { lastError: NO_ANSWER_ERROR };
  if (result.status === 'pending')
    return { providerRefundId: result.id, lastError: 'Delayed by the provider' };
  // Under the same request id, the provider would only repeat its refusal.
  return { requestId: randomUUID(), providerRefundId: null, lastError: result.error };
}

async function scheduleRetry(context, transaction, refund, result) {
  const delayMinutes = Math.min(2 ** refund.attemptCount, MAX_RETRY_DELAY_MINUTES);
  await updateRefund(transaction, refund.id, {
    ...getRetryColumns(result),
    attemptCount: refund.attemptCount + 1,
    attemptDueAt: addMinutes(context.clock.now(), delayMinutes),
  });
  if (result?.status === 'refused' && result.error !== refund.lastError) {
    await recordEvent(context, transaction, refund.orderId, {
      type: 'refund_refused',
      detail: result.error,
    });
  }
}

async function fetchRefundResult(context, refund) {
  if (refund.providerRefundId) {
    return callProvider(context, (provider) => provider.getRefund(refund.providerRefundId));
  }
  const order = await getOrder(context.database, eq(orders.id, refund.orderId));
  return callProvider(context, (provider) =>
    provider.createRefund({
      refundId: refund.id,
      requestId: refund.requestId,
      captureId: order.captureId,
      amountCents: refund.amountCents,
      currency: order.capturedCurrency,
    }),
  );
}

async function attemptRefund(context, attemptedRefund) {
  const result = await fetchRefundResult(context, attemptedRefund);
  await context.database.transaction(async (transaction) => {
    await lockOrder(transaction, attemptedRefund.orderId);
    const refund = await getRefund(transaction, attemptedRefund.id);
    if (refund.status !== 'pending') return;

    if (result?.status === 'completed') {
      await completeRefund(context, transaction, refund, result.id);
    } else if (refund.requestId === attemptedRefund.requestId) {
      await scheduleRetry(context, transaction, refund, result);
    }
  });
}

/** Makes one attempt to pay out a pending refund. Call it outside any transaction. */
export async function sendRefund(context, refundId) {
  const refund = await getRefund(context.database, refundId);
  if (refund.status === 'pending') await attemptRefund(context, refund);
}

/** Whether the provider's last answer was a refusal, so that no money is on its way. */
export function isRefused({ status, providerRefundId, lastError }) {
  return status === 'pending' && !providerRefundId && ![null, NO_ANSWER_ERROR].includes(lastError);
}

/** Ends the retries of a refused refund that staff will pay by other means, and returns it. */
export async function markRefundManual(context, transaction, refundId) {
  const { orderId, amountCents } = await getRefund(transaction, refundId);
  await lockOrder(transaction, orderId);
  const refund = await getRefund(transaction, refundId);
  if (!isRefused(refund)) throw new ApiError('already_refunded');

  await updateRefund(transaction, refundId, { status: 'manual', attemptDueAt: null });
  await recordEvent(context, transaction, orderId, { type: 'refund_manual', amountCents });
  return refund;
}

export function sendDueRefunds(context) {
  return processDueRows(context, REFUND_QUEUE, attemptRefund);
}

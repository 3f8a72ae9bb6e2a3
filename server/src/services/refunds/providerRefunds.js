import { and, eq, sum } from 'drizzle-orm';
import { refunds } from '../../models/refunds.js';
import { recordEvent, updateOrder } from '../orders/orderRows.js';
import { completeRefund } from './refundDelivery.js';
import { markRefunded } from './refundRequests.js';

async function supersedeRefundsIfRepaid(transaction, order) {
  const matchStatus = (status) => and(eq(refunds.orderId, order.id), eq(refunds.status, status));
  const [{ repaidCents }] = await transaction
    .select({ repaidCents: sum(refunds.amountCents).mapWith(Number) })
    .from(refunds)
    .where(matchStatus('completed'));
  if (repaidCents < order.capturedCents) return;
  await transaction
    .update(refunds)
    .set({ status: 'superseded', attemptDueAt: null })
    .where(matchStatus('pending'));
}

async function recordExternalRefund(
  context,
  transaction,
  order,
  { id, amountCents, isChargeback },
) {
  const now = context.clock.now();
  await transaction.insert(refunds).values({
    orderId: order.id,
    origin: isChargeback ? 'chargeback' : 'provider',
    status: 'completed',
    amountCents,
    providerRefundId: id,
    createdAt: now,
    completedAt: now,
  });
  const type = isChargeback ? 'chargeback' : 'provider_refund';
  await recordEvent(context, transaction, order.id, { type, amountCents, detail: id });
  await supersedeRefundsIfRepaid(transaction, order);

  const refundedCents = Math.min(order.refundedCents + amountCents, order.capturedCents);
  const isVoid = order.kind === 'tickets' || refundedCents === order.capturedCents;
  if (order.status === 'paid' && isVoid) await markRefunded(transaction, order.id);
  return updateOrder(transaction, order.id, { refundedCents });
}

/**
 * Records a completed refund that the provider reports for the locked `order`: one of ours, one
 * made in the provider's dashboard, or a chargeback. Returns the order.
 */
export async function recordProviderRefund(context, transaction, order, providerRefund) {
  const orderRefunds = await transaction
    .select()
    .from(refunds)
    .where(eq(refunds.orderId, order.id));
  const knownRefund = orderRefunds.find(
    (refund) =>
      refund.providerRefundId === providerRefund.id ||
      (refund.status === 'pending' && refund.id === providerRefund.refundId),
  );
  if (!knownRefund) return recordExternalRefund(context, transaction, order, providerRefund);

  if (knownRefund.status === 'pending') {
    await completeRefund(context, transaction, knownRefund, providerRefund.id);
  }
  return order;
}

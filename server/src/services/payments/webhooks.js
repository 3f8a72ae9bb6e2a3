import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { orders } from '../../models/orders.js';
import { findOrder } from '../orders/orderRows.js';
import { applyPaymentOutcome } from '../orders/paymentOutcomes.js';
import { fetchPaymentOutcome } from '../orders/payments.js';
import { callProvider } from './providerCalls.js';

function findEventOrder(database, { orderId, captureId }) {
  if (z.guid().safeParse(orderId).success) return findOrder(database, eq(orders.id, orderId));
  return captureId ? findOrder(database, eq(orders.captureId, captureId)) : null;
}

/**
 * An event only says which payment to read back, so its order of arrival does not matter. A refund
 * or chargeback is taken from the event itself, since the provider's payment may not list it.
 */
export async function handleWebhook(context, { headers, rawBody }) {
  const event = await callProvider(context, (provider) =>
    provider.verifyWebhook({ headers, rawBody }),
  );
  if (!event) throw new ApiError('payment_unavailable');
  if (!event.isVerified) throw new ApiError('invalid_request');

  // The merchant account can also take payments that are not Perron's.
  const order = await findEventOrder(context.database, event);
  if (!order) return;

  const paymentIntentId = order.paymentIntentId ?? event.paymentId;
  const outcome = await fetchPaymentOutcome(context, { ...order, paymentIntentId });
  // The 503 makes the provider deliver the event again.
  if (!outcome) throw new ApiError('payment_unavailable');

  const refunds = [...(event.refunds ?? []), ...(outcome.refunds ?? [])];
  await applyPaymentOutcome(context, order.id, { ...outcome, refunds });
}

import { getSuccessBody } from './client.js';
import { findLink, toCompletedRefund } from './resources.js';

function getTransmission(headers) {
  return {
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  };
}

async function isAuthentic(client, webhookId, { headers, rawBody }) {
  const fields = { ...getTransmission(headers), webhook_id: webhookId };
  if (Object.values(fields).includes(undefined)) return false;

  // The signature covers the event's bytes, which parsing and serializing again would change.
  const response = await client.request('POST', '/v1/notifications/verify-webhook-signature', {
    rawBody: `${JSON.stringify(fields).slice(0, -1)},"webhook_event":${rawBody}}`,
  });
  return response.status !== 400 && getSuccessBody(response).verification_status === 'SUCCESS';
}

function describeRefundEvent(refund, isChargeback) {
  const captureUrl = findLink(refund, ['up']);
  const isCompleted = isChargeback || refund.status === 'COMPLETED';
  return {
    orderId: refund.custom_id,
    captureId: captureUrl?.split('/').at(-1),
    refunds: isCompleted ? [{ ...toCompletedRefund(refund), isChargeback }] : [],
  };
}

function describeEvent({ event_type: type, resource }) {
  switch (type) {
    case 'CHECKOUT.ORDER.APPROVED':
      return { orderId: resource.purchase_units?.[0]?.custom_id, paymentId: resource.id };
    case 'CHECKOUT.PAYMENT-APPROVAL.REVERSED':
      return { orderId: resource.purchase_units?.[0]?.custom_id, paymentId: resource.order_id };
    case 'PAYMENT.CAPTURE.COMPLETED':
    case 'PAYMENT.CAPTURE.PENDING':
    case 'PAYMENT.CAPTURE.DENIED':
    case 'PAYMENT.CAPTURE.DECLINED':
      return {
        orderId: resource.custom_id,
        paymentId: resource.supplementary_data?.related_ids?.order_id,
      };
    case 'PAYMENT.CAPTURE.REFUNDED':
      return describeRefundEvent(resource, false);
    case 'PAYMENT.CAPTURE.REVERSED':
      return describeRefundEvent(resource, true);
    default:
      return {};
  }
}

/** `delivery.rawBody` must be one valid JSON value, which the body parser has checked. */
export async function verifyWebhook(client, webhookId, delivery) {
  if (!(await isAuthentic(client, webhookId, delivery))) return { isVerified: false };
  return { isVerified: true, ...describeEvent(JSON.parse(delivery.rawBody)) };
}

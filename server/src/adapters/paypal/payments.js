import { getIssue, getSuccessBody } from './client.js';
import { toDecline, toOutcome } from './orderOutcomes.js';
import { buildOrderRequest } from './orderRequests.js';

const ORDERS_PATH = '/v2/checkout/orders';

// A 422 with one of these issues does not mean that no money has moved, or that none will.
const INCONCLUSIVE_ISSUES = [
  'DUPLICATE_INVOICE_ID',
  'DUPLICATE_REQUEST_ID',
  'ORDER_ALREADY_CAPTURED',
  'ORDER_COMPLETION_IN_PROGRESS',
  'ORDER_NOT_APPROVED',
  'PREVIOUS_REQUEST_IN_PROGRESS',
];

function isDecline(response) {
  return response.status === 422 && !INCONCLUSIVE_ISSUES.includes(getIssue(response));
}

export async function createPayment(client, payment) {
  const response = await client.request('POST', ORDERS_PATH, {
    requestId: payment.orderId,
    body: buildOrderRequest(payment),
  });
  // A 400 or 403 refuses this request for good, as when the payer has revoked a saved method.
  if (isDecline(response) || [400, 403].includes(response.status))
    return toDecline(getIssue(response));

  const outcome = toOutcome(getSuccessBody(response));
  if (outcome.status !== 'awaiting_payer') return outcome;
  if (payment.isMerchantInitiated)
    return { paymentId: outcome.paymentId, ...toDecline('PAYER_ACTION_REQUIRED') };

  const needsCardForm = payment.paymentMethod === 'card' && !payment.savedMethodToken;
  return needsCardForm ? { ...outcome, redirectUrl: payment.links.cardFormUrl } : outcome;
}

export async function getPayment(client, paymentId) {
  const response = await client.request('GET', `${ORDERS_PATH}/${paymentId}`);
  // PayPal deletes an order that stays unpaid.
  if (response.status === 404 && response.body.name === 'RESOURCE_NOT_FOUND')
    return { paymentId, ...toDecline() };
  return toOutcome(getSuccessBody(response));
}

export async function capturePayment(client, paymentId) {
  const response = await client.request('POST', `${ORDERS_PATH}/${paymentId}/capture`, {
    requestId: `capture-${paymentId}`,
    body: {},
  });
  if (isDecline(response)) return { paymentId, ...toDecline(getIssue(response)) };
  if (getIssue(response) === 'ORDER_ALREADY_CAPTURED') return getPayment(client, paymentId);
  return toOutcome(getSuccessBody(response));
}

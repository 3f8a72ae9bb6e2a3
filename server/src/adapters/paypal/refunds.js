import { getIssue, getSuccessBody } from './client.js';
import { toAmount } from './resources.js';

const REFUSAL_STATUSES = [400, 403, 404, 422];

function toRefundResult({ id, status }) {
  if (status === 'COMPLETED') return { id, status: 'completed' };
  if (status === 'FAILED' || status === 'CANCELLED') return { status: 'refused', error: status };
  return { id, status: 'pending' };
}

export async function createRefund(
  client,
  { refundId, requestId, captureId, amountCents, currency },
) {
  const response = await client.request('POST', `/v2/payments/captures/${captureId}/refund`, {
    requestId,
    body: { amount: toAmount(amountCents, currency), invoice_id: refundId },
  });
  if (REFUSAL_STATUSES.includes(response.status))
    return { status: 'refused', error: getIssue(response) };
  return toRefundResult(getSuccessBody(response));
}

export async function getRefund(client, providerRefundId) {
  const response = await client.request('GET', `/v2/payments/refunds/${providerRefundId}`);
  return toRefundResult(getSuccessBody(response));
}

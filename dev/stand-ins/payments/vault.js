import { randomUUID } from 'node:crypto';

/**
 * Returns a saved method for `source`, which is `{ paymentMethod, last4, declineReason }`.
 * Its token holds the source, so that it still works after the dev server restarts.
 */
export function createSavedMethod({ paymentMethod, last4 = null, declineReason }, customerId) {
  const content = JSON.stringify({ id: randomUUID(), paymentMethod, last4, declineReason });
  return {
    token: Buffer.from(content).toString('base64url'),
    customerId: customerId ?? randomUUID(),
    paymentMethod,
    brand: paymentMethod === 'card' ? 'visa' : null,
    last4,
  };
}

export function readSavedSource(token) {
  return JSON.parse(Buffer.from(token, 'base64url'));
}

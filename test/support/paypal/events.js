import { createHmac, randomBytes } from 'node:crypto';
import { createId } from './resources.js';

/** The fake's webhooks. An event is only sent when a test delivers it. */
export function createEventLog(webhookId) {
  const secret = randomBytes(32);
  const eventsByPaymentId = new Map();
  const listeners = [];

  function signBody(rawBody) {
    return `S${createHmac('sha256', secret).update(rawBody).digest('hex')}`;
  }

  function list(paymentId) {
    return eventsByPaymentId.get(paymentId) ?? [];
  }

  function record(paymentId, type, resource) {
    // Indented, so that a server that serializes the event again fails the verification.
    const rawBody = JSON.stringify({ id: createId(), event_type: type, resource }, null, 1);
    const headers = {
      'Content-Type': 'application/json',
      'PayPal-Auth-Algo': 'SHA256withRSA',
      'PayPal-Cert-Url': 'https://paypal.example/certificate',
      'PayPal-Transmission-Id': createId(),
      'PayPal-Transmission-Sig': signBody(rawBody),
      'PayPal-Transmission-Time': new Date().toISOString(),
    };
    const event = { type, rawBody, headers };
    eventsByPaymentId.set(paymentId, [...list(paymentId), event]);
    for (const listener of listeners) listener(event);
  }

  function verifySignature({ body, rawBody }) {
    const [, rawEvent] = /"webhook_event":(.*)\}$/s.exec(rawBody);
    const isAuthentic =
      body.webhook_id === webhookId && body.transmission_sig === signBody(rawEvent);
    return { status: 200, body: { verification_status: isAuthentic ? 'SUCCESS' : 'FAILURE' } };
  }

  return { list, record, verifySignature, subscribe: (listener) => listeners.push(listener) };
}

/** Posts `event` to the server at `serverUrl` and returns the HTTP status. */
export async function deliverEvent(serverUrl, { headers, rawBody }) {
  const response = await fetch(`${serverUrl}/api/payments/webhook`, {
    method: 'POST',
    headers,
    body: rawBody,
  });
  await response.arrayBuffer();
  return response.status;
}

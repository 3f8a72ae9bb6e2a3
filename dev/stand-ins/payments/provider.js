import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { CURRENCY } from '@perron/server/services/payments/providerCalls';
import { createSavedMethod, readSavedSource } from './vault.js';

export const PAGE_PATH = '/test-payments';
const WEBHOOK_SECRET = randomBytes(32);

/** Returns the headers that make `rawBody` an authentic webhook of the stand-in. */
export function signWebhook(rawBody) {
  return { signature: createHmac('sha256', WEBHOOK_SECRET).update(rawBody).digest('hex') };
}

/**
 * An in-memory payment provider. A session is a payment or a method setup. `provider` is the part
 * for the server; the other members are the payer's side, for the payment page and for tests.
 */
export function createPaymentStandIn({ url, publicUrl }) {
  const sessions = new Map();

  function openSession(requestId, details) {
    const id = `test-${requestId}`;
    const redirectUrl = `${publicUrl}${PAGE_PATH}/${id}`;
    if (!sessions.has(id))
      sessions.set(id, { ...details, id, redirectUrl, status: 'awaiting_payer' });
    return sessions.get(id);
  }

  /** Records the payer's answer. `source` is `{ paymentMethod, last4, declineReason }`. */
  function authorize(session, source) {
    if (session.status !== 'awaiting_payer') return;
    const isDeclined = session.orderId ? source.declineReason : source.isSetupDeclined;
    session.source = source;
    session.status = isDeclined ? 'declined' : 'approved';
    session.savedMethod = createSavedMethod(source, session.customerId);
  }

  function capture(session) {
    if (session.status !== 'approved') return;
    session.status = 'captured';
    session.capture = { id: randomUUID(), amountCents: session.amountCents, currency: CURRENCY };
  }

  async function getPayment(paymentId) {
    const session = sessions.get(paymentId);
    if (!session) return { paymentId, status: 'declined', declineReason: 'payment_declined' };
    const { orderId, status, redirectUrl, savedMethod, source } = session;
    const payerDetails = {
      savedMethod,
      cardLast4: source?.last4,
      declineReason: source?.declineReason,
    };
    return { paymentId, orderId, status, redirectUrl, capture: session.capture, ...payerDetails };
  }

  async function sendWebhook(session) {
    const body = JSON.stringify({ orderId: session.orderId, paymentId: session.id });
    const headers = { 'Content-Type': 'application/json', ...signWebhook(body) };
    await fetch(`${url}/api/payments/webhook`, { method: 'POST', headers, body });
  }

  const provider = {
    getPayment,
    async createPayment(payment) {
      const session = openSession(payment.orderId, payment);
      if (payment.savedMethodToken) {
        authorize(session, readSavedSource(payment.savedMethodToken));
        capture(session);
      }
      return getPayment(session.id);
    },
    async capturePayment(paymentId) {
      capture(sessions.get(paymentId));
      return getPayment(paymentId);
    },
    createRefund: async ({ requestId }) => ({ id: `test-${requestId}`, status: 'completed' }),
    getRefund: async (id) => ({ id, status: 'completed' }),
    async createMethodSetup(setup) {
      const { id, redirectUrl } = openSession(setup.requestId, setup);
      return { id, redirectUrl };
    },
    async completeMethodSetup(setupId) {
      const { status, savedMethod } = sessions.get(setupId) ?? {};
      if (status === 'awaiting_payer') return { status: 'pending' };
      return status === 'approved' ? { status: 'saved', savedMethod } : { status: 'failed' };
    },
    // A token is all that exists of a saved method, so nothing is left to delete.
    deleteSavedMethod: async () => {},
    async verifyWebhook({ headers, rawBody }) {
      if (headers.signature !== signWebhook(rawBody).signature) return { isVerified: false };
      return { isVerified: true, ...JSON.parse(rawBody) };
    },
  };

  return { provider, sessions, authorize, sendWebhook };
}

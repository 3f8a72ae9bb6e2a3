import { randomUUID } from 'node:crypto';
import { signWebhook } from '@perron/dev/stand-ins/payments/provider';
import { getOrderRecord } from '@perron/server/services/orders/orderLookup';
import { signInWithCard } from '../swipeTrips.js';

const SETUP = { paymentMethod: 'card', returnUrl: 'perron://payment' };

export function createOrderRequests({
  server,
  journey,
  buyer,
  createPendingOrder,
  createPaidOrder,
}) {
  const addressOrder = ({ api, order }) => ({ api, params: { id: order.id } });

  async function addressPaymentPage() {
    const { order } = await getOrderRecord(server.context, (await createPendingOrder()).order.id);
    return { params: { collection: 'orders', pageToken: order.pageToken } };
  }

  return {
    'POST /api/orders': async () => {
      const { api, card } = await signInWithCard(server);
      return {
        api,
        headers: { 'Idempotency-Key': randomUUID() },
        body: {
          ...SETUP,
          journeyId: journey.id,
          includeSelf: true,
          companionIds: [],
          expectedTotalCents: journey.priceCents,
          savedMethodId: card.id,
          saveMethod: false,
        },
      };
    },
    'GET /api/orders': () => ({ ...buyer, query: { cursor: 1e9 } }),
    'GET /api/orders/:id': () => addressOrder(buyer),
    'POST /api/orders/:id/cancel': async () => addressOrder(await createPendingOrder()),
    'POST /api/orders/:id/refund': async () => addressOrder(await createPaidOrder()),
    'GET /api/tickets': () => buyer,
    'GET /api/payment-methods': () => buyer,
    'DELETE /api/payment-methods/:id': async () => {
      const { api, card } = await signInWithCard(server);
      return { api, params: { id: card.id } };
    },
    'POST /api/payment-methods/setups': async () => ({ ...(await server.signIn()), body: SETUP }),
    'GET /api/payment-methods/setups/:id': async () => {
      const { api } = await server.signIn();
      const { body } = await api.post('/api/payment-methods/setups').send(SETUP);
      return { api, params: { id: body.setup.id } };
    },
    'POST /api/payments/webhook': async () => {
      const { order } = await createPendingOrder();
      const body = { orderId: order.id, paymentId: order.paymentIntentId };
      return { body, headers: signWebhook(JSON.stringify(body)) };
    },
    // The stand-in provider takes cards on its own page.
    'GET /pay/:collection/:pageToken/card': async () => ({
      ...(await addressPaymentPage()),
      expectedStatus: 404,
    }),
    'GET /pay/:collection/:pageToken/return': addressPaymentPage,
    'GET /pay/:collection/:pageToken/cancel': addressPaymentPage,
  };
}

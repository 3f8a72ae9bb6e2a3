import { randomUUID } from 'node:crypto';
import { getOrderRecord } from '@perron/server/services/orders/orderLookup';

const HOLIDAY = { date: '2040-06-01' };

export function createBackOfficeRequests(fixtures) {
  const { server, buyer, agent, createChat, createPaidOrder } = fixtures;
  const openPage = (params, query) => ({
    api: agent.api,
    params,
    query: { done: undefined, ...query },
  });
  const submitForm = (params, fields) => ({
    api: agent.api,
    params,
    form: { ...fields, csrfToken: agent.csrfToken },
  });
  const addressChat = async () => ({ userId: (await createChat()).user.id });

  async function addressDispute() {
    const { api, trip } = await fixtures.createAutoClosedTrip();
    await api.post(`/api/swipe/trips/${trip.id}/dispute`).send({ stopId: trip.startStop.stopId });
    return { id: trip.id };
  }

  async function addressRefund() {
    const { api, order } = await createPaidOrder();
    await api.post(`/api/orders/${order.id}/refund`);
    return { id: (await getOrderRecord(server.context, order.id)).refunds[0].id };
  }

  return {
    'GET /admin/sign-in': () => ({}),
    'POST /admin/sign-in': fixtures.openAgentSignIn,
    'POST /admin/sessions': fixtures.requestAgentCode,
    'POST /admin/sign-out': async () => {
      const { api, csrfToken } = await fixtures.signInAgent();
      return { api, form: { csrfToken } };
    },
    'GET /admin': () => openPage({}, { q: buyer.order.reference }),
    'GET /admin/orders/:id': () => openPage({ id: buyer.order.id }),
    'GET /admin/orders/:id/refund': () => openPage({ id: buyer.order.id }),
    'POST /admin/orders/:id/refund': async () =>
      submitForm(
        { id: (await createPaidOrder()).order.id },
        { reason: 'Wrong day', confirmation: 'on' },
      ),
    'GET /admin/disputes': () => openPage(),
    'GET /admin/swipe-trips/:id': async () => openPage(await addressDispute()),
    'POST /admin/swipe-trips/:id': async () =>
      submitForm(await addressDispute(), { fare: '2.50', reason: 'Forgot to swipe out' }),
    'GET /admin/reviews': () => openPage(),
    'POST /admin/reviews/refunds/:id': async () => submitForm(await addressRefund()),
    // The stand-in provider refuses no refund.
    'POST /admin/reviews/refunds/:id/manual': async () => ({
      ...submitForm(await addressRefund()),
      expectedStatus: 409,
    }),
    'POST /admin/reviews/payments/:id': () => submitForm({ id: buyer.order.id }),
    'GET /admin/chats': () => openPage(),
    'GET /admin/chats/:userId': async () => openPage(await addressChat()),
    'POST /admin/chats/:userId': async () =>
      submitForm(await addressChat(), { clientId: randomUUID(), text: 'Hello' }),
    'POST /admin/chats/:userId/resolution': async () => submitForm(await addressChat()),
    'GET /admin/ticket-check': () => openPage(),
    'POST /admin/ticket-check': () => submitForm({}, { payload: buyer.order.tickets[0].qrPayload }),
    'GET /admin/hours': () => openPage(),
    'POST /admin/hours': () => submitForm({}, HOLIDAY),
    'POST /admin/hours/removal': () => submitForm({}, HOLIDAY),
    'GET /admin/audit': () => openPage({}, { cursor: 1e9 }),
  };
}

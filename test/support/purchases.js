import { randomUUID } from 'node:crypto';
import { AMSTERDAM, UTRECHT } from '../memoryServer/fixedData.js';

/** Returns the first sample journey from Amsterdam to Utrecht that leaves after `time`. */
export async function findJourneyForSale(api, time) {
  const { body } = await api
    .post('/api/journeys/search')
    .send({ from: AMSTERDAM, to: UTRECHT, time })
    .expect(200);
  return body.journeys.sort((first, second) => first.departAt.localeCompare(second.departAt))[0];
}

/** Posts an order for the signed-in user alone, by card. `overrides` replace fields of the body. */
export function postOrder(api, journey, { idempotencyKey = randomUUID(), ...overrides } = {}) {
  return api
    .post('/api/orders')
    .set('Idempotency-Key', idempotencyKey)
    .send({
      journeyId: journey.id,
      includeSelf: true,
      companionIds: [],
      paymentMethod: 'card',
      expectedTotalCents: journey.priceCents,
      ...overrides,
    });
}

/** Answers the stand-in's payment page. `action` is approve, decline, cancel or lose_return. */
export function completePayment(redirectUrl, { action = 'approve', ...fields } = {}) {
  return fetch(redirectUrl, { method: 'POST', body: new URLSearchParams({ action, ...fields }) });
}

/** Buys through the stand-in provider, and returns the paid order. */
export async function buyTickets(api, journey, overrides) {
  const { body } = await postOrder(api, journey, overrides).expect(201);
  if (body.redirectUrl) await completePayment(body.redirectUrl);
  return (await api.get(`/api/orders/${body.order.id}`)).body.order;
}

/** Saves a card through the stand-in provider, and returns it. `fields` may hold a `cardNumber`. */
export async function saveCard(api, fields) {
  const { body } = await api
    .post('/api/payment-methods/setups')
    .send({ paymentMethod: 'card' })
    .expect(201);
  await completePayment(body.redirectUrl, fields);
  return (await api.get('/api/payment-methods')).body.paymentMethods[0];
}

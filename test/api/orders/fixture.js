// Two servers on one database, each with the production PayPal adapter against a local fake.
import { after, afterEach } from 'node:test';
import { createPaymentProvider } from '@perron/server/adapters/paymentProvider';
import { systemClock } from '@perron/server/adapters/systemClock';
import { parseSettings } from '@perron/server/config/parseSettings';
import { paymentAdapterSettings } from '@perron/server/config/paymentSettings';
import { orderJobs } from '@perron/server/jobs/orderJobs';
import { getOrderRecord } from '@perron/server/services/orders/orderLookup';
import { deliverEvent } from '../../support/paypal/events.js';
import { sumCents } from '../../support/paypal/refunds.js';
import { startPayPalFake } from '../../support/paypal/startPayPalFake.js';
import { findJourneyForSale, postOrder } from '../../support/purchases.js';
import { createApiClient, startTestServer } from '../../support/startTestServer.js';

const TRAVEL_TIME = '2027-03-09T11:00:00+01:00';

export const paypal = await startPayPalFake();

export function createAdapter(clock = systemClock) {
  return createPaymentProvider({
    settings: parseSettings(paymentAdapterSettings, paypal.environment),
    clock,
  });
}

export const server = await startTestServer({ parts: { paymentProvider: createAdapter() } });
export const secondServer = await server.startSecondInstance({ paymentProvider: createAdapter() });
export const journey = await findJourneyForSale(server.api, TRAVEL_TIME);

afterEach(() => {
  paypal.interceptors.clear();
  server.clock.reset();
});

after(async () => {
  await server.close();
  await paypal.close();
});

/** Signs in a new user. `secondApi` is their client for the second server. */
export async function signIn(login) {
  const traveller = await server.signIn(login);
  return { ...traveller, secondApi: createApiClient(secondServer.url, traveller.token) };
}

export async function createOrder(api, overrides) {
  return (await postOrder(api, journey, overrides).expect(201)).body.order;
}

export async function fetchOrder(api, order) {
  return (await api.get(`/api/orders/${order.id}`).expect(200)).body.order;
}

/** Delivers, in order, every webhook that the fake has recorded so far for `order`. */
export async function deliverWebhooks(order) {
  for (const event of paypal.events.list(order.paymentIntentId))
    await deliverEvent(server.url, event);
}

/** Approves `order` with the fake's `approvalOptions`, delivers the webhooks and refetches it. */
export async function approveOrder(api, order, approvalOptions) {
  paypal.checkout.approve(order.paymentIntentId, approvalOptions);
  await deliverWebhooks(order);
  return fetchOrder(api, order);
}

export async function createPaidOrder(api, overrides) {
  return approveOrder(api, await createOrder(api, overrides));
}

export async function fetchSavedMethods(api) {
  return (await api.get('/api/payment-methods').expect(200)).body.paymentMethods;
}

export async function saveMethod(api, paymentMethod = 'card') {
  await api.post('/api/payment-methods/setups').send({ paymentMethod }).expect(201);
  await fetch(paypal.vault.approveLatestSetup());
  return (await fetchSavedMethods(api))[0];
}

/** Advances the clock, then runs each order job on both servers at once. */
export async function runJobsAfter(minutes) {
  server.clock.advanceMinutes(minutes);
  for (const job of orderJobs)
    await Promise.all([job.run(server.context), job.run(secondServer.context)]);
}

/** Returns what the provider has captured and refunded for `order`. */
export function getProviderTotals(order) {
  const { captures, refunds } = paypal.checkout.getMovements(order.id);
  return { capturedCents: sumCents(captures), refundedCents: sumCents(refunds) };
}

export async function listEventTypes(order) {
  const { events } = await getOrderRecord(server.context, order.id);
  return events.map((event) => event.type);
}

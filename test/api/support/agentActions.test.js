import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { auditEntries } from '@perron/server/models/auditEntries';
import { orders } from '@perron/server/models/orders';
import { refunds } from '@perron/server/models/refunds';
import { signInAsAgent } from '../../support/backOffice.js';
import { postOrder } from '../../support/purchases.js';
import { findJourney } from '../../support/findJourney.js';
import { DEFAULT_START_TIME, startTestServer } from '../../support/startTestServer.js';
import { createDisputedTrip, createRefundableOrder } from '../../support/supportCases.js';
import { postSwipeIn, postSwipeOut, startSwipeTrip } from '../../support/swipeTrips.js';

const server = await startTestServer();
const { database } = server.context;
const admins = [await signInAsAgent(server), await signInAsAgent(server)];
const [admin] = admins;
beforeEach(() => server.clock.reset());
after(() => server.close());

function submitRefund(client, order, overrides) {
  return client.submitForm(`/admin/orders/${order.id}/refund`, {
    reason: 'Wrong day',
    confirmation: 'on',
    ...overrides,
  });
}

function submitSettlement(client, trip, fare) {
  return client.submitForm(`/admin/swipe-trips/${trip.id}`, { fare, reason: 'Plausible' });
}

async function listRefundAmounts(orderId) {
  const rows = await database.select().from(refunds).where(eq(refunds.orderId, orderId));
  return rows.map((refund) => refund.amountCents);
}

/** Refunds a new order, with `firstResult` as the provider's answer. Returns the refund's path. */
async function createOpenRefund(t, firstResult) {
  const { order } = await createRefundableOrder(server);
  const { mock } = t.mock.method(server.context.paymentProvider, 'createRefund');
  mock.mockImplementationOnce(async () => firstResult);
  await submitRefund(admin, order);
  return /\/admin\/reviews\/refunds\/[\w-]+/.exec(await admin.getPage('/admin/reviews'))[0];
}

async function checkPayload(payload) {
  const { text } = await admin.submitForm('/admin/ticket-check', { payload });
  return /<h2>(.*?)<\/h2>/.exec(text)[1];
}

test('lookup finds an order by id, reference or email, ignoring case and spaces', async () => {
  const { order, user } = await createRefundableOrder(server);
  const queries = [
    order.id.toUpperCase(),
    order.reference.replace('PRN-', ' prn '),
    ` ${user.email.toUpperCase()} `,
  ];

  for (const query of queries) {
    const page = await admin.getPage(`/admin?q=${encodeURIComponent(query)}`);
    assert.ok(page.includes(`/admin/orders/${order.id}`), query);
  }
});

test('lookup opens a running swipe trip, which has no order', async () => {
  const { trip } = await startSwipeTrip(server);

  await admin.http
    .get(`/admin?q=${trip.id}`)
    .redirects(1)
    .expect(200, /In progress/);
});

test("lookup by email links to the traveller's running swipe trip", async () => {
  const { trip, user } = await startSwipeTrip(server);

  assert.ok(
    (await admin.getPage(`/admin?q=${user.email}`)).includes(`/admin/swipe-trips/${trip.id}`),
  );
});

test("a dispute shows how many of the traveller's earlier trips were disputed", async () => {
  const { api } = await createDisputedTrip(server);
  const { trip } = (await postSwipeIn(api)).body;
  server.clock.advanceMinutes(241);
  await postSwipeOut(api, trip, { endedAt: trip.startedAt });

  assert.match(await admin.getPage(`/admin/swipe-trips/${trip.id}`), /<dd>1 of 1<\/dd>/);
});

test('two agents who refund at once cause one refund and one audit entry', async () => {
  const { order } = await createRefundableOrder(server);

  const responses = await Promise.all(admins.map((client) => submitRefund(client, order)));

  const entries = await database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.orderId, order.id));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [303, 409]);
  assert.deepEqual(await listRefundAmounts(order.id), [order.totalCents]);
  assert.equal(entries.filter(({ action }) => action === 'order_refunded').length, 1);
});

test('a refund needs both a reason and the confirmation', async () => {
  const { order } = await createRefundableOrder(server);

  assert.match((await submitRefund(admin, order, { reason: ' ' })).text, /Give a reason/);
  assert.match((await submitRefund(admin, order, { confirmation: '' })).text, /Tick the box/);
  assert.deepEqual(await listRefundAmounts(order.id), []);
});

test('a refund from validFrom onwards is refused with the reason', async () => {
  const { order } = await createRefundableOrder(server);
  server.clock.set(order.validFrom);

  const { text } = await submitRefund(admin, order);

  assert.match(text, /only before they become valid/);
  assert.deepEqual(await listRefundAmounts(order.id), []);
});

test('two agents who settle at once cause one refund of the difference', async () => {
  const { trip } = await createDisputedTrip(server);

  await Promise.all(admins.map((client) => submitSettlement(client, trip, '1,50')));

  assert.deepEqual(await listRefundAmounts(trip.orderId), [trip.fareCents - 150]);
});

test('a settlement below zero or above the charge is refused', async () => {
  const { trip } = await createDisputedTrip(server);

  for (const fare of ['-1', ((trip.fareCents + 1) / 100).toFixed(2)]) {
    assert.equal((await submitSettlement(admin, trip, fare)).status, 400, fare);
  }
});

test('a refund that the provider refused is listed until a retry succeeds', async (t) => {
  const refundPath = await createOpenRefund(t, { status: 'refused', error: 'INSUFFICIENT_FUNDS' });

  await admin.submitForm(refundPath);

  assert.match(await admin.getPage('/admin/reviews'), /Nothing needs a person/);
});

test('a refused refund that an agent will pay by hand is not sent again', async (t) => {
  const refundPath = await createOpenRefund(t, { status: 'refused', error: 'REFUND_NOT_ALLOWED' });

  await admin.submitForm(`${refundPath}/manual`);
  await server.changeClock({ advanceMinutes: 5 });

  assert.equal(server.context.paymentProvider.createRefund.mock.callCount(), 1);
});

test('a refund that the provider is still processing cannot be paid by hand', async (t) => {
  const refundPath = await createOpenRefund(t, { status: 'pending', id: 'delayed' });
  t.after(() => admin.submitForm(refundPath));

  assert.equal((await admin.submitForm(`${refundPath}/manual`)).status, 409);
});

test('a payment with an unknown outcome is listed until an agent has checked it', async () => {
  const { api } = await server.signIn();
  const { order } = (await postOrder(api, await findJourney(server, 120))).body;
  await database
    .update(orders)
    .set({ reviewReason: 'unknown_outcome' })
    .where(eq(orders.id, order.id));
  assert.ok((await admin.getPage('/admin/reviews')).includes(order.reference));

  await admin.submitForm(`/admin/reviews/payments/${order.id}`);

  assert.match(await admin.getPage('/admin/reviews'), /Nothing needs a person/);
});

test("a ticket's verdict follows its validity", async () => {
  const { order } = await createRefundableOrder(server);
  const verdicts = [];

  for (const instant of [DEFAULT_START_TIME, order.validFrom, order.validUntil]) {
    server.clock.set(instant);
    verdicts.push(await checkPayload(order.tickets[0].qrPayload));
  }

  assert.deepEqual(verdicts, ['Not yet valid', 'Valid', 'Expired']);
});

test('a payload copied before a refund is reported as refunded', async () => {
  const { order } = await createRefundableOrder(server);
  await submitRefund(admin, order);

  assert.equal(await checkPayload(order.tickets[0].qrPayload), 'Refunded');
});

test('a payload with a changed destination is reported as forged', async () => {
  const { order } = await createRefundableOrder(server);

  assert.equal(
    await checkPayload(order.tickets[0].qrPayload.replace('Utrecht', 'Sittard')),
    'Forged',
  );
});

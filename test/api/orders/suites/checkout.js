import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addSeconds } from 'date-fns/addSeconds';
import { eq } from 'drizzle-orm';
import {
  decodeJourneyReference,
  encodeJourneyReference,
} from '@perron/planner/journeys/journeyReference';
import { getRides } from '@perron/rules/journeys';
import { PAYMENT_METHODS } from '@perron/rules/paymentMethods';
import { orders } from '@perron/server/models/orders';
import { signJourney, verifyJourneyId } from '@perron/server/services/planning/journeyIds';
import { postOrder } from '../../../support/purchases.js';
import { createApiClient } from '../../../support/startTestServer.js';
import {
  approveOrder,
  createOrder,
  createPaidOrder,
  getProviderTotals,
  journey,
  paypal,
  saveMethod,
  server,
  signIn,
} from '../fixture.js';

async function signInWithCompanions(ages) {
  const traveller = await signIn({ companions: ages.map((age) => ({ name: `Aged ${age}`, age })) });
  const { companions } = (await traveller.api.get('/api/companions')).body;
  return { ...traveller, companionIds: companions.map(({ id }) => id) };
}

async function assertRefusal(api, overrides, expectedCode) {
  const paymentCount = paypal.checkout.payments.size;
  const { body } = await postOrder(api, journey, overrides);

  assert.equal(body.error.code, expectedCode);
  assert.deepEqual((await api.get('/api/orders')).body.orders, []);
  assert.equal(paypal.checkout.payments.size, paymentCount);
  return body.error;
}

describe('checkout', () => {
  for (const paymentMethod of PAYMENT_METHODS) {
    test(`${paymentMethod} buys a ticket`, async () => {
      const { api } = await signIn();
      const order = await createPaidOrder(api, { paymentMethod });

      assert.equal(order.status, 'paid');
      assert.equal(order.tickets.length, 1);
      assert.equal(getProviderTotals(order).capturedCents, journey.priceCents);
    });
  }

  test('a bank payment names a payer whose own name is too short for PayPal by email', async () => {
    const { api, user } = await signIn({ displayName: '李明' });
    const order = await createOrder(api, { paymentMethod: 'ideal' });
    assert.equal(paypal.checkout.payments.get(order.paymentIntentId).source.name, user.email);
  });

  test('PayPal opens in English for a traveller whose language is unknown', async () => {
    const { api } = await signIn({ language: 'xx-12' });
    const order = await createOrder(api, { paymentMethod: 'paypal' });
    const { source } = paypal.checkout.payments.get(order.paymentIntentId);
    assert.equal(source.experience_context.locale, 'en-US');
  });

  test('a traveller with 40 unpaid orders cannot open another', async () => {
    const { api } = await signIn();
    const openOrders = await Promise.all(Array.from({ length: 40 }, () => createOrder(api)));
    await postOrder(api, journey).expect(429);

    await approveOrder(api, openOrders[0]);
    await postOrder(api, journey).expect(201);
  });

  test('the ticket of a buyer with no name does not show their email address', async () => {
    const { api } = await signIn({ email: 'nameless@example.org', displayName: null });
    assert.equal((await createPaidOrder(api)).tickets[0].travellerName, 'nameless');
  });

  test('a group pays by class with no fee, and an under-4 gets no ticket', async () => {
    const { api, companionIds } = await signInWithCompanions([67, 3, 7, 13]);
    const fare = journey.priceCents;
    const expectedTotalCents = Math.round((fare * 66) / 100) + Math.round(fare / 2) + fare;

    const order = await createPaidOrder(api, {
      includeSelf: false,
      companionIds,
      expectedTotalCents,
    });

    assert.equal(order.feeCents, 0);
    assert.deepEqual(order.tickets.map((ticket) => ticket.fareClass).sort(), [
      'adult',
      'child4to11',
      'senior65',
    ]);
    assert.equal(getProviderTotals(order).capturedCents, expectedTotalCents);
  });

  test('the database refuses a fee', async () => {
    const order = await createOrder((await signIn()).api);
    await assert.rejects(
      server.context.database.update(orders).set({ feeCents: 1 }).where(eq(orders.id, order.id)),
      (error) => error.cause.constraint === 'orders_fee_is_zero',
    );
  });

  test('a ticket is unchanged after its companion is renamed and deleted', async () => {
    const { api, companionIds } = await signInWithCompanions([30]);
    const order = await createPaidOrder(api, { includeSelf: false, companionIds });

    const companionPath = `/api/companions/${companionIds[0]}`;
    await api.put(companionPath).send({ name: 'Renamed', birthDate: '1950-01-01' }).expect(200);
    await api.delete(companionPath).expect(204);

    assert.deepEqual((await api.get('/api/tickets')).body.tickets, order.tickets);
  });
});

describe('idempotency', () => {
  test('a double tap on two servers makes one order and one charge', async () => {
    const { api, secondApi } = await signIn();
    const request = { idempotencyKey: 'key', savedMethodId: (await saveMethod(api)).id };

    const results = await Promise.all(
      [api, secondApi, api, secondApi].map((client) => createOrder(client, request)),
    );

    assert.equal(new Set(results.map((order) => order.id)).size, 1);
    assert.equal(getProviderTotals(results[0]).capturedCents, journey.priceCents);
    assert.equal((await api.get('/api/tickets')).body.tickets.length, 1);
  });

  test('a retry after a 401 and a new sign-in resumes the same order', async () => {
    const { api, user } = await signIn();
    const order = await createOrder(api, { idempotencyKey: 'key' });
    await postOrder(createApiClient(server.url, 'expired'), journey, {
      idempotencyKey: 'key',
    }).expect(401);

    const { api: renewedApi } = await signIn({ email: user.email });

    assert.deepEqual(await createOrder(renewedApi, { idempotencyKey: 'key' }), order);
  });

  test('the same key with another body is a 409', async () => {
    const { api } = await signIn();
    const order = await createOrder(api, { idempotencyKey: 'key' });

    const { body } = await postOrder(api, journey, {
      idempotencyKey: 'key',
      paymentMethod: 'ideal',
    }).expect(409);

    assert.deepEqual(body.error, { code: 'idempotency_conflict', details: { orderId: order.id } });
  });

  test('two users can use the same key', async () => {
    const firstOrder = await createOrder((await signIn()).api, { idempotencyKey: 'key' });
    const secondOrder = await createOrder((await signIn()).api, { idempotencyKey: 'key' });
    assert.notEqual(firstOrder.id, secondOrder.id);
  });
});

describe('refusals without a charge', () => {
  test('a changed price, with the new total', async () => {
    const { api } = await signIn();
    const error = await assertRefusal(
      api,
      { expectedTotalCents: journey.priceCents - 1 },
      'price_changed',
    );
    assert.equal(error.details.totalCents, journey.priceCents);
  });

  test('a journey that has left', async () => {
    const { api } = await signIn();
    server.clock.set(addSeconds(getRides(journey)[0].departAt, 1));
    await assertRefusal(api, {}, 'journey_departed');
  });

  test('a forged journey id', async () => {
    const { api } = await signIn();
    await assertRefusal(api, { journeyId: `x${journey.id}` }, 'journey_invalid');
  });

  test('a stale journey id, whose line is no longer in the timetable', async () => {
    const reference = decodeJourneyReference(verifyJourneyId(server.context, journey.id));
    reference.rides[0].line = 'Withdrawn';
    const { id } = signJourney(server.context, { id: encodeJourneyReference(reference) });

    await assertRefusal((await signIn()).api, { journeyId: id }, 'journey_not_found');
  });

  test('ten travellers', async () => {
    const { api, companionIds } = await signInWithCompanions(Array(9).fill(30));
    await assertRefusal(
      api,
      { companionIds, expectedTotalCents: journey.priceCents * 10 },
      'invalid_request',
    );
  });

  test('no traveller', async () => {
    await assertRefusal((await signIn()).api, { includeSelf: false }, 'invalid_request');
  });

  test('one companion twice', async () => {
    const {
      api,
      companionIds: [id],
    } = await signInWithCompanions([30]);
    await assertRefusal(api, { companionIds: [id, id.toUpperCase()] }, 'invalid_request');
  });

  test("another user's companion", async () => {
    const { companionIds } = await signInWithCompanions([30]);
    await assertRefusal((await signIn()).api, { companionIds }, 'not_found');
  });

  test("another user's saved method", async () => {
    const savedMethod = await saveMethod((await signIn()).api);
    await assertRefusal((await signIn()).api, { savedMethodId: savedMethod.id }, 'not_found');
  });

  test('under-4s alone', async () => {
    const { api, companionIds } = await signInWithCompanions([3]);
    await assertRefusal(
      api,
      { includeSelf: false, companionIds, expectedTotalCents: 0 },
      'no_paying_traveller',
    );
  });

  test('a return address on another origin', async () => {
    await assertRefusal(
      (await signIn()).api,
      { returnUrl: 'https://other.example/' },
      'invalid_request',
    );
  });
});

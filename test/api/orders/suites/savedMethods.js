import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { syncPayment } from '@perron/server/services/orders/payments';
import { createSwipeOrders } from '@perron/server/services/orders/swipeOrders';
import { SERVER_ERROR } from '../../../support/paypal/resources.js';
import {
  createOrder,
  createPaidOrder,
  fetchSavedMethods,
  journey,
  paypal,
  runJobsAfter,
  saveMethod,
  server,
  signIn,
} from '../fixture.js';

describe('saved methods', () => {
  for (const paymentMethod of ['card', 'paypal']) {
    test(`${paymentMethod}, saved without buying, pays with no redirect`, async () => {
      const { api } = await signIn();
      const savedMethod = await saveMethod(api, paymentMethod);

      const order = await createOrder(api, { paymentMethod, savedMethodId: savedMethod.id });

      assert.deepEqual([order.status, order.redirectUrl], ['paid', null]);
    });

    test(`${paymentMethod} is saved during a purchase on request`, async () => {
      const { api } = await signIn();
      await createPaidOrder(api, { paymentMethod, saveMethod: true });
      assert.equal((await fetchSavedMethods(api))[0].paymentMethod, paymentMethod);
    });
  }

  test('a purchase saves nothing by default', async () => {
    const { api } = await signIn();
    await createPaidOrder(api);
    assert.deepEqual(await fetchSavedMethods(api), []);
  });

  test('the job completes a setup whose return is lost, once', async () => {
    const { api } = await signIn();
    const { body } = await api.post('/api/payment-methods/setups').send({ paymentMethod: 'card' });
    paypal.vault.approveLatestSetup();

    await runJobsAfter(1);

    assert.equal(
      (await api.get(`/api/payment-methods/setups/${body.setup.id}`)).body.setup.status,
      'saved',
    );
    assert.deepEqual(
      (await fetchSavedMethods(api)).map(({ last4 }) => last4),
      ['1111'],
    );
  });

  test('a closed setup is deleted after a day', async () => {
    const { api } = await signIn();
    const { body } = await api.post('/api/payment-methods/setups').send({ paymentMethod: 'card' });

    await runJobsAfter(24 * 60);

    await api.get(`/api/payment-methods/setups/${body.setup.id}`).expect(404);
  });

  test("a removed method also leaves the provider's vault", async () => {
    const { api } = await signIn();
    const savedMethod = await saveMethod(api);
    const token = [...paypal.vault.paymentTokens.keys()].at(-1);

    await api.delete(`/api/payment-methods/${savedMethod.id}`).expect(204);
    assert.deepEqual(await fetchSavedMethods(api), []);

    await runJobsAfter(0);
    assert.equal(paypal.vault.paymentTokens.has(token), false);
  });

  test('a method cannot be removed while its charge is unsettled', async () => {
    const { api } = await signIn();
    const savedMethod = await saveMethod(api);
    paypal.interceptors.set('createOrder', () => SERVER_ERROR);
    await createOrder(api, { savedMethodId: savedMethod.id });

    const { body } = await api.delete(`/api/payment-methods/${savedMethod.id}`);

    assert.equal(body.error.code, 'payment_method_in_use');
  });

  test("another user's method cannot be removed", async () => {
    const savedMethod = await saveMethod((await signIn()).api);
    await (await signIn()).api.delete(`/api/payment-methods/${savedMethod.id}`).expect(404);
  });

  test('a swipe trip is charged to the newest method as merchant-initiated', async () => {
    const { context } = server;
    const { api, user } = await signIn();
    await saveMethod(api, 'paypal');
    await saveMethod(api, 'card');
    const now = context.clock.now();
    const trip = {
      id: randomUUID(),
      userId: user.id,
      fareCents: 250,
      fareClass: 'adult',
      startStop: journey.from,
      endStop: null,
      startedAt: now,
      endedAt: now,
    };

    const [pendingOrder] = await context.database.transaction((transaction) =>
      createSwipeOrders(context, transaction, [trip]),
    );
    const order = await syncPayment(context, pendingOrder);

    assert.equal(order.status, 'paid');
    assert.equal(
      paypal.checkout.payments.get(order.paymentIntentId).source.stored_credential
        .payment_initiator,
      'MERCHANT',
    );
  });
});

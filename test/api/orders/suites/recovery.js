import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createDevClock } from '@perron/dev/stand-ins/clock';
import { listReviewCases, resolvePaymentReview } from '@perron/server/services/orders/orderReviews';
import { SERVER_ERROR } from '../../../support/paypal/resources.js';
import { TOKEN_LIFETIME_SECONDS } from '../../../support/paypal/startPayPalFake.js';
import { postOrder } from '../../../support/purchases.js';
import {
  approveOrder,
  createAdapter,
  createOrder,
  fetchOrder,
  getProviderTotals,
  journey,
  paypal,
  runJobsAfter,
  saveMethod,
  server,
  signIn,
} from '../fixture.js';

const { database } = server.context;

function loseRequest() {
  return SERVER_ERROR;
}

function loseResponse(proceed) {
  proceed();
  return SERVER_ERROR;
}

/** Leaves the rows that a server leaves when it dies around its call to the provider. */
async function createInterruptedOrder(api, interceptor) {
  const savedMethod = await saveMethod(api);
  paypal.interceptors.set('createOrder', interceptor);
  const order = await createOrder(api, { savedMethodId: savedMethod.id });
  assert.equal(order.status, 'pending');
  paypal.interceptors.clear();
  return order;
}

async function isUnderReview(order) {
  const { payments } = await listReviewCases(server.context);
  return payments.some(({ id }) => id === order.id);
}

describe('recovery', () => {
  test('the job settles an order whose webhook and return are both lost', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    paypal.checkout.approve(order.paymentIntentId);

    await runJobsAfter(1);

    assert.equal((await fetchOrder(api, order)).status, 'paid');
  });

  for (const [moment, interceptor] of [
    ['before', loseRequest],
    ['after', loseResponse],
  ]) {
    test(`a call that is interrupted ${moment} the charge ends in one charge`, async () => {
      const { api } = await signIn();
      const order = await createInterruptedOrder(api, interceptor);

      await runJobsAfter(1);

      assert.equal((await fetchOrder(api, order)).tickets.length, 1);
      assert.deepEqual(getProviderTotals(order), {
        capturedCents: order.totalCents,
        refundedCents: 0,
      });
    });
  }

  test('a capture whose response is lost ends in one charge', async () => {
    const { api } = await signIn();
    paypal.interceptors.set('captureOrder', loseResponse);
    const order = await approveOrder(api, await createOrder(api));

    await runJobsAfter(1);

    assert.equal((await fetchOrder(api, order)).status, 'paid');
    assert.equal(getProviderTotals(order).capturedCents, order.totalCents);
  });

  test('a redirect payment that the provider cannot start resumes under the same key', async () => {
    const { api } = await signIn();
    paypal.interceptors.set('createOrder', loseRequest);
    await postOrder(api, journey, { idempotencyKey: 'key' }).expect(503);
    paypal.interceptors.clear();

    const order = await createOrder(api, { idempotencyKey: 'key' });

    assert.ok(order.redirectUrl);
    assert.equal((await api.get('/api/orders')).body.orders.length, 1);
  });

  test('an outcome that outlives its request id goes to a person, with no second call', async () => {
    const order = await createInterruptedOrder((await signIn()).api, loseRequest);

    await runJobsAfter(6 * 60);

    assert.equal(await isUnderReview(order), true);
    assert.equal(getProviderTotals(order).capturedCents, 0);
  });

  test('a case that an agent resolves leaves the list', async () => {
    const order = await createInterruptedOrder((await signIn()).api, loseRequest);
    await runJobsAfter(6 * 60);

    await database.transaction((transaction) =>
      resolvePaymentReview(server.context, transaction, order.id),
    );

    assert.equal(await isUnderReview(order), false);
  });

  test('a failure while issuing tickets leaves the order unpaid until a retry does both', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    paypal.checkout.approve(order.paymentIntentId);

    await database.execute(sql`alter table tickets add constraint fault check (false) not valid`);
    await runJobsAfter(1);
    await database.execute(sql`alter table tickets drop constraint fault`);
    assert.deepEqual(await fetchOrder(api, order), order);

    await runJobsAfter(1);
    const { status, tickets } = await fetchOrder(api, order);
    assert.deepEqual([status, tickets.length], ['paid', 1]);
  });

  test('an unpaid order is cancelled after 30 minutes, and not before', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);

    await runJobsAfter(29);
    assert.equal((await fetchOrder(api, order)).status, 'pending');
    await runJobsAfter(1);
    assert.equal((await fetchOrder(api, order)).status, 'cancelled');
  });
});

describe('PayPal access token', () => {
  test('it is shared by concurrent calls and renewed on expiry', async () => {
    const clock = createDevClock({ isFrozen: true });
    const adapter = createAdapter(clock);
    const initialTokenCount = paypal.accessTokens.size;

    await Promise.all([adapter.getPayment('A'), adapter.getPayment('B')]);
    assert.equal(paypal.accessTokens.size, initialTokenCount + 1);

    clock.advanceMinutes(TOKEN_LIFETIME_SECONDS / 60);
    await adapter.getPayment('A');
    assert.equal(paypal.accessTokens.size, initialTokenCount + 2);
  });

  test('it is renewed when PayPal revokes it', async () => {
    const { api } = await signIn();
    await createOrder(api);
    paypal.accessTokens.clear();

    assert.ok((await createOrder(api)).redirectUrl);
  });
});

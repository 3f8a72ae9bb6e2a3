import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listReviewCases } from '@perron/server/services/orders/orderReviews';
import { lockOrder } from '@perron/server/services/orders/orderRows';
import { deliverEvent } from '../../../support/paypal/events.js';
import { createRefusal, SERVER_ERROR } from '../../../support/paypal/resources.js';
import { waitForBlockedQuery } from '../../../support/testDatabase.js';
import {
  approveOrder,
  createOrder,
  createPaidOrder,
  deliverWebhooks,
  fetchOrder,
  getProviderTotals,
  listEventTypes,
  paypal,
  runJobsAfter,
  server,
  signIn,
} from '../fixture.js';

const { database } = server.context;

function postRefund(api, order) {
  return api.post(`/api/orders/${order.id}/refund`);
}

async function assertVoid(api, order) {
  const { status, tickets } = await fetchOrder(api, order);
  assert.deepEqual([status, tickets[0].status], ['refunded', 'refunded']);
}

async function findOpenRefund(order) {
  const { refunds } = await listReviewCases(server.context);
  return refunds.find((reviewCase) => reviewCase.order.id === order.id)?.refund;
}

async function assertRefundedOnce(api, order, { expectedStatus, amountCents = order.totalCents }) {
  await runJobsAfter(0);
  await deliverWebhooks(order);
  await runJobsAfter(5);

  const { status, tickets } = await fetchOrder(api, order);
  assert.deepEqual({ status, tickets }, { status: expectedStatus, tickets: [] });
  assert.deepEqual(getProviderTotals(order), {
    capturedCents: amountCents,
    refundedCents: amountCents,
  });
  assert.equal(await findOpenRefund(order), undefined);
}

describe('money that cannot pay for its order is refunded once', () => {
  test('for a cancelled order', async () => {
    const { api } = await signIn();
    const order = await createOrder(api, { paymentMethod: 'ideal' });
    await api.post(`/api/orders/${order.id}/cancel`).expect(200);
    await approveOrder(api, order);

    await assertRefundedOnce(api, order, { expectedStatus: 'cancelled' });
  });

  test('for a failed order', async () => {
    const { api } = await signIn();
    const order = await approveOrder(api, await createOrder(api), {
      captureOverrides: { status: 'DECLINED' },
    });
    paypal.checkout.getMovements(order.id).captures[0].status = 'COMPLETED';
    await deliverWebhooks(order);

    await assertRefundedOnce(api, order, { expectedStatus: 'failed' });
  });

  test('after validUntil', async () => {
    const { api } = await signIn();
    const order = await createOrder(api, { paymentMethod: 'bancontact' });
    server.clock.set(order.validUntil);
    await approveOrder(api, order);

    await assertRefundedOnce(api, order, { expectedStatus: 'failed' });
  });

  test('in the wrong amount', async () => {
    const { api } = await signIn();
    const captureOverrides = { amount: { currency_code: 'EUR', value: '0.50' } };
    const order = await approveOrder(api, await createOrder(api), { captureOverrides });

    await assertRefundedOnce(api, order, { expectedStatus: 'failed', amountCents: 50 });
  });

  test('when a cancellation on another server overtakes the capture', async () => {
    const { api, secondApi } = await signIn();
    const order = await createOrder(api);
    paypal.interceptors.set('captureOrder', async (proceed) => {
      await secondApi.post(`/api/orders/${order.id}/cancel`);
      return proceed();
    });
    await approveOrder(api, order);

    await assertRefundedOnce(api, order, { expectedStatus: 'cancelled' });
  });
});

describe('cancelling', () => {
  test('after the capture leaves the order paid', async () => {
    const { api, secondApi } = await signIn();
    const order = await createPaidOrder(api);
    assert.deepEqual((await secondApi.post(`/api/orders/${order.id}/cancel`)).body.order, order);
  });

  test('before the approval prevents the capture', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    await api.post(`/api/orders/${order.id}/cancel`).expect(200);
    await approveOrder(api, order);

    assert.equal(getProviderTotals(order).capturedCents, 0);
  });
});

describe('refunds', () => {
  test('two requests on two servers make one refund', async () => {
    const { api, secondApi } = await signIn();
    const order = await createPaidOrder(api);

    const responses = await Promise.all([postRefund(api, order), postRefund(secondApi, order)]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    assert.equal(getProviderTotals(order).refundedCents, order.totalCents);
    await assertVoid(api, order);
  });

  test('a request that gets the lock only at validFrom is too late', async () => {
    const { api, secondApi } = await signIn();
    const order = await createPaidOrder(api);

    let pendingBody;
    await database.transaction(async (transaction) => {
      await lockOrder(transaction, order.id);
      pendingBody = postRefund(secondApi, order).then((response) => response.body);
      await waitForBlockedQuery(database);
      server.clock.set(order.validFrom);
    });

    assert.equal((await pendingBody).error.code, 'refund_too_late');
  });

  test('a refused refund keeps the tickets void, is shown to staff and is retried', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    paypal.interceptors.set('refundCapture', () =>
      createRefusal('REFUND_FAILED_INSUFFICIENT_FUNDS'),
    );
    await postRefund(api, order).expect(200);

    await assertVoid(api, order);
    assert.equal((await findOpenRefund(order)).lastError, 'REFUND_FAILED_INSUFFICIENT_FUNDS');

    paypal.interceptors.clear();
    await runJobsAfter(1);
    assert.equal(getProviderTotals(order).refundedCents, order.totalCents);
  });

  for (const [description, changeResponse] of [
    ['whose response is lost', () => SERVER_ERROR],
    [
      'that the provider delays',
      ({ status, body }) => ({ status, body: { ...body, status: 'PENDING' } }),
    ],
  ]) {
    test(`a refund ${description} stays open until a retry confirms it`, async () => {
      const { api } = await signIn();
      const order = await createPaidOrder(api);
      paypal.interceptors.set('refundCapture', (proceed) => changeResponse(proceed()));
      await postRefund(api, order).expect(200);
      assert.ok(await findOpenRefund(order));

      paypal.interceptors.clear();
      await runJobsAfter(1);

      assert.equal(await findOpenRefund(order), undefined);
      assert.equal(getProviderTotals(order).refundedCents, order.totalCents);
    });
  }

  for (const [eventType, returnMoney] of [
    ['provider_refund', paypal.refunds.refundInDashboard],
    ['chargeback', paypal.refunds.chargeBack],
  ]) {
    test(`a ${eventType} is recorded once and voids the tickets`, async () => {
      const { api } = await signIn();
      const order = await createPaidOrder(api);

      returnMoney(order.paymentIntentId);
      await deliverWebhooks(order);
      await deliverWebhooks(order);

      await assertVoid(api, order);
      assert.equal((await listEventTypes(order)).filter((type) => type === eventType).length, 1);
    });
  }

  test('a delayed refund that is reported without its invoice id is counted once', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    paypal.interceptors.set('refundCapture', (proceed) => {
      const { status, body } = proceed();
      delete body.invoice_id;
      return { status, body: { ...body, status: 'PENDING' } };
    });
    await postRefund(api, order).expect(200);

    await deliverEvent(server.url, paypal.events.list(order.paymentIntentId)[0]);

    assert.equal(await findOpenRefund(order), undefined);
  });

  test('a refund in the dashboard ends the retries of a refused one', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    paypal.interceptors.set('refundCapture', () => createRefusal('REFUND_NOT_ALLOWED'));
    await postRefund(api, order).expect(200);

    paypal.refunds.refundInDashboard(order.paymentIntentId);
    await deliverWebhooks(order);

    assert.equal(await findOpenRefund(order), undefined);
    assert.equal((await fetchOrder(api, order)).refundedCents, order.totalCents);
  });
});

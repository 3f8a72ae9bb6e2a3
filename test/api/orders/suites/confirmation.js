import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deliverEvent } from '../../../support/paypal/events.js';
import { createRefusal, SERVER_ERROR } from '../../../support/paypal/resources.js';
import { postOrder } from '../../../support/purchases.js';
import {
  approveOrder,
  createOrder,
  createPaidOrder,
  deliverWebhooks,
  fetchOrder,
  getProviderTotals,
  journey,
  listEventTypes,
  paypal,
  runJobsAfter,
  secondServer,
  server,
  signIn,
} from '../fixture.js';

const DECLINE = { captureIssue: 'INSTRUMENT_DECLINED' };

async function declineOrders(api, orderCount) {
  for (let index = 0; index < orderCount; index += 1)
    await approveOrder(api, await createOrder(api), DECLINE);
}

describe('payment confirmation', () => {
  test('doubled webhooks and the return, at once on two servers, pay once', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    paypal.checkout.approve(order.paymentIntentId);
    const [approval] = paypal.events.list(order.paymentIntentId);

    await Promise.all([
      deliverEvent(server.url, approval),
      deliverEvent(secondServer.url, approval),
      fetch(paypal.checkout.getRedirectUrls(order.paymentIntentId).return_url),
    ]);

    assert.equal((await fetchOrder(api, order)).tickets.length, 1);
    assert.deepEqual(getProviderTotals(order), {
      capturedCents: order.totalCents,
      refundedCents: 0,
    });
    assert.equal((await listEventTypes(order)).filter((type) => type === 'paid').length, 1);
  });

  test('webhooks in reverse order move no state back', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    const { body } = await api.post(`/api/orders/${order.id}/refund`).expect(200);

    for (const event of paypal.events.list(order.paymentIntentId).toReversed()) {
      assert.equal(await deliverEvent(server.url, event), 204);
    }

    assert.deepEqual(await fetchOrder(api, order), body.order);
  });

  test('a webhook with a wrong signature changes nothing', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    paypal.checkout.approve(order.paymentIntentId);
    const [{ headers, rawBody }] = paypal.events.list(order.paymentIntentId);

    const status = await deliverEvent(server.url, {
      rawBody,
      headers: { ...headers, 'PayPal-Transmission-Sig': 'forged' },
    });

    assert.equal(status, 400);
    assert.deepEqual(await fetchOrder(api, order), order);
  });

  test('a webhook with no signature is refused', async () => {
    await server.api
      .post('/api/payments/webhook')
      .send({ event_type: 'PAYMENT.CAPTURE.COMPLETED' })
      .expect(400);
  });

  test('a webhook that cannot be verified is a 503, so that it is sent again', async () => {
    const order = await createOrder((await signIn()).api);
    paypal.checkout.approve(order.paymentIntentId);
    paypal.interceptors.set('verifySignature', () => SERVER_ERROR);

    assert.equal(await deliverEvent(server.url, paypal.events.list(order.paymentIntentId)[0]), 503);
  });

  test('opening the return link without paying changes nothing', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);

    await fetch(`${paypal.checkout.getRedirectUrls(order.paymentIntentId).return_url}?status=paid`);

    assert.deepEqual(await fetchOrder(api, order), order);
  });

  test('polling an order does not ask the provider', async () => {
    const { api } = await signIn();
    const order = await createOrder(api, { paymentMethod: 'ideal' });
    paypal.checkout.approve(order.paymentIntentId);

    assert.equal((await fetchOrder(api, order)).status, 'pending');
  });

  test('a pending capture issues tickets only once it completes', async () => {
    const { api } = await signIn();
    const order = await approveOrder(api, await createOrder(api), {
      captureOverrides: { status: 'PENDING' },
    });
    assert.equal(order.status, 'pending');

    paypal.checkout.getMovements(order.id).captures[0].status = 'COMPLETED';
    await deliverWebhooks(order);

    assert.equal((await fetchOrder(api, order)).status, 'paid');
  });

  test('ORDER_ALREADY_CAPTURED is read back and is no decline', async () => {
    paypal.interceptors.set('captureOrder', (proceed) => {
      proceed();
      return createRefusal('ORDER_ALREADY_CAPTURED');
    });
    assert.equal((await createPaidOrder((await signIn()).api)).status, 'paid');
  });
});

describe('declines', () => {
  for (const [description, approvalOptions, expectedReason] of [
    ['a 422 on capture', DECLINE, 'payment_declined'],
    [
      'a DECLINED capture in a COMPLETED order',
      { captureOverrides: { status: 'DECLINED', processor_response: { response_code: '5120' } } },
      'insufficient_funds',
    ],
    [
      'a failed 3-D Secure challenge',
      {
        authenticationResult: { liability_shift: 'NO', three_d_secure: { enrollment_status: 'Y' } },
      },
      'authentication_failed',
    ],
  ]) {
    test(`${description} fails the order with no tickets`, async () => {
      const { api } = await signIn();
      const { status, failureReason, tickets } = await approveOrder(
        api,
        await createOrder(api),
        approvalOptions,
      );
      assert.deepEqual(
        { status, failureReason, tickets },
        { status: 'failed', failureReason: expectedReason, tickets: [] },
      );
    });
  }

  test('five declines in a row delay the next try on every server', async () => {
    const { api, secondApi } = await signIn();
    await declineOrders(api, 5);

    const { body } = await postOrder(secondApi, journey).expect(429);

    assert.deepEqual(body.error, { code: 'too_many_declines', details: { retryAfterSeconds: 60 } });
  });

  test('each further decline doubles the delay', async () => {
    const { api } = await signIn();
    await declineOrders(api, 5);
    server.clock.advanceMinutes(1);
    await declineOrders(api, 1);

    await postOrder(api, journey).expect(429).expect('Retry-After', '120');
  });

  test('an order opened in advance is not captured until the delay ends', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    await declineOrders(api, 5);
    assert.equal((await approveOrder(api, order)).status, 'pending');

    await runJobsAfter(1);

    assert.equal((await fetchOrder(api, order)).status, 'paid');
  });

  test('a successful payment ends the run of declines', async () => {
    const { api } = await signIn();
    await declineOrders(api, 4);
    await createPaidOrder(api);
    server.clock.advanceMinutes(1);
    await declineOrders(api, 1);

    await postOrder(api, journey).expect(201);
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createOrder, fetchOrder, paypal, server, signIn } from '../fixture.js';

async function fetchText(url) {
  return (await fetch(url)).text();
}

describe('payment pages', () => {
  test('the card page holds the payment of its order and no input of our own', async () => {
    const order = await createOrder((await signIn()).api);
    const html = await fetchText(order.redirectUrl);

    assert.ok(html.includes(`data-provider-id="${order.paymentIntentId}"`));
    assert.doesNotMatch(html, /<input/);
  });

  test('the card page expires after 30 minutes', async () => {
    const order = await createOrder((await signIn()).api);
    server.clock.advanceMinutes(30);
    assert.doesNotMatch(await fetchText(order.redirectUrl), /card-form/);
  });

  test("the pages follow the direction of the traveller's language", async () => {
    const order = await createOrder((await signIn({ language: 'ar' })).api);
    assert.match(await fetchText(order.redirectUrl), /<html lang="ar" dir="rtl">/);
  });

  test('the return page forwards to the stored deep link, whatever its own query says', async () => {
    const order = await createOrder((await signIn()).api, { returnUrl: 'perron://checkout' });
    const { return_url: returnUrl } = paypal.checkout.getRedirectUrls(order.paymentIntentId);

    const response = await fetch(`${returnUrl}?returnUrl=https://other.example`);

    assert.equal(response.headers.get('Refresh'), `0; url=perron://checkout?orderId=${order.id}`);
  });

  test('the cancel link cancels the order', async () => {
    const { api } = await signIn();
    const order = await createOrder(api);
    await fetch(paypal.checkout.getRedirectUrls(order.paymentIntentId).cancel_url);

    assert.equal((await fetchOrder(api, order)).status, 'cancelled');
  });

  test('an order id does not open its pages', async () => {
    const order = await createOrder((await signIn()).api);
    await server.api.get(`/pay/orders/${order.id}/cancel`).expect(404);
  });
});

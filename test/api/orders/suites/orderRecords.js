import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findOrders } from '@perron/server/services/orders/orderLookup';
import { getFormatters, getTranslator } from '@perron/server/services/translation';
import { waitUntil } from '../../../support/waitUntil.js';
import {
  createOrder,
  createPaidOrder,
  deliverWebhooks,
  listEventTypes,
  runJobsAfter,
  server,
  signIn,
} from '../fixture.js';

const { mailer } = server.context;

function listMessages(user) {
  return mailer.messages.filter((message) => message.to === user.email);
}

function waitForReceipt(order) {
  return waitUntil(async () => (await listEventTypes(order)).includes('receipt_sent'));
}

describe('receipts', () => {
  test("a receipt shows the zero fee in the traveller's language", async () => {
    const { api, user } = await signIn({ language: 'nl' });
    await waitForReceipt(await createPaidOrder(api));

    const feeLine = `${getTranslator('nl')('receipt.fee')}: ${getFormatters('nl').formatPrice(0)}`;
    assert.ok(listMessages(user)[0].text.includes(feeLine));
  });

  test('a name that holds HTML stays text', async () => {
    const { api, user } = await signIn({ displayName: '<b>Sam</b>' });
    await waitForReceipt(await createPaidOrder(api));

    assert.match(listMessages(user)[0].html, /&lt;b&gt;Sam/);
  });

  test('repeated webhooks and jobs send no second receipt', async () => {
    const { api, user } = await signIn();
    const order = await createPaidOrder(api);
    await deliverWebhooks(order);
    await waitForReceipt(order);
    await runJobsAfter(10);

    assert.equal(listMessages(user).length, 1);
  });

  test('a receipt that could not be sent is sent by the job', async (t) => {
    const { api, user } = await signIn();
    const { mock } = t.mock.method(mailer, 'send', () => Promise.reject(new Error('SMTP is down')));
    await createPaidOrder(api);
    await waitUntil(() => mock.calls.some((call) => call.arguments[0].to === user.email));
    mock.restore();

    await runJobsAfter(5);

    assert.equal(listMessages(user).length, 1);
  });
});

describe('order history and lookup', () => {
  test('the history pages through every order, newest first', async () => {
    const { api } = await signIn();
    const expectedIds = [];
    for (let index = 0; index < 31; index += 1) expectedIds.unshift((await createOrder(api)).id);

    const firstPage = (await api.get('/api/orders')).body;
    const lastPage = (await api.get('/api/orders').query({ cursor: firstPage.nextCursor })).body;

    assert.deepEqual(
      [...firstPage.orders, ...lastPage.orders].map(({ id }) => id),
      expectedIds,
    );
    assert.equal(lastPage.nextCursor, null);
  });

  test('a lookup takes an id, a reference or an email address, in any case and spacing', async () => {
    const { api, user } = await signIn();
    const { id, reference } = await createOrder(api);
    const queries = [
      id.toUpperCase(),
      `${reference}-1`,
      reference.replace('PRN-', ' prn '),
      ` ${user.email.toUpperCase()}`,
    ];

    for (const query of queries) {
      const results = await findOrders(server.context, query);
      assert.deepEqual(
        results.map(({ order }) => order.id),
        [id],
        query,
      );
    }
  });
});

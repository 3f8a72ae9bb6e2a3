import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { deliverEvent } from '../../support/paypal/events.js';
import { startDeployment } from '../../support/production/deployment.js';
import { findJourneyForSale, postOrder } from '../../support/purchases.js';
import { waitUntil } from '../../support/waitUntil.js';

test('`npm start` sells a ticket over SMTP, PayPal and downloaded feeds', async (t) => {
  const { smtp, paypal, startServer, signIn, close } = await startDeployment({
    MAX_BUSY_MS: '60000',
  });
  t.after(close);
  const server = await startServer({ command: ['npm', 'start', '--silent'] });
  const { api, email } = await signIn(server.url);
  const journey = await findJourneyForSale(api, addHours(new Date(), 2));

  const { order } = (await postOrder(api, journey, { paymentMethod: 'paypal' }).expect(201)).body;
  paypal.checkout.approve(order.paymentIntentId);
  await deliverEvent(server.url, paypal.events.list(order.paymentIntentId)[0]);

  const { tickets } = (await api.get('/api/tickets').expect(200)).body;
  assert.deepEqual(
    tickets.map(({ orderId, status }) => ({ orderId, status })),
    [{ orderId: order.id, status: 'upcoming' }],
  );
  await waitUntil(() =>
    smtp.listMessages(email).some((message) => message.includes(order.reference)),
  );
});

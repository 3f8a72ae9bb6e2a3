import { findJourney } from '../../support/findJourney.js';
import { buyTickets } from '../../support/purchases.js';
import { createRefundableOrder } from '../../support/supportCases.js';
import { expect, test } from '../support/fixtures.js';

async function signInWithActiveTicket(server) {
  const traveller = await server.signIn();
  await buyTickets(traveller.api, await findJourney(server, 1));
  return traveller;
}

test('no tickets', async ({ app, openApp, checkScreen }) => {
  await openApp();
  await app.selectTab('tabs.Tickets');
  await checkScreen('tickets-empty', app.getHeading('noTickets.active'));
});

test('an active ticket', async ({ page, app, server, openApp, checkScreen }) => {
  const { api, token } = await signInWithActiveTicket(server);
  await openApp({ token });
  await checkScreen('planner-ticket', page.getByRole('button', { name: 'Utrecht Centraal' }));

  await page.getByRole('button', { name: 'Utrecht Centraal' }).click();
  await checkScreen('ticket', app.getText('tickets.validNow'));

  await api.delete('/api/auth/tokens/current');
  await page.reload();
  await app.selectTab('tabs.Tickets');
  await checkScreen('tickets-session-expired', app.getText('errors.unauthorized'));
});

test('an order and its refund', async ({ page, app, server, openApp, checkScreen }) => {
  const { token, order } = await createRefundableOrder(server);
  await openApp({ token });
  await app.selectTab('tabs.Account');
  await app.pressButton('orders.title');
  await checkScreen('orders', page.getByRole('button', { name: order.reference }));

  await page.getByRole('button', { name: order.reference }).click();
  await checkScreen('order', app.getButton('refund.action'));

  await app.pressButton('payment.showTickets');
  await checkScreen('ticket-upcoming', app.getText('tickets.notYetValid'));

  await app.pressButton('refund.action');
  await checkScreen('ticket-refund-sheet', app.getText('refund.warning'));

  await app.pressButton('refund.confirm');
  await app.getText('refund.warning').waitFor({ state: 'hidden' });
  await checkScreen('ticket-refunded', app.getText('orderStatus.refunded'));
});

test('the crash screen', async ({ page, app, server, openApp, consoleProblems, checkScreen }) => {
  await openApp({ token: (await signInWithActiveTicket(server)).token });
  await page.getByRole('button', { name: 'Utrecht Centraal' }).waitFor();
  // An order without a journey makes Order history throw while it renders.
  await page.route(/\/api\/orders(\?|$)/, (route) =>
    route.fulfill({ json: { orders: [{ id: 'order' }] } }),
  );
  await app.selectTab('tabs.Account');
  await app.pressButton('orders.title');

  await checkScreen('crash', app.getHeading('crash.title'));

  await expect(app.getControl('img', 'tickets.qrCode')).toBeVisible();
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('departAt'));
});

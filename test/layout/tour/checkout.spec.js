import { openPaymentPage } from '../../browser/support/checkout.js';
import { planJourney } from '../../browser/support/planner.js';
import { completePayment } from '../../support/purchases.js';
import { createUniqueEmail } from '../../support/startTestServer.js';
import { test } from '../support/fixtures.js';
import { COMPANIONS, signInWithCompanions } from '../support/travellers.js';

async function openCheckout(page, app) {
  await planJourney(page, { from: 'Amsterdam Centraal', to: 'Maastricht' });
  await page.getByTestId('journey-card').last().click();
  await app.pressButton('journey.buy');
}

test('a first checkout', async ({ page, app, server, openApp, checkScreen }) => {
  const email = createUniqueEmail();
  await openApp();
  await openCheckout(page, app);
  await checkScreen('sign-in', app.getHeading('signIn.emailTitle'));

  await app.pressButton('signIn.sendCode');
  await checkScreen('sign-in-invalid', app.getText('signIn.emailInvalid'));

  await app.fillField('signIn.email', email);
  await app.pressButton('signIn.sendCode');
  await checkScreen('sign-in-code', app.getHeading('signIn.codeTitle'));

  await app.fillField('signIn.code', server.getMailedCode(email));
  await checkScreen('checkout-name', app.getText('person.nameHint'));

  await app.fillField('person.name', 'Sanne Verhoef');
  await app.pressButton('common.continue');
  await checkScreen('checkout', page.getByTestId('pay-button'));
});

test('a group purchase', async ({ page, app, server, openApp, checkScreen }) => {
  await openApp({ token: (await signInWithCompanions(server)).token });
  await openCheckout(page, app);
  for (const { name } of COMPANIONS) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('checkbox', { name: 'Sanne Verhoef' }).click();
  await checkScreen('checkout-group', page.getByTestId('pay-button'));

  await page.getByTestId('pay-button').click();
  await checkScreen('payment-complete', app.getHeading('payment.complete'));

  await app.pressButton('payment.showTickets');
  await checkScreen('ticket-group', app.getButton('tickets.next'));

  await app.pressButton('common.close');
  await checkScreen('tickets-group', page.getByRole('button', { name: /^Milo/ }));
});

test('a checkout that cannot be paid', async ({
  page,
  app,
  phone,
  server,
  openApp,
  checkScreen,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await openCheckout(page, app);
  await page.getByTestId('pay-button').waitFor();
  await phone.setOffline(true);
  await checkScreen('checkout-offline', app.getText('errors.offline'));

  await phone.setOffline(false);
  await phone.changeClock({ advanceMinutes: 120 });
  await checkScreen('checkout-departed', app.getButton('checkout.takeNext'));
});

test('a payment that is pending and then declined', async ({
  page,
  app,
  phone,
  server,
  openApp,
  checkScreen,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await openCheckout(page, app);
  const paymentPage = await openPaymentPage(page, page.getByTestId('pay-button'));
  await checkScreen('payment-pending', app.getText('payment.waiting'));

  await phone.changeClock({ advanceMinutes: 3 });
  await checkScreen('payment-unconfirmed', app.getText('payment.unconfirmed'));

  await completePayment(paymentPage.url(), { action: 'decline' });
  await paymentPage.close();
  await checkScreen('payment-failed', app.getHeading('orderStatus.failed'));
});

test('the checkout of a wheelchair journey', async ({
  page,
  app,
  server,
  openApp,
  checkScreen,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await app.getControl('switch', 'planner.wheelchair').click();
  await planJourney(page, { from: 'Rotterdam Centraal', to: 'UMC Utrecht' });
  await page.getByTestId('journey-card').first().click();
  await app.pressButton('journey.buy');
  await page.getByTestId('pay-button').waitFor();
  await checkScreen('checkout-wheelchair', app.getText('notices.assistance_booked_only'));
});

import { FAMILY_LOGIN } from '@perron/dev/logins';
import { TEST_CARDS } from '@perron/dev/testCards';
import { PAYMENT_BRAND_NAMES } from '@perron/rules/paymentMethods';
import { saveCard } from '../support/purchases.js';
import { createUniqueEmail } from '../support/startTestServer.js';
import {
  approvePayment,
  getPayButton,
  openCheckout,
  openPaymentPage,
  signInByCode,
} from './support/checkout.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { hasValidSignature, scanQrCode } from './support/qrCode.js';

async function listOrders(api) {
  return (await api.get('/api/orders')).body.orders;
}

test('a new traveller gets from a search to a QR ticket with a valid signature', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await openCheckout(page, 'Valkenburg');
  await signInByCode(page, server, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Name' }).fill('Sanne Verhoef');
  await page.getByRole('button', { name: 'Continue' }).click();
  await approvePayment(await openPaymentPage(page));
  await page.getByRole('button', { name: 'Show tickets' }).click();

  await expect(page.getByRole('heading', { name: 'Sanne Verhoef' })).toBeVisible();
  await expect.poll(() => scanQrCode(page)).toContain('Valkenburg');
  const payload = await scanQrCode(page);
  expect(await hasValidSignature(server, payload)).toBe(true);
  expect(await hasValidSignature(server, payload.replace('Valkenburg', 'Maastricht'))).toBe(false);
});

test('check 3: a group purchase by card has three tickets and no fee', async ({
  page,
  server,
  openApp,
}) => {
  const { token, api } = await server.signIn({ companions: FAMILY_LOGIN.companions });
  await openApp({ token });
  await openCheckout(page);
  for (const { name } of FAMILY_LOGIN.companions)
    await page.getByRole('checkbox', { name }).click();
  await expectNoAccessibilityViolations(page);
  await approvePayment(await openPaymentPage(page));

  await expect(page.getByText('Your 3 tickets are saved on this phone.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Transaction fee, €0.00' })).toBeVisible();
  expect(await listOrders(api)).toMatchObject([
    { status: 'paid', paymentMethod: 'card', feeCents: 0 },
  ]);
  await expectNoAccessibilityViolations(page);
});

test('check 4: a declined card issues no tickets and offers a retry', async ({
  page,
  server,
  openApp,
}) => {
  const { token, api } = await server.signIn();
  await openApp({ token });
  await openCheckout(page);
  const paymentPage = await openPaymentPage(page);
  await paymentPage.getByLabel('Card number').fill(TEST_CARDS.declined.number);
  await approvePayment(paymentPage);

  await expect(page.getByText('The payment was declined.')).toBeVisible();
  expect(await listOrders(api)).toMatchObject([{ status: 'failed' }]);
  expect((await api.get('/api/tickets')).body.tickets).toEqual([]);

  await page.getByRole('button', { name: 'Try again' }).click();
  await approvePayment(await openPaymentPage(page));
  await expect(page.getByText('Payment complete')).toBeVisible();
});

for (const [paymentMethod, name] of Object.entries(PAYMENT_BRAND_NAMES)) {
  test(`a ticket can be bought with ${name}`, async ({ page, server, openApp }) => {
    const { token, api } = await server.signIn();
    await openApp({ token });
    await openCheckout(page);
    await page.getByRole('radio', { name }).click();
    await approvePayment(await openPaymentPage(page));

    await expect(page.getByText('Payment complete')).toBeVisible();
    expect(await listOrders(api)).toMatchObject([{ status: 'paid', paymentMethod }]);
  });
}

test('with a saved card, Buy tickets and Pay are the only two taps', async ({
  page,
  server,
  openApp,
}) => {
  const { token, api } = await server.signIn();
  await saveCard(api);
  await openApp({ token });
  await openCheckout(page);
  await getPayButton(page).click();
  await expect(page.getByText('Payment complete')).toBeVisible();
});

test('a payment whose return is lost is confirmed after a restart', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await openCheckout(page);
  const paymentPage = await openPaymentPage(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Waiting for payment' })).toBeVisible();

  await paymentPage.getByRole('button', { name: 'Approve without returning to the app' }).click();
  await expect(page.getByText('Payment complete')).toBeVisible();
});

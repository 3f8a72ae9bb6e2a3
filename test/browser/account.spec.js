import { findJourney } from '../support/findJourney.js';
import { buyTickets } from '../support/purchases.js';
import { approvePayment, openPaymentPage } from './support/checkout.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';

async function openAccountRow(page, name) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name }).click();
}

async function saveCompanion(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await page.getByRole('button', { name: 'Save' }).click();
}

async function confirmInSheet(page, name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('check 12: the list follows adding, editing and deleting a companion', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await openAccountRow(page, 'Companions');

  await page.getByRole('button', { name: 'Add companion' }).click();
  await expectNoAccessibilityViolations(page);
  await saveCompanion(page, { Name: 'Milo', Day: '1', Month: '5', Year: '2019' });
  await page.getByRole('button', { name: /^Milo Child 4–11/ }).click();
  await saveCompanion(page, { Name: 'Greet', Year: '1955' });
  await page.getByRole('button', { name: /^Greet Senior 65\+/ }).click();
  await page.getByRole('button', { name: 'Delete Greet' }).click();
  await confirmInSheet(page, 'Delete');

  await expect(page.getByText('No companions yet')).toBeVisible();
});

test('a card can be saved without buying, and removed', async ({ page, server, openApp }) => {
  await openApp({ token: (await server.signIn()).token });
  await openAccountRow(page, 'Payment methods');
  await approvePayment(
    await openPaymentPage(page, page.getByRole('button', { name: 'Add a card' })),
  );

  await page.getByRole('button', { name: 'Remove Card ·· 4242' }).click();
  await confirmInSheet(page, 'Remove');
  await expect(page.getByText('No saved payment methods')).toBeVisible();
});

test('the order history opens the receipt of an order', async ({ page, server, openApp }) => {
  const { token, api } = await server.signIn();
  const order = await buyTickets(api, await findJourney(server, 60));
  await openApp({ token });
  await openAccountRow(page, 'Order history');
  await page.getByRole('button', { name: order.reference }).click();

  const total = `Total paid, €${(order.totalCents / 100).toFixed(2)}`;
  await expect(page.getByRole('group', { name: total })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('deleting the account signs the phone out and ends it on the server', async ({
  page,
  server,
  openApp,
}) => {
  const { token, api } = await server.signIn();
  await openApp({ token });
  await openAccountRow(page, 'Delete account');
  await confirmInSheet(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await api.get('/api/me').expect(401);
});

import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';

async function openAccountRow(page, name) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name }).click();
}

test.describe('on a phone on Shanghai time', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('check 11: on Saturday at 06:30, support is closed until 07:00', async ({
    page,
    openApp,
    phone,
  }) => {
    await openApp();
    await phone.changeClock({ now: '2027-03-13T06:30:00+01:00' });

    await openAccountRow(page, 'Help');

    await expect(page.getByRole('heading', { name: 'Closed until 07:00' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Chat' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Call' })).toBeDisabled();
    await expectNoAccessibilityViolations(page);
  });
});

test('an unsent message survives a lost connection and leaving the chat', async ({
  page,
  server,
  openApp,
  phone,
}) => {
  await openApp({ token: (await server.signIn()).token });
  await openAccountRow(page, 'Help');
  await page.getByRole('button', { name: 'Chat' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is my train running?');

  await phone.setOffline(true);
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('log')).toContainText('Is my train running?');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await expectNoAccessibilityViolations(page);
});

test('About shows the version and credits OpenStreetMap', async ({ page, openApp }) => {
  await openApp();

  await openAccountRow(page, 'About Perron');

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { fillPlaceField, pickPlace, planJourney } from './support/planner.js';

test('onboarding with both permissions leads to a planner that starts from here', async ({
  page,
  openApp,
}) => {
  await openApp({ isOnboarded: false });
  await expect(page.getByRole('radio', { name: /^English/ })).toBeChecked();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(page.getByTestId('from-field')).toContainText('Current location');
});

test('with location denied, From is empty and Nearby stops is hidden', async ({
  page,
  openApp,
}) => {
  await openApp({ position: 'denied' });

  await expect(page.getByTestId('from-field')).toContainText('Choose a place');
  await expect(page.getByRole('button', { name: 'Nearby stops' })).toHaveCount(0);
});

test('Home is kept across a restart and plans with one tap', async ({ page, openApp }) => {
  await openApp();
  await page.getByTestId('home-shortcut').click();
  await pickPlace(page, 'Haarlem');
  await page.reload();

  await page.getByTestId('home-shortcut').click();

  await expect(page.getByRole('heading', { name: 'Current location → Haarlem' })).toBeVisible();
});

test('a starred place is listed under Favourites', async ({ page, openApp }) => {
  await openApp();
  await page.getByTestId('to-field').click();
  await page.getByRole('textbox').fill('Utrecht CS');

  await page.getByRole('button', { name: 'Add Utrecht Centraal to favourites' }).click();
  await page.getByRole('button', { name: 'Clear' }).click();

  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await expect(page.getByTestId('place-row')).toContainText(['Utrecht Centraal']);
});

test('offline, a recent search opens with its saved results', async ({ page, openApp, phone }) => {
  await openApp();
  const { journeys } = await planJourney(page, { to: 'Haarlem' });
  await page.getByTestId('journey-card').first().waitFor();
  await phone.setOffline(true);
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();

  await page.getByTestId('recent-search').click();

  await expect(page.getByTestId('journey-card')).toHaveCount(journeys.length);
});

test('a search that takes over 10 seconds offers a retry', async ({ page, openApp }) => {
  await openApp();
  await page.route('**/api/journeys/search', () => {}, { times: 1 });
  await fillPlaceField(page, 'to', 'Haarlem');
  await page.getByTestId('search-button').click();
  await expect(page.getByText('This is taking too long.')).toBeVisible({ timeout: 20_000 });

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('journey-card').first()).toBeVisible();
});

test('after "Not now" in onboarding, Nearby stops asks for the location', async ({
  page,
  openApp,
}) => {
  await openApp({ isOnboarded: false });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Nearby stops' }).click();

  await expect(page.getByRole('heading', { name: 'Within 1 km' })).toBeVisible();
});

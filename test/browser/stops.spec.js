import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { planJourney } from './support/planner.js';

async function openNearbyStops(page) {
  await page.getByRole('button', { name: 'Nearby stops' }).click();
}

async function openStop(page, label) {
  await openNearbyStops(page);
  await page.getByRole('button', { name: new RegExp(`^${label}, .* Walk`) }).click();
  await page.getByRole('heading', { name: 'Departures' }).waitFor();
}

test('Nearby stops lists the shortest walk first', async ({ page, openApp }) => {
  await openApp();
  await openNearbyStops(page);
  const stopButtons = page.getByRole('button', { name: /, Walk \d+ minutes?$/ });
  await expect(stopButtons).toContainText([
    'Centraal Station',
    'Amsterdam Centraal',
    'Nieuwezijds Kolk',
    'Dam',
  ]);
  await expectNoAccessibilityViolations(page);
});

test('a departure row has one label, with its line, direction and spoken minutes', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openStop(page, 'Amsterdam, Nieuwmarkt');
  const row = page.getByRole('group', { name: /^Metro 54, towards Gein/ }).last();
  const [, minutes] = /(\d+) min/.exec(await row.innerText());
  await expect(row).toHaveAccessibleName(
    new RegExp(`^Metro 54, towards Gein, in ${minutes} minutes, `),
  );
});

test('Stop detail gives the walk street by street, and credits OpenStreetMap', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openStop(page, 'Amsterdam, Nieuwmarkt');
  await expect(page.getByText(/^(Head|Turn|Bear) /)).toHaveText([
    'Head north-east',
    'Turn right',
    'Bear right',
    'Bear left',
  ]);
  await expect(page.getByRole('link', { name: /OpenStreetMap contributors/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

for (const field of ['from', 'to']) {
  test(`"Plan ${field} here" fills that field of the planner`, async ({ page, openApp }) => {
    await openApp();
    await openStop(page, 'Amsterdam Centraal');
    await page.getByRole('button', { name: `Plan ${field} here` }).click();
    await expect(page.getByTestId(`${field}-field`).getByText('Amsterdam Centraal')).toBeVisible();
  });
}

test('far from any stop, Nearby stops says so', async ({ page, openApp }) => {
  await openApp({ position: { lat: 52.15, lon: 5.85 } });
  await openNearbyStops(page);
  await expect(page.getByRole('heading', { name: 'No stops nearby' })).toBeVisible();
});

test('a walk without street data is a compass direction, marked as an estimate', async ({
  page,
  openApp,
}) => {
  await openApp();
  await planJourney(page, { to: 'Teylers Museum' });
  await page
    .getByRole('button', { name: /^Departs/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /^Walk \d+/ })
    .last()
    .click();
  await expect(page.getByText('This is an estimate')).toBeVisible();
  await expect(page.getByText('Head south')).toBeVisible();
});

test('a point picked on the map becomes the destination, under its name', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByTestId('to-field').click();
  await page.getByRole('button', { name: 'Pick on the map' }).click();
  await expect(page.getByText('Damrak')).toBeVisible();

  const namingResponse = page.waitForResponse('**/api/places/nearest?*');
  await page.getByRole('group', { name: 'Map' }).press('ArrowDown');
  const { place } = await (await namingResponse).json();
  await page.getByRole('button', { name: 'Choose this place' }).click();

  expect(place.label).not.toBe('Damrak');
  await expect(page.getByTestId('to-field').getByText(place.label)).toBeVisible();
});

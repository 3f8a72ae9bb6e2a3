import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { planJourney } from './support/planner.js';

const STATION_NAME = /^(Bike|Scooter|Car), /;

function getStationButtons(page, groupName) {
  return page.getByRole('group', { name: groupName }).getByRole('button', { name: STATION_NAME });
}

test.beforeEach(({ openApp }) => openApp());
test.afterEach(({ server }) => server.api.post('/dev/gbfs/outage').send({ providerIds: [] }));

test('Results shows the nearest bike, scooter and car at both ends', async ({ page }) => {
  await planJourney(page, { to: 'Domtoren' });
  const expectedCards = [
    /^Bike.*\d+ min\d+ available.*\d+ free slots$/,
    /^Scooter.*\d+ availableCheck$/,
    /^Car.*Greenwheels/,
  ];
  await expect(getStationButtons(page, 'Near Current location')).toHaveText(expectedCards);
  await expect(getStationButtons(page, 'Near Domtoren')).toHaveText(expectedCards);
});

test('a pin on Nearby stops opens a sheet with the age, the walk and the rental link', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Nearby stops' }).click();
  await page
    .getByRole('button', { name: 'Bike, OV-fiets, Amsterdam Centraal, 12 available' })
    .click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Updated just now')).toBeVisible();
  await expect(sheet.getByText('Head north-east')).toBeVisible();

  const popup = page.context().waitForEvent('page');
  await sheet.getByRole('button', { name: 'Rent with OV-fiets' }).click();
  await expect(await popup).toHaveURL(/\/rental\/ov-fiets$/);
});

test('the full map filters its pins by type', async ({ page }) => {
  await planJourney(page, { to: 'Domtoren' });
  await page.getByRole('button', { name: 'Map, Current location' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(map.getByRole('button', { name: /^Bike, / }).first()).toBeAttached();

  await page.getByRole('radio', { name: 'Car' }).click();
  await expect(map.getByRole('button', { name: /^(Bike|Scooter), / })).toHaveCount(0);
  await expect(
    map.getByRole('button', { name: /^Car, Greenwheels, Amsterdam Centraal/ }),
  ).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a silent provider has an unknown count, and the others keep theirs', async ({
  page,
  phone,
  server,
}) => {
  await server.api.post('/dev/gbfs/outage').send({ providerIds: ['check'] });
  await phone.changeClock({ advanceMinutes: 30 });
  await planJourney(page, { to: 'Domtoren' });
  await expect(getStationButtons(page, 'Near Domtoren')).toHaveText([
    /\d+ available/,
    /Availability unknown/,
    /\d+ available/,
  ]);
});

test('Journey detail offers a shared bike for the last walk, outside the ticket', async ({
  page,
}) => {
  await planJourney(page, { to: 'Teylers Museum' });
  await page
    .getByRole('button', { name: /^Departs/ })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: /^Save \d+ min with a shared bike/ }),
  ).toContainText(/0 g CO₂.*Not part of your ticket/);
});

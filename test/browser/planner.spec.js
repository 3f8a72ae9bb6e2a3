import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { planJourney } from './support/planner.js';

const AMSTERDAM_TO_ROTTERDAM = { from: 'Amsterdam Centraal', to: 'Rotterdam Centraal' };

async function getListedPrices(page) {
  const priceTexts = await page.getByTestId('journey-price').allTextContents();
  return priceTexts.map((priceText) => Number(priceText.replace('€', '')));
}

test('check 1: with Wheelchair on, every result and every leg is accessible', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('switch', { name: 'Wheelchair' }).click();

  const { journeys } = await planJourney(page, { to: 'Rijksmuseum' });

  const accessibleCards = page.getByTestId('journey-card').filter({ hasText: 'Accessible' });
  expect(journeys.length).toBeGreaterThan(1);
  await expect(accessibleCards).toHaveCount(journeys.length);
  expect(journeys.flatMap(({ legs }) => legs).filter((leg) => !leg.accessible)).toEqual([]);
});

test('check 2: Cheapest orders the results by ascending price', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, AMSTERDAM_TO_ROTTERDAM);
  await page.getByTestId('journey-card').first().waitFor();
  const pricesByDuration = await getListedPrices(page);
  const ascendingPrices = pricesByDuration.toSorted((first, second) => first - second);

  await page.getByRole('radio', { name: 'Cheapest' }).click();

  expect(pricesByDuration).not.toEqual(ascendingPrices);
  await expect.poll(() => getListedPrices(page)).toEqual(ascendingPrices);
});

test('the detail of Amsterdam to Valkenburg shows a fare for each operator', async ({
  page,
  openApp,
}) => {
  await openApp();
  await planJourney(page, { to: 'Valkenburg' });

  await page.getByTestId('journey-card').first().click();

  await expect(page.getByTestId('ride')).toHaveText([/NS.*€\d+\.\d\d/, /Arriva.*€\d+\.\d\d/]);
  await expectNoAccessibilityViolations(page);
});

test('a ride expands to the stops on the way', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, { from: 'Utrecht Centraal', to: 'Roermond' });
  await page.getByTestId('journey-card').first().click();

  await page.getByRole('button', { name: /^\d+ stops/ }).click();

  await expect(page.getByTestId('intermediate-stop')).toContainText([
    'Eindhoven Centraal',
    'Weert',
  ]);
});

test('Later shows journeys that depart after the first page', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, AMSTERDAM_TO_ROTTERDAM);
  const earlyJourneys = page.getByRole('button', { name: /^Departs 09:[01]/ });
  await expect(earlyJourneys.first()).toBeVisible();

  await page.getByRole('button', { name: 'Later' }).click();

  await expect(page.getByRole('button', { name: /^Departs 10:/ }).first()).toBeVisible();
  await expect(earlyJourneys).toHaveCount(0);
});

test('turning Train off plans by the other modes', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, { from: 'Rotterdam Centraal', to: 'Den Haag Centraal' });

  await page.getByRole('button', { name: 'Travel options' }).click();
  await page.getByRole('checkbox', { name: 'Train' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /Metro E/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /, Train / })).toHaveCount(0);
});

test('an inaccessible last stop is named, with another time on offer', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('switch', { name: 'Wheelchair' }).click();

  await planJourney(page, { from: 'Maastricht', to: 'Houthem-St. Gerlach' });

  await expect(page.getByRole('heading', { name: 'No accessible route found' })).toBeVisible();
  await expect(page.getByText('Houthem-St. Gerlach is not known to be wheelchair')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tomorrow, 10:00' })).toBeVisible();
});

test('a journey on foot has no Buy button', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, { to: 'Amsterdam Centraal' });

  await page.getByTestId('journey-card').first().click();

  await expect(page.getByTestId('journey-total')).toHaveText('Free');
  await expect(page.getByRole('button', { name: 'Buy tickets' })).toHaveCount(0);
});

test.describe('on a phone in the Shanghai time zone', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('an arrival time is entered and shown as Dutch time', async ({ page, openApp }) => {
    await openApp();
    await expect(page.getByText('All times are Dutch time.')).toBeVisible();
    await page.getByTestId('time-field').click();
    await page.getByRole('radio', { name: 'Arrive' }).click();
    await page.getByLabel('Date', { exact: true }).fill('2027-03-10');
    await page.getByLabel('Time', { exact: true }).fill('10:00');
    await page.getByRole('button', { name: 'Done' }).click();

    await planJourney(page, AMSTERDAM_TO_ROTTERDAM);

    await expect(page.getByText('Tomorrow, arrive by 10:00')).toBeVisible();
    await expect(page.getByRole('button', { name: /arrives 09:[45]/ }).first()).toBeVisible();
  });
});

test('the header of Results changes the time of the search', async ({ page, openApp }) => {
  await openApp();
  await planJourney(page, { to: 'Haarlem' });

  await page.getByRole('button', { name: /^Today, depart/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('15:00');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('journey-card').first()).toHaveAccessibleName(/^Departs 15:/);
});

test('a journey that has departed can be followed but not bought', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await planJourney(page, { to: 'Maastricht' });
  await page.getByTestId('journey-card').first().click();

  await phone.changeClock({ advanceMinutes: 90 });

  await expect(page.getByText('This journey has already left.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start guidance' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy tickets' })).toBeHidden();
});

import { getRides, sortJourneys } from '@perron/rules/journeys';
import { buyTickets } from '../support/purchases.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { planJourney } from './support/planner.js';

const GET_OFF_TITLE = 'Get off at the next stop';
// Two hops by intercity, of which the last takes over five minutes.
const DIRECT_TRIP = { from: 'Amsterdam Centraal', to: 'Utrecht Centraal' };
// The same intercity, then a walk and a bus.
const TRIP_WITH_TRANSFER = { from: 'Amsterdam Centraal', to: 'Utrecht, Neude' };

const WINDOW_WITH_DEV_PANEL = { width: 900, height: 884 };

/** Starts guidance for the first result of `trip`, and returns that journey. */
async function startGuidance(page, trip) {
  const { journeys } = await planJourney(page, trip);
  await page.getByTestId('journey-card').first().click();
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByRole('heading', { name: 'Live trip' })).toBeVisible();
  await page.setViewportSize(WINDOW_WITH_DEV_PANEL);
  return sortJourneys(journeys, 'fastest')[0];
}

async function sendVehicleCommands(page, ...commandLabels) {
  for (const name of commandLabels) {
    const button = page.getByRole('button', { name });
    await Promise.all([page.waitForResponse('**/dev/vehicle'), button.click()]);
    await expect(button).toBeEnabled();
  }
}

function getBanner(page, text) {
  return page.getByRole('alert').filter({ hasText: text });
}

async function countNotifications(phone, title) {
  const titles = await phone.getNotificationTitles();
  return titles.filter((deliveredTitle) => deliveredTitle === title).length;
}

test('check 6: one stop before the destination, a notification says to get off', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await startGuidance(page, DIRECT_TRIP);
  await sendVehicleCommands(page, 'Advance a stop');
  await expect(page.getByRole('heading', { name: 'Amsterdam Amstel' })).toBeVisible();
  expect(await countNotifications(phone, GET_OFF_TITLE)).toBe(0);

  await sendVehicleCommands(page, 'Advance a stop');

  await expect(page.getByRole('region', { name: 'Phone notification' })).toContainText(
    GET_OFF_TITLE,
  );
  expect(await countNotifications(phone, GET_OFF_TITLE)).toBe(1);
});

test('with notifications denied, the alert is a banner and a vibration', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp({ notificationPermission: 'denied' });
  await startGuidance(page, DIRECT_TRIP);
  await sendVehicleCommands(page, 'Advance a stop');
  const { vibrationCount } = await phone.getState();

  await sendVehicleCommands(page, 'Advance a stop');

  await expect(getBanner(page, GET_OFF_TITLE)).toBeVisible();
  await expect
    .poll(phone.getState)
    .toMatchObject({ vibrationCount: vibrationCount + 1, deliveredNotifications: [] });
  await expectNoAccessibilityViolations(page);
});

test('offline, the alert fires two minutes before the last known arrival', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  const journey = await startGuidance(page, DIRECT_TRIP);
  await sendVehicleCommands(page, 'Advance a stop', 'Delay 3 min');
  await expect(page.getByText('3 min late')).toBeVisible();
  await phone.setOffline(true);

  await phone.changeClock({ now: journey.arriveAt });
  await expect(page.getByText(/^Updated .* ago$/).last()).toBeVisible();
  await expect(getBanner(page, GET_OFF_TITLE)).toBeHidden();
  await phone.changeClock({ advanceMinutes: 1 });

  await expect(getBanner(page, GET_OFF_TITLE)).toBeVisible();
  await expect.poll(() => countNotifications(phone, GET_OFF_TITLE)).toBe(1);
});

test('after a restart, the strip leads back to the trip and no alert repeats', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  const journey = await startGuidance(page, DIRECT_TRIP);
  await sendVehicleCommands(page, 'Change platform');
  await expect.poll(() => countNotifications(phone, 'Platform change')).toBe(1);

  await page.reload();
  await page.getByRole('button', { name: /^Live trip/ }).click();
  await sendVehicleCommands(page, 'Delay 3 min');

  const [{ platform }] = getRides(journey);
  await expect(page.getByRole('img', { name: `instead of ${platform}` })).toBeVisible();
  expect(await countNotifications(phone, 'Platform change')).toBe(1);
});

test('a transfer prompts the walk and names the next platform', async ({ page, openApp }) => {
  await openApp();
  const journey = await startGuidance(page, TRIP_WITH_TRANSFER);
  const [, bus] = getRides(journey);

  await sendVehicleCommands(page, 'Advance a stop', 'Advance a stop', 'Advance a stop');

  await expect(page.getByRole('region', { name: 'Phone notification' })).toHaveText(
    new RegExp(`^Walk \\d+ min to ${bus.fromStop.label}.*Platform ${bus.platform}$`),
  );
});

test('a lost connection offers a journey that the ticket covers', async ({
  page,
  openApp,
  server,
}) => {
  const { token, api } = await server.signIn();
  await openApp({ token });
  await buyTickets(api, await startGuidance(page, TRIP_WITH_TRANSFER));
  await page.reload();
  await page.getByRole('button', { name: /^Live trip/ }).click();

  await sendVehicleCommands(page, 'Advance a stop', 'Delay 15 min');
  await expect(getBanner(page, 'Connection not possible')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'New journeys from Amsterdam Amstel' }),
  ).toBeVisible();
  await page
    .getByRole('button', { name: /Your ticket covers this journey$/ })
    .first()
    .click();

  await expect(getBanner(page, 'Connection not possible')).toBeHidden();
  await expect(page.getByText(/^Next: Bus/)).toBeVisible();
  await page.getByRole('button', { name: 'Show tickets' }).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('ending the trip cancels its notifications and background updates', async ({
  page,
  openApp,
  phone,
}) => {
  await openApp();
  await startGuidance(page, DIRECT_TRIP);
  await expect.poll(phone.getState).toMatchObject({ isBackgroundActive: true });

  await page.getByRole('button', { name: 'End trip' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();

  await expect
    .poll(phone.getState)
    .toMatchObject({ isBackgroundActive: false, scheduledNotifications: [] });
  await expect(page.getByRole('button', { name: /^Live trip/ })).toBeHidden();
});

test('with notifications denied, the alert also shows above the ticket', async ({
  page,
  openApp,
  server,
}) => {
  const { token, api } = await server.signIn();
  await openApp({ token, notificationPermission: 'denied' });
  await buyTickets(api, await startGuidance(page, DIRECT_TRIP));
  await page.reload();
  await page.getByRole('button', { name: /Valid until/ }).click();

  await sendVehicleCommands(page, 'Advance a stop', 'Advance a stop');

  await expect(page.getByRole('button', { name: GET_OFF_TITLE })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeInViewport({ ratio: 1 });
});

test('the banner to get off names the walk that follows', async ({ page, openApp }) => {
  await openApp();
  const [, bus] = getRides(await startGuidance(page, TRIP_WITH_TRANSFER));

  await sendVehicleCommands(page, 'Advance a stop', 'Advance a stop');

  await expect(getBanner(page, GET_OFF_TITLE)).toContainText(`Then walk 3 min to Bus ${bus.line}`);
});

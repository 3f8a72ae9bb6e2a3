import { TEST_CARDS } from '@perron/dev/testCards';
import { getTranslator } from '@perron/server/services/translation';
import { saveCard } from '../support/purchases.js';
import {
  endSwipeTrip,
  fetchSwipeTrip,
  getStopPosition,
  listPaidAmounts,
  REMOTE_POSITION,
  signInWithCard,
  startSwipeTrip,
} from '../support/swipeTrips.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';

const FULL_DRAG_DISTANCE = 300;

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function openSwipeTab({ page, openApp }, options) {
  await openApp({ position: 'maastricht', ...options });
  await page.getByRole('tab', { name: 'Swipe' }).click();
}

async function dragThumb(page, distance = FULL_DRAG_DISTANCE) {
  const thumb = page.getByTestId('swipe-thumb');
  await thumb.hover();
  const { x, y, width, height } = await thumb.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('check 7: Swipe is hidden outside Limburg', async ({ page, openApp, phone }) => {
  const areaResponse = page.waitForResponse(/\/api\/swipe\/area/);
  await openApp({ position: 'amsterdam' });
  await areaResponse;
  await expect(page.getByRole('tab', { name: 'Tickets' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Swipe' })).toBeHidden();

  await phone.setPosition('maastricht');
  await expect(page.getByRole('tab', { name: 'Swipe' })).toBeVisible();
});

test('check 8: a swipe trip of three stops is charged and listed', async ({
  page,
  openApp,
  phone,
  server,
}) => {
  const { api, token } = await signInWithCard(server);
  await openSwipeTab({ page, openApp }, { token });
  await expect(getButton(page, 'Slide to swipe in')).toBeEnabled();
  await expectNoAccessibilityViolations(page);
  await dragThumb(page);
  await expect(page.getByText('Trip in progress')).toBeVisible();

  for (const stopCode of ['wilhelminasingel', 'mosae-forum', 'mt-markt']) {
    await phone.setPosition(getStopPosition(stopCode));
  }
  await expect(page.getByText('€1.29')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await dragThumb(page);

  await expect(page.getByRole('heading', { name: 'Trip completed' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  expect(await listPaidAmounts(api)).toEqual([129]);
  expect((await phone.getState()).scheduledNotifications).toEqual([]);
  await getButton(page, 'Swipe history').click();
  await expect(getButton(page, /Maastricht, Station.*Maastricht, Markt.*€1\.29/)).toBeVisible();
});

test('check 9: a second swipe-in is blocked with a message', async ({ page, openApp, server }) => {
  const { api, token } = await signInWithCard(server);
  await openSwipeTab({ page, openApp }, { token });
  await expect(getButton(page, 'Slide to swipe in')).toBeEnabled();
  await dragThumb(page);

  await getButton(page, 'Start another trip').click();

  await expect(page.getByText('You already have a trip in progress.')).toBeVisible();
  expect((await api.get('/api/swipe/trips')).body.trips).toHaveLength(1);
});

test('the slider springs back when released early', async ({ page, openApp, server }) => {
  const { api, token, trip } = await startSwipeTrip(server);
  await openSwipeTab({ page, openApp }, { token });
  const getThumbX = async () => Math.round((await page.getByTestId('swipe-thumb').boundingBox()).x);
  await expect(page.getByText('Trip in progress')).toBeVisible();
  const restingX = await getThumbX();

  await dragThumb(page, FULL_DRAG_DISTANCE / 2);

  await expect.poll(getThumbX).toBe(restingX);
  expect((await fetchSwipeTrip(api, trip)).status).toBe('in_progress');
});

test('the slider moves to the left in Arabic', async ({ page, openApp, server }) => {
  const { api, token, trip } = await startSwipeTrip(server);
  await openApp({ token, position: 'maastricht', language: 'ar' });
  await page.getByRole('tab', { name: getTranslator('ar')('tabs.Swipe') }).click();
  await expect(getButton(page, getTranslator('ar')('swipe.slideOut'))).toBeEnabled();

  await dragThumb(page, -FULL_DRAG_DISTANCE);

  await expect.poll(async () => (await fetchSwipeTrip(api, trip)).status).toBe('completed');
});

test('a traveller without location swipes out by keyboard and names the stop', async ({
  page,
  openApp,
  server,
}) => {
  const { token } = await startSwipeTrip(server);
  await openSwipeTab({ page, openApp }, { token, position: 'denied' });

  await getButton(page, 'Slide to swipe out').press('Enter');
  await getButton(page.getByRole('dialog'), 'Swipe out').click();
  await getButton(page, 'Choose your stop').click();
  await page.getByRole('textbox', { name: 'Stop' }).fill('markt');
  await getButton(page, 'Maastricht, Markt').click();

  await expect(page.getByLabel('Total paid, €1.29')).toBeVisible();
});

test('the QR code shows after a restart offline', async ({ page, openApp, phone, server }) => {
  await openSwipeTab({ page, openApp }, { token: (await startSwipeTrip(server)).token });
  await expect(page.getByText('Trip in progress')).toBeVisible();

  await phone.setOffline(true);
  await page.reload();
  await page.getByRole('tab', { name: 'Swipe' }).click();
  await getButton(page, 'Show QR code').click();

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('an offline swipe-out survives a restart and keeps its place', async ({
  page,
  openApp,
  phone,
  server,
}) => {
  const { api, token } = await startSwipeTrip(server);
  await openSwipeTab({ page, openApp }, { token, position: getStopPosition('mt-markt') });
  await expect(page.getByText('Trip in progress')).toBeVisible();
  await phone.setOffline(true);
  await dragThumb(page);
  await expect(page.getByText('Your time and place are saved.')).toBeVisible();

  await phone.setPosition(REMOTE_POSITION);
  await page.reload();
  await phone.setOffline(false);

  await expect.poll(() => listPaidAmounts(api)).toEqual([129]);
});

test('a forgotten trip closes with a notification and can be disputed', async ({
  page,
  openApp,
  phone,
  server,
}) => {
  const { token } = await startSwipeTrip(server);
  await openSwipeTab({ page, openApp }, { token, notificationPermission: 'granted' });
  await expect(page.getByText('Trip in progress')).toBeVisible();

  await phone.changeClock({ advanceMinutes: 240 });
  await expect.poll(phone.getNotificationTitles).toContain('Your trip was closed automatically');
  await getButton(page, 'Dispute this fare').click();
  await page.getByRole('textbox', { name: 'Stop' }).fill('vrijthof');
  await getButton(page, 'Maastricht, Vrijthof').click();
  await getButton(page, 'Dispute this fare').click();

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
});

test('a debt disables the slider until it is paid', async ({ page, openApp, server }) => {
  const { api, token, trip } = await startSwipeTrip(server, {
    cardNumber: TEST_CARDS.insufficientFunds.number,
  });
  await endSwipeTrip(api, trip);
  await saveCard(api);
  await openSwipeTab({ page, openApp }, { token });
  await expect(page.getByText('We could not collect the fare.')).toBeVisible();
  await expect(getButton(page, 'Slide to swipe in')).toBeDisabled();

  await getButton(page, 'Pay €1.29').click();

  await expect(getButton(page, 'Slide to swipe in')).toBeEnabled();
});

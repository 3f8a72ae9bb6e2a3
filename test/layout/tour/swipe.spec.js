import { TEST_CARDS } from '@perron/dev/testCards';
import {
  endSwipeTrip,
  getStopPosition,
  REMOTE_POSITION,
  signInWithCard,
  startSwipeTrip,
} from '../../support/swipeTrips.js';
import { expect, test as layoutTest } from '../support/fixtures.js';

const test = layoutTest.extend({
  openSwipeTab: ({ app, openApp }, use) =>
    use(async (token) => {
      await openApp({ token, position: 'maastricht', notificationPermission: 'denied' });
      await app.selectTab('tabs.Swipe');
    }),
});

test('Swipe before the first trip', async ({ app, openSwipeTab, checkScreen }) => {
  await openSwipeTab();
  await checkScreen('swipe-checklist', app.getHeading('swipe.intro'));
});

test('a swipe trip', async ({ page, app, phone, server, openSwipeTab, checkScreen }) => {
  await openSwipeTab((await signInWithCard(server)).token);
  await checkScreen('swipe', app.getText('swipe.chargedLater'));

  await app.pressButton('swipe.history');
  await checkScreen('swipe-history-empty', app.getHeading('swipe.historyEmpty'));
  await app.pressButton('common.back');

  await app.pressButton('swipe.slideIn');
  await checkScreen('swipe-in-sheet', page.getByRole('dialog'));

  await app.pressButton('swipe.swipeIn');
  await expect(app.getButton('swipe.slideOut')).toBeEnabled();
  await phone.setPosition(getStopPosition('mt-markt'));
  await checkScreen('swipe-running', page.getByText('Maastricht, Markt'));

  await app.pressButton('swipe.showCode');
  await checkScreen('swipe-pass', app.getControl('img', 'tickets.qrCode'));
  await app.pressButton('common.close');

  await phone.setOffline(true);
  await app.pressButton('swipe.slideOut');
  await app.pressButton('swipe.swipeOut');
  await checkScreen('swipe-out-offline', app.getText('swipe.swipeOutSaved'));

  await phone.setOffline(false);
  await checkScreen('swipe-completed', app.getHeading('swipeStatuses.completed'));

  await app.pressButton('swipe.history');
  await checkScreen('swipe-history', page.getByRole('button', { name: 'Maastricht, Markt' }));

  await page.getByRole('button', { name: 'Maastricht, Markt' }).click();
  await checkScreen('swipe-history-trip', app.getButton('help.getHelp'));
});

test('a swipe-out far from any stop', async ({ app, phone, server, openSwipeTab, checkScreen }) => {
  await openSwipeTab((await startSwipeTrip(server)).token);
  await phone.setPosition(REMOTE_POSITION);
  await app.pressButton('swipe.slideOut');
  await app.pressButton('swipe.swipeOut');
  await checkScreen('swipe-out-stop-choice', app.getHeading('swipe.whereOff'));
});

test('a trip that is never swiped out', async ({
  page,
  app,
  phone,
  server,
  openSwipeTab,
  checkScreen,
}) => {
  await openSwipeTab((await startSwipeTrip(server)).token);
  await app.getButton('swipe.slideOut').waitFor();
  await phone.changeClock({ advanceMinutes: 241 });
  await checkScreen('swipe-auto-closed', app.getButton('swipe.dispute'));

  await app.pressButton('swipe.dispute');
  await page.getByRole('textbox').fill('Vrijthof');
  await checkScreen('swipe-dispute-sheet', page.getByRole('button', { name: 'Vrijthof' }));

  await page.getByRole('button', { name: 'Vrijthof' }).click();
  await checkScreen('swipe-dispute', app.getButton('swipe.whereOff'));

  await app.pressButton('swipe.dispute');
  await checkScreen('swipe-disputed', app.getHeading('swipeStatuses.disputed'));
});

test('a swipe-in that is blocked', async ({ app, phone, server, openSwipeTab, checkScreen }) => {
  const { api, token, trip } = await startSwipeTrip(server, {
    cardNumber: TEST_CARDS.insufficientFunds.number,
  });
  await endSwipeTrip(api, trip);
  await openSwipeTab(token);
  await checkScreen('swipe-debt', app.getText('errors.swipe_debt_unpaid'));

  await phone.setPosition(REMOTE_POSITION);
  await checkScreen('swipe-too-far', app.getText('errors.swipe_too_far'));

  await phone.setOffline(true);
  await checkScreen('swipe-offline', app.getText('swipe.offline'));
});

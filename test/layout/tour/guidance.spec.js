import { sortJourneys } from '@perron/rules/journeys';
import { planJourney } from '../../browser/support/planner.js';
import { buyTickets } from '../../support/purchases.js';
import { test as layoutTest } from '../support/fixtures.js';

const test = layoutTest.extend({
  /** A bought journey by train and bus, open in Live trip on a phone that denies notifications. */
  journey: async ({ page, app, server, openApp }, use) => {
    const { api, token } = await server.signIn();
    await openApp({ token, notificationPermission: 'denied' });
    const { journeys } = await planJourney(page, {
      from: 'Amsterdam Centraal',
      to: 'Utrecht, Neude',
    });
    const [journey] = sortJourneys(journeys, 'fastest');
    await buyTickets(api, journey);
    await page.getByTestId('journey-card').first().click();
    await app.pressButton('journey.startGuidance');
    await app.getHeading('guidance.title').waitFor();
    await page.reload();
    await app.pressButton('guidance.title');
    await use(journey);
  },

  sendVehicleCommand: ({ server, phone, journey }, use) =>
    use(async (action, options) => {
      await server.api
        .post('/dev/vehicle')
        .send({ action, journeyId: journey.id, ...options })
        .expect(200);
      // A jump of the clock makes guidance fetch the journey at once.
      await phone.changeClock({ now: new Date(server.clock.now().getTime() + 5000) });
    }),
});

test('a guided trip', async ({ app, phone, journey, sendVehicleCommand, checkScreen }) => {
  await checkScreen('live-boarding', app.getText('guidance.notificationsOff'));

  await sendVehicleCommand('changePlatform');
  await checkScreen('live-platform-change', app.getText('guidance.leavesFromPlatform'));

  await sendVehicleCommand('advance');
  await checkScreen('live-riding', app.getText('guidance.youAreHere'));

  await sendVehicleCommand('advance');
  await checkScreen('live-get-off', app.getText('guidance.getOffNext'));

  await app.pressButton('payment.showTickets');
  await checkScreen('live-alert-on-ticket', app.getButton('guidance.title'));

  await app.pressButton('guidance.title');
  await app.pressButton('common.close');
  await checkScreen('live-alert-on-planner', app.getHeading('planner.title'));

  await app.pressButton('guidance.title');
  await sendVehicleCommand('advance');
  await checkScreen('live-transfer', app.getText('guidance.departure'));

  await phone.changeClock({ now: journey.arriveAt });
  await phone.changeClock({ advanceMinutes: 5 });
  await checkScreen('live-arrived', app.getHeading('guidancePhases.arrived'));

  await phone.changeClock({ advanceMinutes: 60 });
  await checkScreen('live-ended', app.getHeading('guidance.ended'));
});

test('a trip that is late, offline and cancelled', async ({
  app,
  phone,
  sendVehicleCommand,
  checkScreen,
}) => {
  await sendVehicleCommand('delay', { minutes: 3 });
  await app.getText('journey.late').waitFor();
  await phone.setOffline(true);
  await checkScreen('live-offline', app.getText('guidance.offline'));

  await phone.setOffline(false);
  await sendVehicleCommand('cancel');
  await checkScreen('live-cancelled', app.getText('guidance.covered'));

  await app.pressButton('guidance.end');
  await checkScreen('live-end-sheet', app.getText('guidance.endMessage'));
});

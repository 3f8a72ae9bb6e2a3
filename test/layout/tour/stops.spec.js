import { planJourney } from '../../browser/support/planner.js';
import { test } from '../support/fixtures.js';
import { holdRequests } from '../support/requests.js';

const POSITION_WITHOUT_STOPS = { lat: 52.15, lon: 5.85 };

function getStopButton(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}, `) });
}

test('nearby stops and a stop', async ({ page, app, openApp, checkScreen }) => {
  await openApp();
  await app.pressButton('planner.nearbyStops');
  await checkScreen('stops', getStopButton(page, 'Amsterdam Centraal'));

  await getStopButton(page, 'Amsterdam Centraal').click();
  await checkScreen('stop', app.getText('walk.credit'));
  await app.pressButton('common.back');

  const failRequests = await holdRequests(page, '**/api/stops/*/departures');
  await getStopButton(page, 'Amsterdam, Nieuwmarkt').click();
  await checkScreen('stop-loading', page.getByRole('progressbar').first());

  failRequests();
  await checkScreen('stop-error', app.getButton('common.retry'));
});

test('no stops nearby', async ({ app, openApp, checkScreen }) => {
  await openApp({ position: POSITION_WITHOUT_STOPS });
  await app.pressButton('planner.nearbyStops');
  await checkScreen('stops-empty', app.getHeading('stops.noneTitle'));
});

test('nearby stops without a connection or a position', async ({
  app,
  phone,
  openApp,
  checkScreen,
}) => {
  await openApp();
  await app.pressButton('planner.nearbyStops');
  await phone.setOffline(true);
  await phone.setPosition('maastricht');
  await checkScreen('stops-offline', app.getText('errors.offline'));

  await phone.setPosition('denied');
  await checkScreen('stops-no-location', app.getButton('onboarding.locationAllow'));
});

test('shared transport', async ({ page, app, openApp, checkScreen }) => {
  await openApp();
  await planJourney(page, { to: 'Domtoren' });
  await app.pressButton('shared.map');
  await app.getControl('radio', 'shared.all').waitFor();
  await checkScreen('shared-map', app.getButton('shared.types.bike'));

  await app.getButton('shared.types.bike').press('Enter');
  await checkScreen('shared-sheet', page.getByRole('dialog').getByRole('group'));
});

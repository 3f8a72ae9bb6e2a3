import { fillPlaceField, pickPlace, planJourney } from '../../browser/support/planner.js';
import { test } from '../support/fixtures.js';
import { holdRequests } from '../support/requests.js';

test.beforeEach(({ openApp }) => openApp());

test('the planner and place search', async ({ page, app, phone, checkScreen }) => {
  await checkScreen('planner', app.getText('planner.nearestStop'));

  await page.getByTestId('time-field').click();
  await checkScreen('planner-time-sheet', app.getHeading('time.title'));
  await app.pressButton('common.close');

  await page.getByTestId('to-field').click();
  await checkScreen('places', app.getButton('placeSearch.pickOnMap'));

  await app.pressButton('placeSearch.pickOnMap');
  await checkScreen('places-map', page.getByText('Damrak'));
  await app.pressButton('common.back');

  await page.getByRole('textbox').fill('Utrecht');
  await checkScreen('places-matches', page.getByTestId('place-row').first());

  await page.getByRole('textbox').fill('Xyzzyq');
  await checkScreen('places-empty', app.getHeading('placeSearch.noMatchTitle'));

  await phone.setOffline(true);
  await page.getByRole('textbox').fill('Haarlem');
  await checkScreen('places-offline', app.getHeading('common.noConnection'));
});

test('results and a journey', async ({ page, app, checkScreen }) => {
  await planJourney(page, { to: 'Utrecht, Neude' });
  await checkScreen('results', app.getButton('shared.types.car'));

  await app.pressButton('options.title');
  await checkScreen('results-options-sheet', app.getHeading('options.changeTime'));
  await app.pressButton('common.close');

  await page.getByTestId('journey-card').first().click();
  await checkScreen('journey', page.getByTestId('journey-total'));

  await page.getByRole('button', { expanded: false }).first().click();
  await checkScreen('journey-stops', page.getByTestId('intermediate-stop').first());

  await app.getControls('button', 'journey.walk').first().click();
  await checkScreen('journey-walk', app.getText('walk.credit'));
});

test('a journey with a shared bike offer', async ({ page, app, checkScreen }) => {
  await planJourney(page, { to: 'Teylers Museum' });
  await page.getByTestId('journey-card').first().click();
  await app.getText('shared.notInTicket').scrollIntoViewIfNeeded();
  await checkScreen('journey-bike-offer', app.getText('shared.offerTitle'));

  await app.pressButton('journey.walk');
  await checkScreen('journey-walk-estimate', app.getText('walk.estimateTitle'));
});

test('a wheelchair journey', async ({ page, app, checkScreen }) => {
  await app.getControl('switch', 'planner.wheelchair').click();
  await planJourney(page, { from: 'Rotterdam Centraal', to: 'UMC Utrecht' });
  await checkScreen('results-wheelchair', page.getByTestId('journey-card').first());

  await page.getByTestId('journey-card').first().click();
  await checkScreen('journey-wheelchair', app.getText('journey.walkStepFree'));
});

test('searches with no result', async ({ page, app, checkScreen }) => {
  await app.getControl('switch', 'planner.wheelchair').click();
  await planJourney(page, { from: 'Maastricht', to: 'Houthem-St. Gerlach' });
  await checkScreen('results-inaccessible', app.getHeading('results.noAccessibleRouteTitle'));

  await app.pressButton('common.back');
  await planJourney(page, { to: 'Maastricht' });
  await checkScreen('results-same-place', app.getHeading('results.samePlaceTitle'));
});

test('a search that fails', async ({ page, app, checkScreen }) => {
  const failRequests = await holdRequests(page, '**/api/journeys/search');
  await fillPlaceField(page, 'to', 'Haarlem');
  await page.getByTestId('search-button').click();
  await checkScreen('results-loading', page.getByRole('progressbar'));

  failRequests();
  await checkScreen('results-error', app.getHeading('common.loadFailed'));
});

test('saved results while offline', async ({ page, app, phone, checkScreen }) => {
  await page.getByTestId('home-shortcut').click();
  await pickPlace(page, 'Amsterdam Sloterdijk');
  await planJourney(page, { to: "'s-Hertogenbosch" });
  await page.getByTestId('journey-card').first().waitFor();
  await app.pressButton('common.back');
  await phone.setOffline(true);
  await phone.changeClock({ advanceMinutes: 120 });
  await checkScreen('planner-offline', app.getText('planner.offline'));

  await page.getByTestId('recent-search').click();
  await checkScreen('results-offline', app.getText('results.saved'));

  await page.getByTestId('journey-card').first().click();
  await checkScreen('journey-departed', app.getText('errors.journey_departed'));
});

import { test } from '../support/fixtures.js';

test('onboarding without permissions', async ({ page, app, openApp, checkScreen }) => {
  await openApp({ isOnboarded: false });
  await checkScreen('onboarding-language', app.getHeading('onboarding.chooseLanguage'));

  await page.getByRole('textbox').fill('Klingon');
  await checkScreen('onboarding-no-language', app.getText('language.noMatch'));

  await app.pressButton('common.continue');
  await checkScreen('onboarding-location', app.getHeading('onboarding.locationTitle'));

  await app.pressButton('onboarding.skip');
  await checkScreen('onboarding-notifications', app.getHeading('onboarding.notificationsTitle'));

  await app.pressButton('onboarding.skip');
  await checkScreen('planner-no-location', app.getButton('planner.nearbyStops'));
});

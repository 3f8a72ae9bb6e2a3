import { LANGUAGES } from '@perron/locales/languages';
import { openPaymentPage } from '../browser/support/checkout.js';
import { createLocalizedApp } from '../browser/support/localizedApp.js';
import { pickPlace, submitSearch } from '../browser/support/planner.js';
import { test } from './support/fixtures.js';

for (const { tag, englishName } of LANGUAGES) {
  test.describe(`${englishName} (${tag})`, () => {
    test.use({ language: tag });

    test('all text fits, from planning a journey to its ticket', async ({
      page,
      app,
      server,
      openApp,
      checkLayout,
    }) => {
      const { token } = await server.signIn({ companions: [{ name: 'Milo', age: 7 }] });
      await openApp({ token });
      await checkLayout('planner', app.getText('planner.nearestStop'));

      await page.getByTestId('to-field').click();
      await checkLayout('place-search', app.getButton('placeSearch.pickOnMap'));

      await pickPlace(page, 'Utrecht, Neude');
      await submitSearch(page);
      await checkLayout('results', app.getButton('shared.types.car'));

      await page.getByTestId('journey-card').last().click();
      await checkLayout('journey', page.getByTestId('journey-total'));

      await app.pressButton('journey.buy');
      await page.getByRole('checkbox', { name: 'Milo' }).click();
      await checkLayout('checkout', page.getByTestId('pay-button'));

      const paymentPage = await openPaymentPage(page, page.getByTestId('pay-button'));
      await paymentPage.setViewportSize(page.viewportSize());
      const approveButton = createLocalizedApp(paymentPage, tag).getExactButton(
        'paymentPage.approve',
      );
      await checkLayout('payment-page', approveButton);

      await Promise.all([paymentPage.waitForEvent('close'), approveButton.click()]);
      await checkLayout('confirmation', app.getHeading('payment.complete'));

      await app.pressButton('payment.showTickets');
      await checkLayout('ticket', app.getControl('img', 'tickets.qrCode'));

      await app.pressButton('common.close');
      await checkLayout('tickets', page.getByRole('button', { name: /^Milo,/ }));
    });
  });
}

import { createPaymentProvider } from '@perron/server/adapters/paymentProvider';
import { systemClock } from '@perron/server/adapters/systemClock';
import { parseSettings } from '@perron/server/config/parseSettings';
import { paymentAdapterSettings } from '@perron/server/config/paymentSettings';
import { startPayPalFake } from '../support/paypal/startPayPalFake.js';
import { findJourneyForSale, postOrder } from '../support/purchases.js';
import { startTestServer } from '../support/startTestServer.js';
import { expect, START_TIME, test } from './support/fixtures.js';

let paypal;
let paypalServer;

/** Runs in the page, in place of PayPal's JavaScript SDK. */
function installSdkStub() {
  const session = {
    createCardFieldsComponent: ({ ariaLabel }) =>
      Object.assign(document.createElement('input'), { ariaLabel }),
    submit: (paymentId) => window.submitCardToPayPal(paymentId),
  };
  window.paypal = {
    createInstance: async () => ({ createCardFieldsOneTimePaymentSession: () => session }),
  };
}

async function openCardForm(page, sdkSource) {
  const { sdkUrl } = paypalServer.context.paymentProvider.cardForm;
  await page.route(sdkUrl, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: sdkSource }),
  );
  await page.route(/\/app\?/, (route) => route.fulfill({ body: '' }));
  const { api } = await paypalServer.signIn();
  const journey = await findJourneyForSale(api, START_TIME);
  const { body } = await postOrder(api, journey, { returnUrl: `${paypalServer.url}/app` });
  await page.goto(body.redirectUrl);
  return { api, order: body.order };
}

test.beforeAll(async () => {
  paypal = await startPayPalFake();
  const settings = parseSettings(paymentAdapterSettings, paypal.environment);
  const paymentProvider = createPaymentProvider({ settings, clock: systemClock });
  paypalServer = await startTestServer({ startTime: START_TIME, parts: { paymentProvider } });
});

test.afterAll(async () => {
  await paypalServer.close();
  await paypal.close();
});

test('an accepted card pays the order and returns to the app', async ({ page }) => {
  await page.exposeFunction('submitCardToPayPal', (paymentId) => {
    paypal.checkout.approve(paymentId);
    return { state: 'succeeded' };
  });
  const { api, order } = await openCardForm(page, `(${installSdkStub})()`);

  await page.getByRole('button', { name: /^Pay/ }).click();

  await page.waitForURL((url) => url.searchParams.get('orderId') === order.id);
  expect((await api.get(`/api/orders/${order.id}`)).body.order.status).toBe('paid');
});

test('a rejected card shows an error and can be tried again', async ({ page }) => {
  await page.exposeFunction('submitCardToPayPal', () => ({ state: 'failed' }));
  await openCardForm(page, `(${installSdkStub})()`);

  await page.getByRole('button', { name: /^Pay/ }).click();

  await expect(page.getByRole('alert')).toHaveText('Check the card details and try again.');
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeEnabled();
});

test("the card page says so when PayPal's script does not load", async ({ page }) => {
  await openCardForm(page, '');
  await expect(page.getByRole('alert')).toContainText('Payments are unavailable');
});

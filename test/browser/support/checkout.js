import { planJourney } from './planner.js';

export async function openCheckout(page, destination = 'Utrecht Centraal') {
  await planJourney(page, { to: destination });
  // The first result may leave while the test runs.
  await page.getByTestId('journey-card').last().click();
  await page.getByRole('button', { name: 'Buy tickets' }).click();
}

export function getPayButton(page) {
  return page.getByRole('button', { name: /^Pay €/ });
}

/** Clicks `button`, by default Pay, and returns the payment page that opens. */
export async function openPaymentPage(page, button = getPayButton(page)) {
  const [paymentPage] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return paymentPage;
}

export async function approvePayment(paymentPage) {
  await Promise.all([
    paymentPage.waitForEvent('close'),
    paymentPage.getByRole('button', { name: 'Approve', exact: true }).click(),
  ]);
}

export async function signInByCode(page, server, email) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill(server.getMailedCode(email));
}

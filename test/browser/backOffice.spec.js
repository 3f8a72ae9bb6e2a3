import { AGENT_LOGIN } from '@perron/dev/setup/support';
import { signInAsAgent } from '../support/backOffice.js';
import { findJourney } from '../support/findJourney.js';
import { buyTickets } from '../support/purchases.js';
import {
  createDisputedTrip,
  createRefundableOrder,
  postChatMessage,
} from '../support/supportCases.js';
import { test as appTest, expect, expectNoAccessibilityViolations } from './support/fixtures.js';

const MARKUP_NAME = `<i>"Sam" & O'Neil</i> ليلى`;
const MARKUP_TEXT = `</textarea><img src=x> "quoted" & مرحبا`;

// `page` is the traveller's phone, and `agentPage` a signed-in agent's desktop.
const test = appTest.extend({
  agentPage: async ({ context, server }, use) => {
    await context.addCookies([(await signInAsAgent(server)).cookie]);
    const agentPage = await context.newPage();
    await agentPage.setViewportSize({ width: 1280, height: 800 });
    await use(agentPage);
  },
});

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function typeAndSubmit(page, label, text) {
  await expect(page.getByLabel(label)).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

async function openActiveTicket({ page, server, openApp }) {
  const { api, token } = await server.signIn({ displayName: 'Joost' });
  const order = await buyTickets(api, await findJourney(server, 1));
  await openApp({ token });
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await getButton(page, /^Joost,/).click();
  return order;
}

test('an agent signs in, finds an order and refunds it by keyboard', async ({
  page,
  agentPage,
  context,
  server,
  openApp,
}) => {
  const { order, token } = await createRefundableOrder(server);
  await context.clearCookies();

  await agentPage.goto('/admin');
  await typeAndSubmit(agentPage, 'Work email address', AGENT_LOGIN.email);
  await agentPage.getByText('Check your mail').waitFor();
  await typeAndSubmit(agentPage, 'Six-digit code', server.getMailedCode(AGENT_LOGIN.email));
  await typeAndSubmit(agentPage, 'Order id or reference', order.reference.toLowerCase());
  await agentPage.getByText('Matching orders').waitFor();
  await agentPage.getByRole('link', { name: order.reference }).press('Enter');
  await agentPage.getByRole('link', { name: 'Refund order' }).press('Enter');
  await agentPage.getByLabel('Reason').fill('Booked the wrong day');
  for (const key of ['Tab', 'Space', 'Tab', 'Enter']) await agentPage.keyboard.press(key);
  await expect(agentPage.getByRole('row', { name: /Femke Refunded.*wrong day/ })).toBeVisible();

  await openApp({ token });
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Order history').click();
  await expect(page.getByText('Refunded')).toBeVisible();
});

test('an agent settles a dispute, and the app shows the refund', async ({
  page,
  agentPage,
  server,
  openApp,
}) => {
  const { user, token } = await createDisputedTrip(server);

  await agentPage.goto('/admin/disputes');
  await agentPage.getByRole('link', { name: `Review the trip of ${user.email}` }).click();
  await agentPage.getByLabel('Final fare in euros').fill('1.50');
  await agentPage.getByLabel('Reason').fill('Phone ran out of battery');
  await getButton(agentPage, 'Settle dispute').click();
  await expect(agentPage.getByRole('status')).toHaveText('The dispute is settled.');

  await openApp({ token });
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Swipe history').click();
  await getButton(page, /€1\.50/).click();
  await expect(page.getByText('€18.50')).toBeVisible();
});

test('an agent answers a chat about an order, and the app shows it as unread', async ({
  page,
  agentPage,
  server,
  openApp,
}) => {
  const order = await openActiveTicket({ page, server, openApp });
  await agentPage.goto('/admin/chats');
  await getButton(page, 'Get help').click();
  await getButton(page, 'Chat').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Can I take a later train?');
  await getButton(page, 'Send').click();
  await page.getByRole('log').waitFor();
  await getButton(page, 'Back').click();

  await agentPage.getByRole('link', { name: 'Can I take a later train?' }).click();
  await expect(agentPage.getByRole('link', { name: `Order ${order.reference}` })).toBeVisible();
  await agentPage.getByLabel('Reply').fill(MARKUP_TEXT);
  await getButton(agentPage, 'Send').click();
  await expect(agentPage.getByRole('log')).toContainText(MARKUP_TEXT);

  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Help').click();
  await getButton(page, 'Your messages New messages: 1').click();
  await expect(page.getByRole('log')).toContainText(MARKUP_TEXT);
  await getButton(page, 'Back').click();
  await expect(page.getByText('Your messages')).toHaveCount(0);
});

test('an agent checks a ticket from a screenshot of the app', async ({
  page,
  agentPage,
  server,
  openApp,
}) => {
  await openActiveTicket({ page, server, openApp });
  await page.getByRole('img', { name: /QR/ }).waitFor();
  const screenshot = { name: 'ticket.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await agentPage.goto('/admin/ticket-check');
  await agentPage.locator('input[type=file]').setInputFiles(screenshot);

  await expect(agentPage.getByRole('heading', { name: 'Valid', exact: true })).toBeVisible();
});

test('markup, quotes and Arabic in a name or message show as text', async ({
  agentPage,
  server,
}) => {
  const { api, user, order } = await createRefundableOrder(server, { displayName: MARKUP_NAME });
  await postChatMessage(api, { text: MARKUP_TEXT, orderId: order.id }).expect(201);

  await agentPage.goto(`/admin/chats/${user.id}`);
  await expect(agentPage.getByRole('heading', { level: 2 })).toHaveText(MARKUP_NAME);
  await expect(agentPage.getByRole('log')).toContainText(MARKUP_TEXT);

  await agentPage.getByRole('link', { name: `Order ${order.reference}` }).click();
  await expect(agentPage.getByRole('cell', { name: MARKUP_NAME })).toBeVisible();
});

test('every back office page passes axe', async ({ agentPage, server }) => {
  const { trip } = await createDisputedTrip(server);
  const { api, user, order } = await createRefundableOrder(server);
  await postChatMessage(api, { orderId: order.id }).expect(201);
  const listPaths = ['', 'sign-in', 'disputes', 'reviews', 'ticket-check', 'hours', 'audit'];
  const recordPaths = [
    `orders/${order.id}`,
    `orders/${order.id}/refund`,
    `orders/${trip.orderId}`,
    `swipe-trips/${trip.id}`,
    `chats/${user.id}`,
  ];

  for (const path of [...listPaths, ...recordPaths]) {
    const response = await agentPage.goto(`/admin/${path}`);
    expect(response.status(), path).toBe(200);
    await expectNoAccessibilityViolations(agentPage);
  }
});

import { eq } from 'drizzle-orm';
import { getDutchClockTime } from '@perron/rules/dutchTime';
import { tickets } from '@perron/server/models/tickets';
import { signQrPayload } from '@perron/server/services/tickets/qrPayloads';
import { findJourney } from '../support/findJourney.js';
import { buyTickets } from '../support/purchases.js';
import { signInByCode } from './support/checkout.js';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.js';
import { scanQrCode } from './support/qrCode.js';

/** Buys tickets for two adults, Alex and Kim. They are active unless the journey is far ahead. */
async function buyForTwo(server, minutesAhead = 1) {
  const traveller = await server.signIn({
    displayName: 'Alex',
    companions: [{ name: 'Kim', age: 30 }],
  });
  const { companions } = (await traveller.api.get('/api/companions')).body;
  const journey = await findJourney(server, minutesAhead);
  const order = await buyTickets(traveller.api, journey, {
    companionIds: [companions[0].id],
    expectedTotalCents: 2 * journey.priceCents,
  });
  return { ...traveller, order };
}

async function openFirstTicket(page) {
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('button', { name: /^Alex,/ }).click();
}

async function expectQrCode(page, { qrPayload }) {
  await expect.poll(() => scanQrCode(page)).toBe(qrPayload);
}

test.describe('on a phone on Shanghai time', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('check 5: after a restart in flight mode, every QR code shows with its Dutch validity', async ({
    page,
    server,
    openApp,
    phone,
  }) => {
    const { token, order } = await buyForTwo(server);
    await openApp({ token });
    await page.getByText(/Valid until/).waitFor();
    await phone.setOffline(true);
    await page.reload();
    await openFirstTicket(page);

    const validity = `${getDutchClockTime(order.validFrom)} – ${getDutchClockTime(order.validUntil)}`;
    await expect(page.getByText(validity)).toBeVisible();
    await expectQrCode(page, order.tickets[0]);
    await expectNoAccessibilityViolations(page);
    await page.getByRole('button', { name: 'Next ticket' }).click();
    await expectQrCode(page, order.tickets[1]);
  });
});

test.describe('in the dark theme on a 320 pt screen', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  test('the longest payload decodes from a screenshot at 200% text', async ({
    page,
    server,
    openApp,
  }) => {
    const { token, order } = await buyForTwo(server);
    const longLabel = 'ë'.repeat(100);
    const qrPayload = signQrPayload(server.context, {
      ...order.tickets[0],
      kind: 'ticket',
      from: longLabel,
      to: longLabel,
      operatorIds: ['NS', 'ARRIVA', 'CONNEXXION', 'KEOLIS', 'QBUZZ', 'GVB', 'RET'],
    });
    await server.context.database
      .update(tickets)
      .set({ qrPayload })
      .where(eq(tickets.orderId, order.id));
    await openApp({ token, fontScale: 2 });
    await openFirstTicket(page);

    await expectQrCode(page, { qrPayload });
  });
});

test('the QR code shows while the token is expired and after signing in again', async ({
  page,
  server,
  openApp,
}) => {
  const { token, api, user, order } = await buyForTwo(server);
  await openApp({ token });
  await page.getByText(/Valid until/).waitFor();
  await api.delete('/api/auth/tokens/current');
  await page.reload();
  await openFirstTicket(page);
  await expectQrCode(page, order.tickets[0]);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expectNoAccessibilityViolations(page);
  await signInByCode(page, server, user.email);
  await openFirstTicket(page);
  await expectQrCode(page, order.tickets[0]);
});

test('dragging a ticket sideways shows the next one of the group', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ token: (await buyForTwo(server)).token });
  await openFirstTicket(page);
  await page.getByRole('img', { name: 'QR code' }).hover();
  await page.mouse.down();
  const { y, height } = await page.getByRole('img', { name: 'QR code' }).boundingBox();
  await page.mouse.move(30, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Kim' })).toBeVisible();
});

test('refunding an upcoming order moves all its tickets to Past', async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ token: (await buyForTwo(server, 180)).token });
  await page.getByRole('button', { name: /Valid from/ }).click();
  await page.getByRole('button', { name: 'Refund order' }).click();
  await page.getByRole('button', { name: /^Refund €/ }).click();
  await expect(page.getByRole('button', { name: /^Refund €/ })).toBeHidden();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Refunded/ })).toHaveCount(2);
  await expectNoAccessibilityViolations(page);
});

test('a tap on the order reference of a receipt copies it', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { token, order } = await buyForTwo(server);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp({ token });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Order history' }).click();
  await page.getByRole('button', { name: order.reference }).click();

  await page.getByRole('button', { name: `Order, ${order.reference}, Copy` }).click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(order.reference);
});

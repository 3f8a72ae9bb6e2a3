import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/startTestServer.js';
import { openAppAt } from './appStorage.js';
import { createPhone } from './phone.js';

/** Each test starts on this Tuesday morning, with the clock running. */
export const START_TIME = '2027-03-09T09:00:00+01:00';

const SERVER_START_TIMEOUT_MS = 120_000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const METRO_WEBSOCKET_PATTERN = /\/(hot|message)\b/;
// Chromium itself logs each refused or failed request, also when the app handles it.
const HANDLED_REQUEST_PATTERN = /^Failed to load resource: .*(status of (4\d\d|503)|net::ERR_)/;

export { expect };

export async function findAccessibilityViolations(page) {
  // Legacy mode does not open a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export async function expectNoAccessibilityViolations(page) {
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

export const test = baseTest.extend({
  server: [
    // Playwright reads the names of a fixture's dependencies from this object pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer({
        startTime: START_TIME,
        isClockFrozen: false,
        previewUrl: process.env.PREVIEW_URL,
        previewDirectory: process.env.PREVIEW_DIRECTORY,
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context, server }, use) => {
    // With a running Metro, saving a file would otherwise reload the page during a test.
    if (process.env.PREVIEW_URL) await context.routeWebSocket(METRO_WEBSOCKET_PATTERN, () => {});
    await server.changeClock({ now: START_TIME });
    await use(context);
  },

  /** The console errors and warnings so far. A test that expects one removes it from the list. */
  consoleProblems: [
    async ({ context }, use) => {
      const consoleProblems = [];
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !HANDLED_REQUEST_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });

      await use(consoleProblems);

      expect(consoleProblems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  /** `openApp({ position, language, fontScale, token, notificationPermission, isOnboarded })` */
  openApp: ({ page, server }, use) => use((options) => openAppAt(page, server.url, options)),

  phone: ({ page }, use) => use(createPhone(page)),
});

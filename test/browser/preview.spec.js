import { expect, test } from './support/fixtures.js';

const WIDE_WINDOW = { width: 1100, height: 900 };

test('a narrow window shows only the app', async ({ page, openApp }) => {
  await openApp();

  expect(await page.getByRole('main').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
  await expect(page.getByRole('complementary', { name: 'Dev controls' })).toBeHidden();
});

test('the dev panel moves the clock of the server', async ({ page, openApp, server }) => {
  await page.setViewportSize(WIDE_WINDOW);
  await openApp();

  await page.getByRole('button', { name: '+4 h' }).click();

  await expect(page.getByLabel('Dev clock')).toHaveValue(/^2027-03-09T13:0/);
  expect(server.clock.now().toISOString()).toMatch(/^2027-03-09T12:0/);
});

test('the offline switch fails requests to the server', async ({ page, openApp }) => {
  const requestHealthStatus = () =>
    new Promise((resolve) => {
      const request = new XMLHttpRequest();
      request.onload = request.onerror = () => resolve(request.status);
      request.open('GET', '/api/health');
      request.send();
    });
  await page.setViewportSize(WIDE_WINDOW);
  await openApp();
  expect(await page.evaluate(requestHealthStatus)).toBe(200);

  await page.getByRole('button', { name: 'Offline' }).click();

  expect(await page.evaluate(requestHealthStatus)).toBe(0);
});

import path from 'node:path';
import {
  test as browserTest,
  expect,
  findAccessibilityViolations,
} from '../../browser/support/fixtures.js';
import { findLayoutProblems } from '../../browser/support/layout.js';
import { createLocalizedApp } from '../../browser/support/localizedApp.js';

const { SCREENSHOT_DIRECTORY } = process.env;
// A toast is partly off screen while it slides in.
const ANIMATION_TIMEOUT_MS = 3000;

export { expect };

// The checks are soft, so that one run lists the problems of every screen.
const softExpect = expect.configure({ soft: true });

export const test = browserTest.extend({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  openApp: ({ openApp, language, fontScale }, use) =>
    use((options) => openApp({ language, fontScale, ...options })),

  // Onboarding starts in the language of the device.
  locale: ({ language }, use) => use(language),

  app: ({ page, language }, use) => use(createLocalizedApp(page, language)),

  /** `checkLayout(name, locator)` waits for `locator`, then checks the page that holds it. */
  checkLayout: ({ language }, use, { project }) =>
    use(async (name, locator) => {
      const page = locator.page();
      await expect(locator).toBeVisible();
      await softExpect
        .poll(() => findLayoutProblems(page), {
          message: `layout of ${name}`,
          timeout: ANIMATION_TIMEOUT_MS,
        })
        .toEqual([]);
      if (SCREENSHOT_DIRECTORY) {
        const directory = path.join(SCREENSHOT_DIRECTORY, `${project.name}-${language}`);
        await page.screenshot({ path: path.join(directory, `${name}.png`) });
      }
    }),

  /** Like `checkLayout`, and also runs axe. */
  checkScreen: ({ page, checkLayout }, use) =>
    use(async (name, locator) => {
      await checkLayout(name, locator);
      softExpect(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    }),
});

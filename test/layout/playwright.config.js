import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config.js';

const SMALL_PHONE = { width: 320, height: 568 };
const TOUR_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE },
  'large-text': { viewport: SMALL_PHONE, fontScale: 2 },
  arabic: { language: 'ar' },
};

export default defineConfig(browserConfig, {
  outputDir: '../../test-results/layout',
  globalSetup: '../browser/support/exportPreview.js',
  fullyParallel: true,
  timeout: 180_000,
  projects: [
    { name: 'check', testMatch: 'layoutCheck.spec.js' },
    { name: 'languages', testMatch: 'languages.spec.js', use: { viewport: SMALL_PHONE } },
    ...Object.entries(TOUR_VARIANTS).map(([name, use]) => ({ name, testDir: './tour', use })),
  ],
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium.js';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  outputDir: '../../test-results',
  globalSetup: './support/exportPreview.js',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Software compositing needs less CPU than the emulated GPU of a headless browser.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer', '--font-render-hinting=none'],
    },
  },
});

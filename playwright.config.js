const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./dev/chromium');
const { VIEWPORTS, getScreenshotOptions } = require('./e2e/support/screenshotOptions');

const { viewport, safeAreaInsets } = getScreenshotOptions();

module.exports = defineConfig({
  globalSetup: './e2e/support/prepareBuilds.js',
  outputDir: 'build/test-results',
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { viewport, safeAreaInsets, deviceScaleFactor: 2 },
    },
  ],
});

import path from 'node:path';

import { getScreenshotOptions } from './screenshotOptions';

// Longer than any transition. They are driven by JavaScript, so Playwright cannot skip them.
const TRANSITION_DURATION_MS = 450;

/** @returns {Promise<string>} the previous language tag */
function replaceDeviceLocale(page, languageTag) {
  return page.evaluate((value) => {
    const previousValue = navigator.language;
    Object.defineProperty(navigator, 'language', { value, configurable: true });
    window.dispatchEvent(new Event('languagechange'));
    return previousValue;
  }, languageTag);
}

/**
 * Writes `NAME-light.png` and `NAME-dark.png` into `build/screenshots/`, and leaves the page light.
 * `SCREENSHOT_LOCALE` applies only during the capture, so a test finds controls by English labels.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function capture(page, name) {
  const { outputDirectory, locale } = getScreenshotOptions();
  const previousLocale = locale && (await replaceDeviceLocale(page, locale));

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
  }

  if (previousLocale) await replaceDeviceLocale(page, previousLocale);
}

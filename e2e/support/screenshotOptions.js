const path = require('node:path');

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

const SAFE_AREA_INSETS = {
  phone: { top: 47, bottom: 34 },
  small: { top: 20, bottom: 0 },
  tablet: { top: 24, bottom: 20 },
};

/**
 * Reads `SCREENSHOT_VIEWPORT` (a key of `VIEWPORTS`) and `SCREENSHOT_LOCALE` (such as `nl-NL`).
 * With either set, the files go into a subdirectory named after them.
 */
function getScreenshotOptions() {
  const { SCREENSHOT_VIEWPORT, SCREENSHOT_LOCALE } = process.env;
  const viewportName = SCREENSHOT_VIEWPORT ?? 'phone';
  if (!(viewportName in VIEWPORTS)) {
    throw new Error(`SCREENSHOT_VIEWPORT must be one of: ${Object.keys(VIEWPORTS).join(', ')}`);
  }
  const variantName = [SCREENSHOT_VIEWPORT, SCREENSHOT_LOCALE].filter(Boolean).join('-');

  return {
    locale: SCREENSHOT_LOCALE,
    viewport: VIEWPORTS[viewportName],
    safeAreaInsets: SAFE_AREA_INSETS[viewportName],
    outputDirectory: path.join(__dirname, '../../build/screenshots', variantName),
  };
}

module.exports = { VIEWPORTS, getScreenshotOptions };

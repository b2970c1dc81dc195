// Chromium itself logs every failed request, which tests of offline use and of refusals cause.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/**
 * Appends to `errors` each uncaught exception and each console error or warning of the app.
 * @param {import('@playwright/test').BrowserContext} context
 * @param {string[]} errors
 */
export function collectPageErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(`console.${message.type()}: ${message.text()}`);
    }
  });
}

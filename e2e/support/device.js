import { startNetworkProxy } from '../../dev/backend/networkProxy';

/**
 * @typedef {object} Device one phone: a browser context with its own storage and connection
 * @property {import('@playwright/test').Page} page
 * @property {import('@playwright/test').BrowserContext} context
 * @property {string} serverUrl the address at which this device reaches the server
 * @property {() => Promise<void>} goOffline cuts HTTP and the WebSocket; the page still reloads
 * @property {() => Promise<void>} goOnline
 * @property {(url: string) => Promise<void>} receiveLink hands a link to the running app
 * @property {() => Promise<void>} close
 */

/**
 * Creates a device whose page is still blank.
 * @param {import('@playwright/test').Browser} browser
 * @param {{ serverUrl: string, pdfServiceUrl: string, safeAreaInsets: object | null } & import('@playwright/test').BrowserContextOptions} options
 * @returns {Promise<Device>}
 */
export async function createDevice(
  browser,
  { serverUrl, pdfServiceUrl, safeAreaInsets, ...contextOptions },
) {
  const proxy = await startNetworkProxy(serverUrl);
  const previewSettings = { serverUrl: proxy.url, pdfServiceUrl };
  const localStorage = [{ name: 'previewSettings', value: JSON.stringify(previewSettings) }];
  const context = await browser.newContext({
    ...contextOptions,
    storageState: { cookies: [], origins: [{ origin: contextOptions.baseURL, localStorage }] },
  });
  const page = await context.newPage();

  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    // Chromium drops the override at a reload.
    page.on('framenavigated', () =>
      session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets }),
    );
  }

  function dispatchWindowEvent(type, detail) {
    return page.evaluate((event) => void window.dispatchEvent(new CustomEvent(event.type, event)), {
      type,
      detail,
    });
  }

  function setOnline(isOnline) {
    proxy.setOnline(isOnline);
    return dispatchWindowEvent(isOnline ? 'online' : 'offline');
  }

  return {
    page,
    context,
    serverUrl: proxy.url,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    receiveLink: (url) => dispatchWindowEvent('applink', url),
    async close() {
      await context.close();
      await proxy.stop();
    },
  };
}

import { expect, test as baseTest } from '@playwright/test';

import { createAccount } from '../../dev/backend/accounts';
import { readMail } from '../../dev/backend/readMail';
import { startTemporaryBackend } from '../../dev/backend/startTemporaryBackend';
import { createDemoWorkspace } from '../../dev/demo/createDemoWorkspace';
import { startPdfService } from '../../dev/pdfService';
import { createDevice } from './device';
import { collectPageErrors } from './pageErrors';
import { signIn } from './signIn';
import { serveWebExport } from './webExport';

export const test = baseTest.extend({
  /** Overrides the server's configuration: `test.use({ serverEnvironment: { … } })`. */
  serverEnvironment: [{}, { option: true }],

  safeAreaInsets: [null, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const webServer = await serveWebExport();
      await provide(webServer.url);
      await webServer.stop();
    },
    { scope: 'worker' },
  ],

  pdfServiceUrl: [
    async ({ previewUrl }, provide) => {
      const pdfService = await startPdfService({ previewUrl });
      await provide(pdfService.url);
      await pdfService.stop();
    },
    { scope: 'worker' },
  ],

  /** This test's own server, database and mail catcher. */
  async backend({ previewUrl, serverEnvironment }, provide, testInfo) {
    const backend = await startTemporaryBackend({
      CORS_ORIGINS: previewUrl,
      ...serverEnvironment,
    });
    await provide(backend);
    const serverLog = backend.server.getOutput();
    if (serverLog) await testInfo.attach('server log', { body: serverLog });
    await backend.stop();
  },

  /** Dana Whitfield, the admin of the empty workspace "Harbor & Pine" (USD). */
  async account({ backend }, provide) {
    await provide(await createAccount(backend));
  },

  /** Dana Whitfield, the admin of the filled demo workspace. */
  async demoAccount({ backend }, provide) {
    await provide(await createDemoWorkspace(backend));
  },

  /** `readMail(email)` waits for the oldest unread mail to that address. */
  async readMail({ backend }, provide) {
    await provide((email) => readMail(backend, email));
  },

  /** Must be empty at the end. A test that provokes an error asserts on it, then removes it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async pageErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors, 'page errors and console warnings').toEqual([]);
  },

  /**
   * `openDevice({ account, path, ...contextOptions })` opens the app on a new device, and signs in
   * if `account` is given. Context options include `locale`, `colorScheme` and `viewport`.
   */
  async openDevice(
    { browser, backend, previewUrl, pdfServiceUrl, safeAreaInsets, pageErrors },
    provide,
  ) {
    const devices = [];
    await provide(async ({ account, path = '/', ...contextOptions } = {}) => {
      const device = await createDevice(browser, {
        baseURL: previewUrl,
        serverUrl: backend.serverUrl,
        pdfServiceUrl,
        safeAreaInsets,
        ...contextOptions,
      });
      devices.push(device);
      collectPageErrors(device.context, pageErrors);
      await device.page.goto(path);
      if (account) await signIn(device.page, account);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

// Makes a device's IndexedDB slow or faulty. The session and Home's counts load.

/**
 * Reloads the app so that each matching read never settles (`pending`) or throws (`failure`).
 * @param {import('@playwright/test').Page} page
 * @param {'pending' | 'failure'} fault
 * @param {string} [keyPrefix] Selects the storage keys that the fault affects.
 */
export async function reloadWithReadFault(page, fault, keyPrefix = 'record:') {
  await page.addInitScript(
    (options) => {
      const { prototype } = window.IDBObjectStore;
      const originalGet = prototype.get;
      prototype.get = function getEntry(key) {
        if (!key.startsWith(options.keyPrefix)) return originalGet.call(this, key);
        if (options.fault === 'failure') throw new Error('Simulated read failure');
        // A request that emits no event.
        return {};
      };
    },
    { fault, keyPrefix },
  );
  await page.reload();
}

/**
 * Makes every write throw until the next reload.
 * @param {import('@playwright/test').Page} page
 */
export function failStorageWrites(page) {
  return page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new Error('Simulated write failure');
    };
  });
}

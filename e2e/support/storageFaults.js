// Makes a device's IndexedDB slow or faulty for stored records. The session and Home's counts load.

/**
 * Reloads the app so that each read of a record never settles (`pending`) or throws (`failure`).
 * @param {import('@playwright/test').Page} page
 * @param {'pending' | 'failure'} fault
 */
export async function reloadWithReadFault(page, fault) {
  await page.addInitScript((readFault) => {
    const { prototype } = window.IDBObjectStore;
    const originalGet = prototype.get;
    prototype.get = function getEntry(key) {
      if (!key.startsWith('record:')) return originalGet.call(this, key);
      if (readFault === 'failure') throw new Error('Simulated read failure');
      // A request that emits no event.
      return {};
    };
  }, fault);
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

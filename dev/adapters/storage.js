import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/**
 * One IndexedDB database per name. As on the phone, each call is one transaction.
 * @param {string} name
 */
export function createStorage(name) {
  const store = createStore(name, 'entries');

  return {
    async getMany(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
    clear: () => clear(store),
  };
}

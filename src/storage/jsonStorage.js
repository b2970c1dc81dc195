import { splitIntoBatches } from '../utils/batches';
import { createTaskQueue } from '../utils/taskQueue';

/** SQLite up to Android 11 binds at most 999 variables in one statement. */
export const MAX_KEYS_PER_CALL = 900;

/**
 * @typedef {object} JsonStorage
 * @property {(keys: string[]) => Promise<any[]>} read Values in key order; `null` for a missing key.
 * @property {(entries: [string, unknown][]) => Promise<void>} write Atomic up to `MAX_KEYS_PER_CALL` entries.
 * @property {(keys: string[]) => Promise<void>} remove
 * @property {() => Promise<string[]>} listKeys
 * @property {() => Promise<void>} clear
 */

/**
 * Wraps a named storage with JSON encoding, batching, and one queue, because the native module
 * does not order concurrent calls.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @returns {JsonStorage}
 */
export function createJsonStorage(storage) {
  const enqueue = createTaskQueue();

  function runInBatches(items, operation) {
    return enqueue(async () => {
      for (const batch of splitIntoBatches(items, MAX_KEYS_PER_CALL)) await operation(batch);
    });
  }

  return {
    async read(keys) {
      const texts = [];
      await runInBatches(keys, async (batch) => {
        const textsByKey = await storage.getMany(batch);
        for (const key of batch) texts.push(textsByKey[key]);
      });
      // Outside the queue, so that the storage thread can already work on the next call.
      return texts.map((text) => JSON.parse(text));
    },
    write: (entries) =>
      runInBatches(entries, (batch) =>
        storage.setMany(
          Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
        ),
      ),
    remove: (keys) => runInBatches(keys, (batch) => storage.removeMany(batch)),
    listKeys: () => enqueue(() => storage.getAllKeys()),
    clear: () => enqueue(() => storage.clear()),
  };
}

/** SQLite's bound-variable limit up to Android 11. */
const MAX_KEYS_PER_CALL = 999;
/** Android's cursor window: a larger value is written but cannot be read back. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** On a phone, a storage's name is the name of its directory and database file. */
function assertName(name) {
  if (!/^[\w.-]{1,200}$/.test(name)) throw new Error(`Storage name "${name}" is not a file name`);
}

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`Storage call has ${keys.length} keys; the limit is ${MAX_KEYS_PER_CALL}`);
  }
}

function assertValue(key, value) {
  if (typeof value !== 'string') {
    throw new Error(`Value of storage key "${key}" is a ${typeof value}, not a string`);
  }
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`Value of storage key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

/**
 * Creates one device's in-memory storage, with the limits of the phone's. Data is kept by name, so
 * a second `createStorage(name)` call simulates a restart. A failed write changes nothing.
 */
export function createFakeStorage() {
  /** @type {Map<string, Map<string, string>>} */
  const entriesByName = new Map();
  let writeCount = 0;
  let failingWrites = { start: 0, end: 0 };

  function getEntries(name) {
    if (!entriesByName.has(name)) entriesByName.set(name, new Map());
    return entriesByName.get(name);
  }

  function beginWrite() {
    const writeIndex = writeCount++;
    if (writeIndex >= failingWrites.start && writeIndex < failingWrites.end) {
      throw new Error('Storage write failed: database or disk is full');
    }
  }

  return {
    /** @param {string} name */
    createStorage(name) {
      assertName(name);
      const entries = getEntries(name);
      return {
        async getMany(keys) {
          assertKeyCount(keys);
          return Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]));
        },
        async setMany(values) {
          const newEntries = Object.entries(values);
          assertKeyCount(newEntries);
          newEntries.forEach(([key, value]) => assertValue(key, value));
          beginWrite();
          newEntries.forEach(([key, value]) => entries.set(key, value));
        },
        async removeMany(keys) {
          assertKeyCount(keys);
          beginWrite();
          keys.forEach((key) => entries.delete(key));
        },
        async getAllKeys() {
          return [...entries.keys()];
        },
        async clear() {
          beginWrite();
          entries.clear();
        },
      };
    },

    /**
     * Lets the next `after` writes succeed, then rejects `count` writes.
     * @param {{ after?: number, count?: number }} [options]
     */
    failWrites({ after = 0, count = Infinity } = {}) {
      failingWrites = { start: writeCount + after, end: writeCount + after + count };
    },

    allowWrites() {
      failingWrites = { start: 0, end: 0 };
    },

    /** @returns {number} attempted `setMany`, `removeMany` and `clear` calls */
    getWriteCount: () => writeCount,

    /** @returns {string[]} names of the storages that hold at least one key */
    getNames: () => [...entriesByName.keys()].filter((name) => getEntries(name).size > 0),

    /**
     * @param {string} name
     * @returns {Record<string, string>}
     */
    getContents: (name) => Object.fromEntries(getEntries(name)),
  };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * Opens a SQLite key-value storage whose `setMany` is one transaction.
 * @param {string} name becomes the name of a directory and a file
 * @returns {import('@react-native-async-storage/async-storage').AsyncStorage}
 */
export function createStorage(name) {
  return createAsyncStorage(name);
}

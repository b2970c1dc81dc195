import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ImportFileError } from './ImportFileError';

export const DEFAULT_ENCODING = 'utf-8';
/** What the user can choose for a file that is not UTF-8. */
export const OTHER_ENCODINGS = ['windows-1252', 'utf-16'];

/**
 * @param {Uint8Array} bytes
 * @param {string} encoding
 * @returns {string} Without a byte order mark.
 * @throws {ImportFileError} With the code `wrong_encoding`.
 */
export function decodeText(bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportFileError('wrong_encoding', `bytes are not ${encoding}: ${error.message}`);
  }
}

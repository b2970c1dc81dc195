import { MEGABYTE } from '../../utils/byteUnits';
import { FileError, runFileOperation } from './FileError';

/** The server's limit. Its early 413 often arrives as a broken connection, so the device checks too. */
export const MAX_FILE_SIZE_MEGABYTES = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MEGABYTES * MEGABYTE;

/**
 * @param {import('../../platform/createPhoneAdapters').Adapters} adapters
 * @param {string} uri
 * @param {number} [maxSizeBytes]
 * @returns {Promise<number>} In bytes. Rejects with `file_too_large` or `file_unreadable`.
 */
export async function checkFileSize({ files }, uri, maxSizeBytes = MAX_FILE_SIZE_BYTES) {
  const sizeBytes = await runFileOperation('file_unreadable', () => files.getSize(uri));
  if (sizeBytes > maxSizeBytes) {
    throw new FileError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${maxSizeBytes}`, {
      params: { maxMegabytes: maxSizeBytes / MEGABYTE },
    });
  }
  return sizeBytes;
}

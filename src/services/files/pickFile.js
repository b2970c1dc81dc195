import { FileError, runFileOperation } from './FileError';
import { checkFileSize } from './fileSize';

/** @typedef {import('../../platform/createPhoneAdapters').Adapters} Adapters */
/** @typedef {'camera' | 'library' | 'file'} FileSource */

async function takePhoto({ imagePicker }) {
  if (!(await imagePicker.requestCameraPermission())) {
    throw new FileError('camera_denied', 'The camera permission is not granted');
  }
  return runFileOperation('camera_unavailable', () => imagePicker.takePhoto());
}

/**
 * Opens the camera, the photo library or the file picker.
 *
 * @param {Adapters} adapters
 * @param {{ source: FileSource, mimeTypes?: string[] }} options `mimeTypes` applies to `file`.
 * @returns {Promise<import('../../platform/documentPicker').PickedFile | null>} `null` when the user cancels. Rejects with a `FileError`.
 */
export function pickFile(adapters, { source, mimeTypes = ['*/*'] }) {
  return runFileOperation('file_unreadable', () => {
    if (source === 'camera') return takePhoto(adapters);
    if (source === 'library') return adapters.imagePicker.pickPhoto();
    return adapters.documentPicker.pickFile({ mimeTypes });
  });
}

/**
 * Lets the user pick a file, reads it into memory and removes the picker's copy.
 *
 * @param {Adapters} adapters
 * @param {{ mimeTypes?: string[], maxSizeBytes?: number }} [options]
 * @returns {Promise<{ name: string, bytes: Uint8Array } | null>} `null` when the user cancels. Rejects with a `FileError`.
 */
export function pickFileBytes(adapters, { mimeTypes, maxSizeBytes } = {}) {
  return runFileOperation('file_unreadable', async () => {
    const file = await pickFile(adapters, { source: 'file', mimeTypes });
    if (!file) return null;
    try {
      await checkFileSize(adapters, file.uri, maxSizeBytes);
      return { name: file.name, bytes: await adapters.files.readBytes(file.uri) };
    } finally {
      await adapters.files.remove(file.uri);
    }
  });
}

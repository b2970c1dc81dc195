import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** The library reports an HTTP status only in its error message. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

/**
 * A `path` is relative to the document directory, whose absolute location changes when iOS updates
 * the app. A `uri` is absolute, and must not be stored.
 *
 * @typedef {object} FilesAdapter
 * @property {(path: string) => Promise<string | null>} getUri `null` when the file does not exist.
 * @property {(uri: string) => Promise<number>} getSize In bytes.
 * @property {(uri: string) => Promise<Uint8Array>} readBytes
 * @property {(uri: string) => Promise<string>} readBase64
 * @property {(uri: string) => Promise<ArrayBuffer>} computeSha256
 * @property {(uri: string, path: string) => Promise<void>} copy Replaces an existing file.
 * @property {(uri: string, path: string) => Promise<void>} move Replaces an existing file.
 * @property {(uri: string) => Promise<void>} remove
 * @property {(path: string) => Promise<void>} removeDirectory The directory need not exist.
 * @property {(uri: string, fileName: string) => Promise<string>} copyForSharing Returns the URI of a copy in the cache.
 * @property {(text: string, fileName: string) => Promise<string>} writeForSharing Returns the URI of a UTF-8 file in the cache.
 * @property {() => Promise<void>} removeSharedFiles Removes what those two functions wrote.
 * @property {(uri: string) => Promise<object>} createFormPart What `FormData.append` takes to send the file.
 * @property {(url: string, options: DownloadOptions) => Promise<string>} download Returns the URI of a temporary file. The error of an HTTP failure has a `status`.
 */

/**
 * @typedef {object} DownloadOptions
 * @property {Record<string, string>} headers
 * @property {AbortSignal} signal
 * @property {(byteCount: number) => void} onProgress
 */

const getSharingDirectory = () => new Directory(Paths.cache, 'sharing');

function prepareDestination(directory, path) {
  const file = new File(directory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** @type {FilesAdapter} */
export const files = {
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  getSize: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  computeSha256: async (uri) => digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes()),
  async copy(uri, path) {
    await new File(uri).copy(prepareDestination(Paths.document, path), { overwrite: true });
  },
  async move(uri, path) {
    await new File(uri).move(prepareDestination(Paths.document, path), { overwrite: true });
  },
  remove: async (uri) => deleteIfExists(new File(uri)),
  removeDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  async copyForSharing(uri, fileName) {
    const file = prepareDestination(getSharingDirectory(), fileName);
    await new File(uri).copy(file, { overwrite: true });
    return file.uri;
  },
  async writeForSharing(text, fileName) {
    const file = prepareDestination(getSharingDirectory(), fileName);
    file.write(text);
    return file.uri;
  },
  removeSharedFiles: async () => deleteIfExists(getSharingDirectory()),
  createFormPart: async (uri) => ({ uri, name: 'file', type: 'application/octet-stream' }),
  async download(url, { headers, signal, onProgress }) {
    const file = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // Android leaves a partial file.
      deleteIfExists(file);
      const match = error.message.match(HTTP_STATUS_PATTERN);
      throw Object.assign(error, { status: match ? Number(match[1]) : undefined });
    }
    return file.uri;
  },
};

import { createDownloadRequest } from '../../api/filesApi';
import { trackTransfer } from '../../stores/filesStore';
import { findRecordUpload } from '../../sync/uploads';
import { FileError, runFileOperation } from './FileError';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {{ id: string, fileKey: string | null }} FileRecord A document or an image. */

const NOT_FOUND_STATUS = 404;
/** The PNG signature in Base64. */
const PNG_PREFIX = 'iVBORw0KGgo';

function convertToHex(buffer) {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function getDownloadErrorCode({ status }) {
  if (!status) return 'offline';
  return status === NOT_FOUND_STATUS ? 'file_not_on_server' : 'download_failed';
}

async function downloadFile(client, fileKey) {
  const { files } = client.adapters;
  const { url, headers } = createDownloadRequest(client.api, fileKey);
  const temporaryUri = await trackTransfer(client.filesStore, fileKey, (onProgress) =>
    files.download(url, { headers, signal: client.abortController.signal, onProgress }),
  ).catch((error) => {
    throw new FileError(getDownloadErrorCode(error), error.message, { cause: error });
  });

  return runFileOperation('storage_failed', async () => {
    // Otherwise a truncated body or a captive portal's page would become the local copy for good.
    const hash = convertToHex(await files.computeSha256(temporaryUri));
    if (hash !== fileKey) {
      await files.remove(temporaryUri);
      throw new FileError('download_failed', `SHA-256 ${hash} differs from fileKey ${fileKey}`);
    }
    await client.fileStorage.moveFile(temporaryUri, fileKey);
    return client.fileStorage.getUri(fileKey);
  });
}

/**
 * @param {import('../../stores/filesStore').Upload[]} uploads
 * @param {FileRecord} record
 * @returns {string | null} The name of the record's local copy; `null` while only another device has the file.
 */
export function getFileId(uploads, record) {
  return findRecordUpload(uploads, record)?.id ?? record.fileKey;
}

/**
 * @param {WorkspaceClient} client
 * @param {FileRecord} record
 * @returns {Promise<string | null>} The URI of the file as it was added here, or else as downloaded.
 */
export async function findLocalFile({ fileStorage, filesStore }, record) {
  const upload = findRecordUpload(filesStore.getState().uploads, record);
  const uploadUri = upload && (await fileStorage.getUri(upload.id));
  return uploadUri ?? (record.fileKey && fileStorage.getUri(record.fileKey));
}

/**
 * Returns the local copy of a record's file, and downloads it first if there is none. Concurrent
 * calls share one download.
 *
 * @param {WorkspaceClient} client
 * @param {FileRecord} record
 * @returns {Promise<string>} Its URI. Rejects with a `FileError`.
 */
export async function loadRecordFile(client, record) {
  const { activeDownloads, filesStore } = client;
  const { fileKey } = record;
  const uri = await findLocalFile(client, record);
  if (uri) return uri;
  if (!fileKey) {
    const isOwnFile = findRecordUpload(filesStore.getState().uploads, record) !== undefined;
    const code = isOwnFile ? 'file_missing' : 'file_not_uploaded';
    throw new FileError(code, `Record ${record.id} has no fileKey and no local file`);
  }

  if (!activeDownloads.has(fileKey)) {
    const download = downloadFile(client, fileKey).finally(() => activeDownloads.delete(fileKey));
    activeDownloads.set(fileKey, download);
  }
  return activeDownloads.get(fileKey);
}

/**
 * Returns a stored image in the only form that the printer of both phones draws.
 *
 * @param {WorkspaceClient} client
 * @param {FileRecord} image
 * @returns {Promise<string>} A `data:` URI. Rejects with a `FileError`.
 */
export async function loadImageDataUri(client, image) {
  const uri = await loadRecordFile(client, image);
  const base64 = await runFileOperation('file_unreadable', () =>
    client.adapters.files.readBase64(uri),
  );
  return `data:image/${base64.startsWith(PNG_PREFIX) ? 'png' : 'jpeg'};base64,${base64}`;
}

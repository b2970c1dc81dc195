import { createFileName } from '../../utils/fileNames';
import { runFileOperation } from './FileError';
import { loadRecordFile } from './recordFiles';

/**
 * Opens the share sheet with a new UTF-8 file. Android refuses a second call while the sheet is open.
 *
 * @param {import('../../platform/createPhoneAdapters').Adapters} adapters
 * @param {{ text: string, title: string, mimeType: string }} options `title` names the file.
 * @returns {Promise<void>} Rejects with a `FileError`.
 */
export function shareTextFile({ files, sharing }, { text, title, mimeType }) {
  const fileName = createFileName({ title, mimeType });
  return runFileOperation('share_failed', async () => {
    const uri = await files.writeForSharing(text, fileName);
    await sharing.shareFile({ uri, fileName, mimeType });
  });
}

/**
 * Opens the share sheet with a document's file, named after its title.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('../../entities/types').EntityRecord} document
 * @returns {Promise<void>} Rejects with a `FileError`.
 */
export function shareDocument(client, document) {
  const { files, sharing } = client.adapters;
  const fileName = createFileName(document);
  return runFileOperation('share_failed', async () => {
    const uri = await files.copyForSharing(await loadRecordFile(client, document), fileName);
    await sharing.shareFile({ uri, fileName, mimeType: document.mimeType });
  });
}

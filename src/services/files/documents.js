import fieldLimits from '../../api/generated/fieldLimits.json';
import { convertFileNameToTitle, getMimeType, removeExtension } from '../../utils/fileNames';
import { sanitizeText } from '../../utils/text';
import { compressImage, PHOTO_MIME_TYPES } from './compressImage';
import { saveRecordWithFile } from './saveRecordWithFile';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../../entities/types').EntityRecord} EntityRecord */

/**
 * Saves the temporary file at `uri` as a new document. A title that is too long is shortened.
 *
 * @param {WorkspaceClient} client
 * @param {{ uri: string, title: string, kind: 'report' | 'dashboard' | 'upload', mimeType: string, customerId?: string | null }} options
 * @returns {Promise<EntityRecord>}
 */
export function createDocument(client, { uri, title, ...values }) {
  const shortTitle = title.slice(0, fieldLimits.document.title.maxLength);
  return saveRecordWithFile(
    client,
    { entityType: 'document', values: { ...values, title: shortTitle, uploadState: 'pending' } },
    uri,
  );
}

async function prepareFile(client, file, source) {
  const fileName = file.name ?? '';
  const mimeType = getMimeType(file);
  if (source === 'file' && !PHOTO_MIME_TYPES.includes(mimeType)) {
    return { uri: file.uri, mimeType, title: convertFileNameToTitle(fileName, mimeType) };
  }
  const image = await compressImage(client, file.uri);
  // The camera names its file with a random id.
  const title = source === 'camera' ? '' : removeExtension(fileName);
  return { uri: image.uri, mimeType: image.mimeType, title };
}

/**
 * Saves what the user picked as a document, named after the file. A photo is compressed first.
 *
 * @param {WorkspaceClient} client
 * @param {import('../../platform/documentPicker').PickedFile} file
 * @param {{ source: import('./pickFile').FileSource, defaultTitle: string, customerId?: string | null }} options
 * @returns {Promise<EntityRecord>}
 */
export async function createPickedDocument(client, file, { source, defaultTitle, customerId }) {
  const { title, ...preparedFile } = await prepareFile(client, file, source);
  return createDocument(client, {
    ...preparedFile,
    title: sanitizeText(title) || defaultTitle,
    kind: 'upload',
    customerId,
  });
}

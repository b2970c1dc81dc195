import { createHash } from 'node:crypto';

import { createDocument } from '../src/services/files/documents';
import { saveRecordWithFile } from '../src/services/files/saveRecordWithFile';
import { MAX_REFUSAL_COUNT, runUploadCycle } from '../src/sync/uploadCycle';
import { createErrorResponse } from './fakes/createFakeHttp';
import { receiveRecords } from './serverResponses';

export const FILE_CONTENT = '%PDF survey';

const DOCUMENT_VALUES = { title: 'Site survey', kind: 'upload', mimeType: 'application/pdf' };

export function computeFileKey(content) {
  return createHash('sha256').update(content).digest('hex');
}

/** Adds a document on this device, so its upload is pending. */
export function addDocument(client, { content = FILE_CONTENT, ...values } = {}) {
  const uri = client.adapters.files.createTemporaryFile(content);
  return createDocument(client, { uri, ...DOCUMENT_VALUES, ...values });
}

/** Adds an image on this device, or with `id` replaces its picture. */
export function addImage(client, { id, content = 'logo pixels', name = 'Logo' } = {}) {
  const draft = { entityType: 'image', id, values: { name, width: 600, height: 150 } };
  return saveRecordWithFile(client, draft, client.adapters.files.createTemporaryFile(content));
}

/** Pulls a document that another device uploaded. Its download is offline until `serveFile`. */
export async function receiveDocument(client, { content = FILE_CONTENT, ...values } = {}) {
  const file = { fileKey: computeFileKey(content), sizeBytes: content.length };
  const [document] = await receiveRecords(client, [
    { entityType: 'document', ...DOCUMENT_VALUES, ...file, uploadState: 'uploaded', ...values },
  ]);
  return document;
}

export function serveFile(client, content = FILE_CONTENT) {
  const route = `GET /files/${computeFileKey(content)}`;
  client.http.handlers[route] = () => ({ data: Buffer.from(content) });
}

export function acceptUploads(client) {
  client.http.handlers['POST /files'] = async ({ body }) => ({
    data: { fileKey: computeFileKey(await body.get('file').text()) },
  });
}

export function refuseUploads(client) {
  client.http.handlers['POST /files'] = () => createErrorResponse(400, 'bad_request');
}

/** Has the server refuse the pending uploads until they are failed. */
export async function failUploads(client) {
  refuseUploads(client);
  for (let count = 0; count < MAX_REFUSAL_COUNT; count += 1) await runUploadCycle(client);
}

export function countRequests(client, routePrefix) {
  return client.http.requests.filter(({ route }) => route.startsWith(routePrefix)).length;
}

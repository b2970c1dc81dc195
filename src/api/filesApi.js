import { ApiError } from './ApiError';

const BASE_TIMEOUT_MS = 30_000;
/** An upload that is slower than 20 KB/s times out. */
const MIN_BYTES_PER_MS = 20;

/**
 * @param {import('axios').AxiosInstance} api
 * @param {{ formPart: object, sizeBytes: number, onProgress: (byteCount: number) => void }} upload
 * @returns {Promise<string>} The `fileKey`.
 */
export async function postFile(api, { formPart, sizeBytes, onProgress }) {
  const form = new FormData();
  form.append('file', formPart);
  const { data } = await api.post('/files', form, {
    // Android refuses to send a form under axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS),
    onUploadProgress: ({ loaded }) => onProgress(Math.min(loaded, sizeBytes)),
  });
  if (typeof data?.fileKey !== 'string') {
    throw new ApiError({ code: 'offline', message: 'The response has no "fileKey"' });
  }
  return data.fileKey;
}

/**
 * Describes a download for the file system, which streams it to disk.
 *
 * @param {import('axios').AxiosInstance} api
 * @param {string} fileKey
 * @returns {{ url: string, headers: Record<string, string> }}
 */
export function createDownloadRequest(api, fileKey) {
  const { Authorization, 'X-Workspace-Id': workspaceId } = api.defaults.headers;
  return {
    url: api.getUri({ url: `/files/${fileKey}` }),
    headers: { Authorization, 'X-Workspace-Id': workspaceId },
  };
}

import { create as createAxios } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

function convertError(error) {
  const { response, message } = error;
  if (typeof response?.data?.error?.code === 'string') {
    const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
    return new ApiError({ ...response.data.error, status: response.status, retryAfterSeconds });
  }
  // A response without the protocol's error body comes from a proxy or a captive portal.
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
  return new ApiError({ code, message, status: response?.status });
}

function requireJsonBody(response) {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError({ code: 'offline', message: `${response.config.url} did not return JSON` });
  }
  return response;
}

/**
 * Creates the HTTP client. Every failure is an `ApiError`.
 *
 * @param {{ serverUrl: string, token?: string, workspaceId?: string, signal?: AbortSignal }} options
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient({ serverUrl, token, workspaceId, signal }) {
  const api = createAxios({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
    },
  });
  api.interceptors.response.use(requireJsonBody, (error) => Promise.reject(convertError(error)));
  return api;
}

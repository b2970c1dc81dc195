import { createApiClient } from '../../api/apiClient';
import { saveSession } from './sessionClient';

/** The address becomes part of a storage's file name, which has a length limit. */
export const MAX_SERVER_URL_LENGTH = 100;

const SERVER_URL_PATTERN = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/**
 * Returns one spelling per address, since device storage is named after it. An address without a
 * scheme means HTTPS.
 * @param {string} text
 * @returns {string | null} the URL without a trailing slash, or null when `text` is no HTTP address
 */
export function parseServerUrl(text) {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  if (!SERVER_URL_PATTERN.test(address) || !URL.canParse(address)) return null;
  return new URL(address).href.replace(/\/+$/, '');
}

/**
 * @param {string} serverUrl
 * @returns {string} `serverUrl` without the default scheme, for display
 */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}

/**
 * Stores `serverUrl` as the server of the next sign-in, once it has answered a health check.
 * @param {import('./sessionClient').SessionClient} session
 * @param {string} serverUrl a result of `parseServerUrl`
 * @returns {Promise<void>}
 */
export async function changeServer(session, serverUrl) {
  await createApiClient({ serverUrl }).get('/health');
  await saveSession(session, { serverUrl, mailRequest: null });
}

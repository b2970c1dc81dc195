import { ApiError } from './ApiError';
import { validatePulledRecord } from './generated/validators.cjs';

/** @typedef {import('./generated/types').components['schemas']} Schemas */

function requireArray(body, key) {
  if (!Array.isArray(body?.[key])) {
    throw new ApiError({ code: 'offline', message: `The response has no "${key}" array` });
  }
}

function requireValidRecord(record) {
  if (!validatePulledRecord(record)) {
    const [{ instancePath, message }] = validatePulledRecord.errors;
    throw new ApiError({
      code: 'invalid_response',
      message: `Pulled record ${record?.id}${instancePath} ${message}`,
    });
  }
}

/**
 * @param {import('axios').AxiosInstance} api
 * @param {Schemas['Change'][]} changes
 * @returns {Promise<Schemas['PushResponse']>}
 */
export async function postChanges(api, changes) {
  const { data } = await api.post('/sync/push', { changes });
  requireArray(data, 'results');
  return data;
}

/**
 * @param {import('axios').AxiosInstance} api
 * @param {string | null} cursor `null` for the first page.
 * @returns {Promise<Schemas['PullResponse']>}
 */
export async function fetchPage(api, cursor) {
  const { data } = await api.get('/sync/pull', { params: { since: cursor } });
  requireArray(data, 'records');
  requireArray(data, 'auditEntries');
  data.records.forEach(requireValidRecord);
  return data;
}

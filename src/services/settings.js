import { getMembership } from '../stores/syncStore';
import { saveRecord } from './saveRecord';
import { hasStoredAmounts } from './storedAmounts';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

export class AdminRequiredError extends Error {
  /** @param {string} role */
  constructor(role) {
    super(`Changing the settings requires the role "admin", not "${role}"`);
    this.name = 'AdminRequiredError';
    this.code = 'forbidden';
  }
}

export class CurrencyInUseError extends Error {
  /** @param {string} currencyCode */
  constructor(currencyCode) {
    super(`Cannot set currencyCode to ${currencyCode}: the workspace has stored amounts`);
    this.name = 'CurrencyInUseError';
    this.code = 'currency_in_use';
  }
}

/**
 * Applies the server's rule for settings on the device, so that no change is queued only to fail.
 * @param {WorkspaceClient} client
 * @throws {AdminRequiredError}
 */
export function assertAdmin(client) {
  const { role } = getMembership(client);
  if (role !== 'admin') throw new AdminRequiredError(role);
}

/**
 * @param {WorkspaceClient} client
 * @param {import('../entities/types').RecordValues} values
 * @returns {import('./saveRecord').Draft}
 * @throws {AdminRequiredError}
 */
export function createSettingsDraft(client, values) {
  assertAdmin(client);
  return { entityType: 'settings', id: client.session.workspace.id, values };
}

/**
 * @param {WorkspaceClient} client
 * @param {import('../entities/types').RecordValues} values Only the settings to change.
 * @returns {Promise<import('../entities/types').EntityRecord>} Rejects like `saveRecord`, or with
 *   an `AdminRequiredError` or a `CurrencyInUseError`.
 */
export async function saveSettings(client, values) {
  const draft = createSettingsDraft(client, values);
  if (values.currencyCode && (await hasStoredAmounts(client))) {
    throw new CurrencyInUseError(values.currencyCode);
  }
  return saveRecord(client, draft);
}

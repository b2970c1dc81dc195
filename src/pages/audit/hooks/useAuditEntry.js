import { useCallback } from 'react';

import { useAuditQuery } from '../../../hooks/useAuditQuery';
import { getAuditEntry, listRecordHistory } from '../../../services/auditEntries';

async function readEntryWithHistory(client, key) {
  const entry = await getAuditEntry(client, key);
  if (!entry) return null;
  const { entityType, entityId: id } = entry;
  return { entry, history: await listRecordHistory(client, { entityType, id }) };
}

/**
 * @param {import('../../../services/auditEntries').EntryKey} key A stable object.
 * @returns {import('../../../hooks/useAuditQuery').AuditQueryResult<Awaited<ReturnType<typeof readEntryWithHistory>>>}
 *   `data` is null when the device has no such entry.
 */
export function useAuditEntry(key) {
  return useAuditQuery(useCallback((client) => readEntryWithHistory(client, key), [key]));
}

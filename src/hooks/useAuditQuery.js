import { useCallback, useEffect, useState } from 'react';

import { listRecordHistory } from '../services/auditEntries';
import { useRecordsRevision } from './useRecords';
import { useSyncState } from './useSync';
import { useWorkspaceClient } from './useWorkspaceClient';

/**
 * @template T
 * @typedef {{ status: 'loading' | 'loaded' | 'failed', data?: T, reload: () => void }} AuditQueryResult
 */

/**
 * Reads from the stored trail, and again whenever it or the outbox changes. The previous result
 * stays until the next one arrives.
 *
 * @template T
 * @param {(client: import('../services/workspaceClient').WorkspaceClient) => Promise<T>} query A stable function.
 * @returns {AuditQueryResult<T>}
 */
export function useAuditQuery(query) {
  const client = useWorkspaceClient();
  const revision = useRecordsRevision();
  const auditSequence = useSyncState((state) => state.checkpoint.auditSequence);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    query(client).then(
      (data) => isCurrent && setResult({ status: 'loaded', data }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, query, revision, auditSequence, attemptCount]);

  return { ...result, reload: () => setAttemptCount(attemptCount + 1) };
}

/**
 * @param {string} entityType
 * @param {string} id
 * @returns {AuditQueryResult<Awaited<ReturnType<typeof listRecordHistory>>>}
 */
export function useRecordHistory(entityType, id) {
  return useAuditQuery(
    useCallback((client) => listRecordHistory(client, { entityType, id }), [entityType, id]),
  );
}

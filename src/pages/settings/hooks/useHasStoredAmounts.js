import { useEffect, useState } from 'react';

import { useRecordsRevision } from '../../../hooks/useRecords';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { hasStoredAmounts } from '../../../services/storedAmounts';

/** @returns {boolean} True until the check has shown otherwise, and when the storage is unreadable. */
export function useHasStoredAmounts() {
  const client = useWorkspaceClient();
  const revision = useRecordsRevision();
  const [hasAmounts, setHasAmounts] = useState(true);

  useEffect(() => {
    let isCurrent = true;
    hasStoredAmounts(client)
      .catch(() => true)
      .then((result) => isCurrent && setHasAmounts(result));
    return () => {
      isCurrent = false;
    };
  }, [client, revision]);

  return hasAmounts;
}

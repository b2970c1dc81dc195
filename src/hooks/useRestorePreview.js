import { useCallback } from 'react';

import { previewRestore } from '../services/audit/restoreValues';
import { useFormatContext } from './useFormatContext';
import { useRecordsQuery } from './useRecords';

/**
 * @param {import('../services/saveRecord').Draft | null} draft
 * @returns {import('../services/audit/restoreValues').RestorePreview | null} Follows the record as it changes.
 */
export function useRestorePreview(draft) {
  const context = useFormatContext();
  return useRecordsQuery(
    useCallback((client) => draft && previewRestore(client, draft, context), [context, draft]),
  );
}

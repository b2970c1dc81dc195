import { useCallback } from 'react';

import { findReferences } from '../services/references';
import { useRecordsQuery } from './useRecords';

/**
 * Returns the references to one record: those of the settings, and those of other records.
 * @param {string} entityType
 * @param {string} id
 * @returns {Record<'settingReferences' | 'recordReferences', ReturnType<typeof findReferences>>}
 */
export function useReferences(entityType, id) {
  return useRecordsQuery(
    useCallback(
      (client) => {
        const references = findReferences(client, { entityType, id });
        return {
          settingReferences: references.filter(({ record }) => record.entityType === 'settings'),
          recordReferences: references.filter(({ record }) => record.entityType !== 'settings'),
        };
      },
      [entityType, id],
    ),
  );
}

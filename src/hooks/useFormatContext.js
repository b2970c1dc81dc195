import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../entities';
import { getRecord } from '../services/queryRecords';
import { useFormatters } from './useFormatters';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @returns {import('../entities/types').FormatContext} Names references by their current label. */
export function useFormatContext() {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const formatters = useFormatters();

  return useMemo(() => {
    const getReferenceLabel = (entityType, id) => {
      const record = getRecord(client, entityType, id);
      return record && getRecordLabel(record);
    };
    return { t, formatters, getReferenceLabel };
  }, [client, formatters, t]);
}

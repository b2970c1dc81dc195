import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getEntityDefinition } from '../entities';
import { formatFieldValue } from '../entities/formatFieldValue';
import { getRecordOutboxItems } from '../services/queryRecords';
import { getRecordColor } from '../services/recordColor';
import { countReferences } from '../services/references';
import { isFailed } from '../sync/outbox';
import { useFormatContext } from './useFormatContext';
import { useToday } from './useToday';
import { useWorkspaceClient } from './useWorkspaceClient';

// Counting scans every referrer, so all rows share one result per state of the records store.
const referenceCountsByState = new WeakMap();

function getReferenceCount(client, { entityType, id }) {
  const state = client.recordsStore.getState();
  if (!referenceCountsByState.has(state)) referenceCountsByState.set(state, {});
  const countsByType = referenceCountsByState.get(state);
  countsByType[entityType] ??= countReferences(client, entityType, { includeSettings: false });
  return countsByType[entityType].get(id) ?? 0;
}

/**
 * Returns what a row shows besides the label. It follows changes to the referenced records.
 * @param {import('../entities/types').EntityRecord} record
 * @returns {{ summary: string, value?: string, color?: import('../entities/types').EntityRecord, hasFailedChange: boolean }}
 */
export function useRecordSummary(record) {
  const client = useWorkspaceClient();
  const { getSummaryParts, rowValueField } = getEntityDefinition(record.entityType);
  const context = {
    ...useFormatContext(),
    today: useToday(),
    getReferenceCount: (target) => getReferenceCount(client, target),
  };

  return useStore(
    client.recordsStore,
    useShallow(() => ({
      summary: getSummaryParts(record, context).filter(Boolean).join(' · '),
      value: rowValueField && formatFieldValue(record, rowValueField, context),
      color: getRecordColor(client, record),
      hasFailedChange: getRecordOutboxItems(client, record.entityType, record.id).some(isFailed),
    })),
  );
}

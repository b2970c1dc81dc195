import { getEntityDefinition } from '../../../entities';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { RELATED_ENTITY_TYPES } from '../../../services/audit/restoreValues';

/**
 * @param {import('../../../services/auditEntries').TrailEntry} entry
 * @returns {(() => void) | undefined} Opens the entry's record, or the customer of a quote or an
 *   invoice. Undefined when the record is deleted or has no screen.
 */
export function useOpenEntryRecord({ entityType, entityId }) {
  const { openRecord } = useRecordNavigation();
  const record = useRecord(entityType, entityId);
  const customer = useRecord('customer', record?.customerId);
  const target = RELATED_ENTITY_TYPES.includes(entityType) ? customer : record;
  if (!target || target.deleted || !getEntityDefinition(entityType)) return undefined;
  return () => openRecord(target);
}

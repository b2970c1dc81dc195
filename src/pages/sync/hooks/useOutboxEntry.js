import { useFormatContext } from '../../../hooks/useFormatContext';
import { useOpenAuditEntry } from '../../../hooks/useOpenAuditEntry';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { describeEntry } from '../../../services/audit/describeEntry';
import { convertOutboxItem } from '../../../services/auditEntries';

/**
 * @param {import('../../../stores/recordRow').OutboxItem} item
 * @returns {import('../../../services/audit/describeEntry').DescribedEntry & { openEntry: () => void }}
 */
export function useOutboxEntry(item) {
  const entry = convertOutboxItem(useWorkspaceClient(), item);
  const openAuditEntry = useOpenAuditEntry();
  return { ...describeEntry(entry, useFormatContext()), openEntry: () => openAuditEntry(entry) };
}

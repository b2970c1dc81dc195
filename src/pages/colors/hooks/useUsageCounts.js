import { useRecordsQuery } from '../../../hooks/useRecords';
import { countReferences } from '../../../services/references';

const countColorReferences = (client) => countReferences(client, 'color');

/** @returns {Map<string, number>} By color id. A default is a use; an unused color has no entry. */
export function useUsageCounts() {
  return useRecordsQuery(countColorReferences);
}

import { useRecordsQuery } from '../../../hooks/useRecords';
import { countColorUsage } from '../../../services/colors/colorUsage';

/** @returns {ReturnType<typeof countColorUsage>} */
export function useUsageCounts() {
  return useRecordsQuery(countColorUsage);
}

import { useCallback } from 'react';

import { useFormatContext } from '../../../hooks/useFormatContext';
import { useAreRecordsLoaded, useRecordsQuery } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { computeDashboardFigures } from '../../../services/dashboard/dashboardFigures';
import { describeDashboard } from '../../../services/dashboard/describeDashboard';

/** @typedef {import('../../../services/dashboard/describeDashboard').Dashboard} Dashboard */

/** @returns {Dashboard | null} Null until the records have loaded. */
export function useDashboard() {
  const context = useFormatContext();
  const isLoaded = useAreRecordsLoaded();
  const today = useToday();

  return useRecordsQuery(
    useCallback(
      (client) =>
        isLoaded ? describeDashboard(computeDashboardFigures(client, today), context) : null,
      [context, isLoaded, today],
    ),
  );
}

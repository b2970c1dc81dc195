import { useState } from 'react';

import { usePdfExport } from '../../../hooks/usePdfExport';
import { useToday } from '../../../hooks/useToday';
import { exportListReport } from '../../../services/reports/listReport';
import { createReportOptions } from '../../../services/reports/reportRecords';

/** @typedef {import('../../../services/reports/reportRecords').ReportOptions} ReportOptions */

/**
 * @typedef {ReturnType<typeof usePdfExport> & {
 *   options: ReportOptions,
 *   updateOptions: (changedOptions: Partial<ReportOptions>) => void,
 * }} Report
 */

/**
 * Holds the options of one list's report, and exports it.
 * @param {string} entityType
 * @returns {Report}
 */
export function useReport(entityType) {
  const today = useToday();
  const [options, setOptions] = useState(() => createReportOptions(entityType, today));
  const pdfExport = usePdfExport((client, context) => exportListReport(client, options, context));

  return {
    ...pdfExport,
    options,
    updateOptions: (changedOptions) => setOptions((current) => ({ ...current, ...changedOptions })),
  };
}

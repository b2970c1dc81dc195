import { useTranslation } from 'react-i18next';

import { shareCsvFile } from '../services/export/csvFile';
import { getErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
import { useExportTask } from './useExportTask';
import { useFormatContext } from './useFormatContext';
import { useToast } from './useToast';

/**
 * @callback CreateRows
 * @param {import('../entities/types').FormatContext} context
 * @param {AbortSignal} signal Aborts on `cancelExport`, and when the screen closes.
 * @returns {Promise<string[][]>}
 */

/**
 * Runs one export at a time and opens the share sheet with its file. A toast reports a failure.
 * @param {string} title Names the file.
 * @param {CreateRows} createRows
 * @returns {import('./useExportTask').ExportTask}
 */
export function useCsvExport(title, createRows) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const context = useFormatContext();
  const showToast = useToast();

  return useExportTask(async (signal) => {
    try {
      const rows = await createRows(context, signal);
      if (signal.aborted) return;
      await shareCsvFile(adapters, { title, rows, formatters: context.formatters });
    } catch (error) {
      showToast({ message: getErrorMessage(error, t) });
    }
  });
}

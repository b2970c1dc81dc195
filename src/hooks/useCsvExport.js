import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shareCsvFile } from '../services/export/csvFile';
import { getErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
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
 * @returns {{ isExporting: boolean, startExport: () => Promise<void>, cancelExport: () => void }}
 */
export function useCsvExport(title, createRows) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const context = useFormatContext();
  const showToast = useToast();
  const controllerRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const setController = (controller) => {
    controllerRef.current = controller;
    setIsExporting(controller !== null);
  };

  const startExport = async () => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    setController(controller);
    try {
      const rows = await createRows(context, controller.signal);
      if (controller.signal.aborted) return;
      await shareCsvFile(adapters, { title, rows, formatters: context.formatters });
    } catch (error) {
      showToast({ message: getErrorMessage(error, t) });
    } finally {
      if (!controller.signal.aborted) setController(null);
    }
  };

  const cancelExport = () => {
    controllerRef.current?.abort();
    setController(null);
  };

  return { isExporting, startExport, cancelExport };
}

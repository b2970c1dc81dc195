import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaveErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
import { useExportTask } from './useExportTask';
import { useFormatContext } from './useFormatContext';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

/**
 * @callback CreatePdf
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {import('../services/reports/pageFrame').PrintContext} context
 * @param {AbortSignal} signal Aborts on `cancelExport`, and when the screen closes.
 * @returns {Promise<import('../entities/types').EntityRecord | null>} The saved document, if any.
 */

/**
 * Runs one export at a time and opens its PDF. When the user has moved on in the meantime, a toast
 * reports the outcome instead.
 *
 * @param {CreatePdf} createPdf
 * @returns {import('./useExportTask').ExportTask & { errorMessage: string | null }}
 */
export function usePdfExport(createPdf) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const client = useWorkspaceClient();
  const formatContext = useFormatContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState(null);

  const exportTask = useExportTask(async (signal) => {
    const isUserWaiting = () => !signal.aborted && navigation.isFocused();
    setErrorMessage(null);
    try {
      const context = { ...formatContext, language: i18n.language };
      const pdf = await createPdf(client, context, signal);
      if (pdf && isUserWaiting()) {
        haptics.notifySuccess();
        navigation.navigate('DocumentViewer', { id: pdf.id });
      } else if (pdf) {
        showToast({ message: t('reports.saved', { title: pdf.title }) });
      }
    } catch (error) {
      const message = getSaveErrorMessage(error, t);
      haptics.notifyError();
      if (isUserWaiting()) setErrorMessage(message);
      else showToast({ message });
    }
  });

  const cancelExport = () => {
    exportTask.cancelExport();
    setErrorMessage(null);
  };

  return { ...exportTask, errorMessage, cancelExport };
}

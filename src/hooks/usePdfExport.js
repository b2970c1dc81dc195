import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaveErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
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
 * @returns {{ isExporting: boolean, errorMessage: string | null, startExport: () => Promise<void>, cancelExport: () => void }}
 */
export function usePdfExport(createPdf) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const client = useWorkspaceClient();
  const formatContext = useFormatContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const controllerRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const setController = (controller) => {
    controllerRef.current = controller;
    setIsExporting(controller !== null);
  };

  const startExport = async () => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const isUserWaiting = () => !controller.signal.aborted && navigation.isFocused();
    setController(controller);
    setErrorMessage(null);
    try {
      const context = { ...formatContext, language: i18n.language };
      const pdf = await createPdf(client, context, controller.signal);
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
    } finally {
      if (!controller.signal.aborted) setController(null);
    }
  };

  const cancelExport = () => {
    controllerRef.current?.abort();
    setController(null);
    setErrorMessage(null);
  };

  return { isExporting, errorMessage, startExport, cancelExport };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createPickedDocument } from '../services/files/documents';
import { getSaveErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
import { useFilePicker } from './useFilePicker';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

function useAddDocument(customerId) {
  const { t } = useTranslation();
  const { clock, haptics } = useAdapters();
  const client = useWorkspaceClient();
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();

  return async (file, source) => {
    showToast({ message: t('documents.toasts.adding') });
    const defaultTitle = t('documents.defaultTitle', { date: formatInstant(clock.now()) });
    const options = { source, defaultTitle, customerId };
    const { id, title } = await createPickedDocument(client, file, options);
    haptics.notifySuccess();
    showToast({
      message: t('documents.toasts.added', { name: title }),
      action: {
        label: t('documents.toasts.open'),
        onPress: () => navigation.navigate('DocumentViewer', { id }),
      },
    });
  };
}

/**
 * Saves what the user picks as a new document.
 *
 * @param {string | null} [customerId] The customer to attach it to.
 * @returns {ReturnType<typeof useFilePicker>}
 */
export function useDocumentUpload(customerId) {
  const { t } = useTranslation();
  const picker = useFilePicker({ onPick: useAddDocument(customerId) });
  const headerProps = { title: t('documents.actions.upload'), helpTopic: 'documents.upload' };
  return { ...picker, sheetProps: { ...picker.sheetProps, ...headerProps } };
}

/** Android can destroy the app behind the camera. This saves that photo when the app has restarted. */
export function usePendingPhotoRecovery() {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const addDocument = useAddDocument();
  const showToast = useToast();

  const recoverPhoto = useEffectEvent(() =>
    imagePicker
      .getPendingPhoto()
      .then((photo) => photo && addDocument(photo, 'camera'))
      .catch((error) => showToast({ message: getSaveErrorMessage(error, t) })),
  );

  useEffect(() => {
    recoverPhoto();
  }, []);
}

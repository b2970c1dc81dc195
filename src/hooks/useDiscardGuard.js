import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * @param {import('i18next').TFunction} t
 * @returns {{ title: string, message: string, confirmLabel: string, cancelLabel: string }}
 */
export function getDiscardDialogTexts(t) {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  };
}

/**
 * Asks for confirmation before the screen is removed by its close button, the back gesture or
 * Android back. Render `<ConfirmDialog {...dialogProps} />`, and call `disableGuard` before
 * navigating away after a save.
 * @param {boolean} hasUnsavedChanges
 * @returns {{ dialogProps: object, disableGuard: () => void }}
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  return {
    disableGuard,
    dialogProps: {
      visible: blockedAction !== null,
      destructive: true,
      ...getDiscardDialogTexts(t),
      onDismiss: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
}

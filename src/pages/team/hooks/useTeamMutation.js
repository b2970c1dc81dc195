import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useAdapters';
import { useToast } from '../../../hooks/useToast';
import { getErrorMessage } from '../../../utils/errorMessage';

/**
 * Returns a function to call after a change on the server: it reloads the lists and confirms it.
 * @returns {(message?: string) => void}
 */
export function useConfirmChange() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { haptics } = useAdapters();

  return (message) => {
    queryClient.invalidateQueries();
    haptics.notifySuccess();
    if (message) showToast({ message });
  };
}

/**
 * Runs a request that has no form, and reports its outcome in a toast.
 * @template Item
 * @param {object} options
 * @param {(item: Item) => Promise<unknown>} options.sendRequest
 * @param {(item: Item) => string} options.getSuccessMessage
 * @param {() => void} [options.onSettled]
 * @returns {import('@tanstack/react-query').UseMutationResult<unknown, Error, Item>}
 */
export function useTeamMutation({ sendRequest, getSuccessMessage, onSettled }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmChange = useConfirmChange();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (_result, item) => confirmChange(getSuccessMessage(item)),
    onError: (error) => showToast({ message: getErrorMessage(error, t) }),
    onSettled,
  });
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useToast } from '../../../hooks/useToast';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { getEntryTitle } from '../../../services/audit/describeEntry';
import { discardChanges } from '../../../services/failedChanges';

function getConsequence(items, t) {
  if (items.length !== 1) return t('sync.discard.many', { count: items.length });
  const [{ change, recordLabels }] = items;
  return t(`sync.discard.${change.action}`, {
    name: getEntryTitle({ ...change, recordLabels }, t),
  });
}

/**
 * Says what discarding failed changes does, and discards them.
 * @param {{ items?: import('../../../stores/recordRow').OutboxItem[], onDismiss: () => void }} props
 *   `items` is absent while the dialog is closed.
 */
export function DiscardDialog({ items = [], onDismiss }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const showToast = useToast();
  const discard = useMutation({
    mutationFn: (changes) => discardChanges(client, changes),
    onError: () => showToast({ message: t('errors.storage_failed') }),
    onSettled: () => onDismiss(),
  });

  return (
    <ConfirmDialog
      visible={items.length > 0}
      destructive
      icon="trash-can-outline"
      title={t('sync.discard.title', { count: items.length })}
      message={getConsequence(items, t)}
      confirmLabel={t('sync.discard.action')}
      cancelLabel={t('sync.discard.keep')}
      loading={discard.isPending}
      onConfirm={() => discard.mutate(items.map((item) => item.change))}
      onDismiss={onDismiss}
    />
  );
}

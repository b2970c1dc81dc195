import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { retryChange } from '../../../services/failedChanges';
import { dismissNotices } from '../../../sync/notices';

/** @typedef {import('../../../stores/recordRow').OutboxItem} OutboxItem */
/** @typedef {import('../../../sync/notices').SyncNotice} SyncNotice */
/** @typedef {import('../../../services/auditEntries').TrailEntry} TrailEntry */

/**
 * @typedef {object} SyncActions
 * @property {(item: OutboxItem) => void} retryItem
 * @property {(items: OutboxItem[]) => void} confirmDiscard
 * @property {(notices: SyncNotice[]) => void} dismissNotices
 * @property {(notice: SyncNotice) => void} showLostEdit
 * @property {(entry: TrailEntry) => void} showMissingEntry
 * @property {() => void} closeModal
 */

/**
 * Returns what the Sync screen's rows can do, as a stable object, and the subject of the open modal.
 * The screen holds the modals, because a row is unmounted when it scrolls away.
 *
 * @returns {{ actions: SyncActions, modal: { discardedItems?: OutboxItem[], lostEdit?: SyncNotice, missingEntry?: TrailEntry } }}
 */
export function useSyncActions() {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const showToast = useToast();
  const [modal, setModal] = useState({});

  const actions = useMemo(() => {
    const showWriteFailure = () => showToast({ message: t('errors.storage_failed') });
    return {
      retryItem: (item) => retryChange(client, item.change).catch(showWriteFailure),
      confirmDiscard: (discardedItems) => setModal({ discardedItems }),
      dismissNotices: (notices) => dismissNotices(client, notices).catch(showWriteFailure),
      showLostEdit: (lostEdit) => setModal({ lostEdit }),
      showMissingEntry: (missingEntry) => setModal({ missingEntry }),
      closeModal: () => setModal({}),
    };
  }, [client, showToast, t]);

  return { actions, modal };
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSheet } from '../../../components/audit/RestoreSheet';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { getLostEditDraft } from '../../../services/audit/restoreValues';

/**
 * Sets the user's values of a lost edit again, which settles its notice.
 * @param {object} props
 * @param {import('../../../sync/notices').SyncNotice} [props.notice] Absent while the sheet is closed.
 * @param {import('../hooks/useSyncActions').SyncActions} props.actions
 */
export function LostEditSheet({ notice, actions }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const draft = useMemo(() => (notice ? getLostEditDraft(client, notice) : null), [client, notice]);

  return (
    <RestoreSheet
      draft={draft}
      title={t('sync.lostEdit.useMineTitle')}
      onDismiss={actions.closeModal}
      onRestored={() => actions.dismissNotices([notice])}
    />
  );
}

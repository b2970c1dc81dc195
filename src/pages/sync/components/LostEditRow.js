import { useTranslation } from 'react-i18next';

import { useFormatContext } from '../../../hooks/useFormatContext';
import { useOpenAuditEntry } from '../../../hooks/useOpenAuditEntry';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { describeEntry } from '../../../services/audit/describeEntry';
import { getLostEditDraft } from '../../../services/audit/restoreValues';
import { ProblemRow } from './ProblemRow';

function explainLostField({ label, oldValue, newValue, isApplied }, userName, t) {
  return t(isApplied ? 'sync.lostEdit.replaced' : 'sync.lostEdit.superseded', {
    field: label,
    storedValue: oldValue.text,
    newValue: newValue.text,
    userName,
  });
}

/**
 * @param {object} props
 * @param {import('../../../sync/notices').SyncNotice} props.item A `lostEdit` notice.
 * @param {import('../hooks/useSyncActions').SyncActions} props.actions
 */
export function LostEditRow({ item: notice, actions }) {
  const { entry, fieldNames } = notice;
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const openEntry = useOpenAuditEntry();
  const { title, fields, userName } = describeEntry(entry, useFormatContext());
  const lostFields = fields.filter((field) => fieldNames.includes(field.name));
  const buttons = [
    getLostEditDraft(client, notice) && {
      label: t('sync.lostEdit.useMine'),
      onPress: () => actions.showLostEdit(notice),
    },
    { label: t('common.dismiss'), onPress: () => actions.dismissNotices([notice]) },
  ];

  return (
    <ProblemRow
      tone="warning"
      icon="call-merge"
      title={title}
      at={entry.receivedAt}
      reason={t('sync.lostEdit.reason')}
      explanation={lostFields.map((field) => explainLostField(field, userName, t)).join('\n')}
      buttons={buttons.filter(Boolean)}
      onPress={() => openEntry(entry)}
    />
  );
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSheet } from '../../../components/audit/RestoreSheet';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { useRestorePreview } from '../../../hooks/useRestorePreview';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getRestoreDraft } from '../../../services/audit/restoreValues';

/**
 * Offers to undo an entry, and is absent for one that cannot be undone.
 * @param {{ entry: import('../../../services/auditEntries').TrailEntry }} props
 */
export function RestoreBar({ entry }) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const draft = useRecordsQuery(useCallback((client) => getRestoreDraft(client, entry), [entry]));
  const preview = useRestorePreview(draft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!preview) return null;

  const subject = entry.action === 'delete' ? 'record' : 'values';
  const label = t(`audit.restore.actions.${subject}`);
  const isCurrent = preview.fields.length === 0;
  const generalNote = isShort ? undefined : t('audit.restore.note');

  return (
    <>
      <BottomBar note={isCurrent ? t(`audit.restore.current.${subject}`) : generalNote}>
        <Button
          variant="tonal"
          icon="restore"
          label={label}
          disabled={isCurrent}
          onPress={() => setIsSheetOpen(true)}
        />
      </BottomBar>
      <RestoreSheet
        draft={isSheetOpen ? draft : null}
        title={label}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  );
}

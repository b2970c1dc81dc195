import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SettingRow } from '../../../components/SettingRow';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { spacing } from '../../../styles/tokens';
import { useAuditStyles } from '../styles/AuditStyles';
import { RecordVersionSheet } from './RecordVersionSheet';

/**
 * Opens the history of an entry's record, and that record as it was. Workspace, member and app
 * entries have no record, so they get neither.
 * @param {object} props
 * @param {import('../../../services/auditEntries').TrailEntry} props.entry
 * @param {Awaited<ReturnType<typeof import('../../../services/auditEntries').listRecordHistory>>} props.history
 */
export function EntryHistoryLinks({ entry, history: { entries, isComplete } }) {
  const { t } = useTranslation();
  const styles = useAuditStyles();
  const { openHistory } = useRecordNavigation();
  const [versionEntryId, setVersionEntryId] = useState(null);
  if (isComplete && entries.length === 0) return null;

  return (
    <>
      <Card dividerInset={spacing.lg} style={styles.stacked}>
        <SettingRow
          label={t([
            `audit.entry.historyTitles.${entry.entityType}`,
            'audit.entry.historyTitles.record',
          ])}
          value={
            isComplete
              ? t('audit.entryCount', { count: entries.length })
              : t('audit.entry.downloading')
          }
          chevron
          onPress={() => openHistory({ entityType: entry.entityType, id: entry.entityId })}
        />
        {isComplete && (
          <SettingRow
            label={t('audit.entry.wholeRecord')}
            chevron
            onPress={() => setVersionEntryId(entry.id)}
          />
        )}
      </Card>
      <RecordVersionSheet
        history={entries}
        entryId={versionEntryId}
        onChangeEntryId={setVersionEntryId}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../components/AppHeader';
import { HistoryDownloadNotice } from '../../components/audit/HistoryDownloadNotice';
import { HistoryPlaceholder } from '../../components/audit/HistoryPlaceholder';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { getRecordTitle } from '../../entities/labels';
import { useRecordHistory } from '../../hooks/useAuditQuery';
import { useRecord } from '../../hooks/useRecords';
import { EntryDayList } from './components/EntryDayList';
import { RecordVersionSheet } from './components/RecordVersionSheet';
import { useAuditStyles } from './styles/AuditStyles';

const NO_ENTRIES = [];

/** Every entry of one record, whatever the history window, for every member. */
export function RecordHistoryScreen({ route }) {
  const { entityType, id } = route.params;
  const { t } = useTranslation();
  const styles = useAuditStyles();
  const record = useRecord(entityType, id);
  const history = useRecordHistory(entityType, id);
  const [versionEntryId, setVersionEntryId] = useState(null);
  const { entries = NO_ENTRIES, isComplete } = history.data ?? {};
  const subtitleParts = [
    getRecordTitle(entityType, record, t),
    isComplete && t('audit.entryCount', { count: entries.length }),
  ];

  return (
    <Screen
      header={
        <AppHeader
          title={t('audit.history.title')}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          helpTopic="audit.history"
        />
      }
      footer={
        isComplete &&
        entries.length > 0 && (
          <BottomBar>
            <Button
              variant="tonal"
              icon="timeline-clock-outline"
              label={t('audit.history.versions')}
              onPress={() => setVersionEntryId(entries[0].id)}
            />
          </BottomBar>
        )
      }
    >
      <EntryDayList
        entries={entries}
        hidesRecord
        ListHeaderComponent={
          isComplete === false ? <HistoryDownloadNotice style={styles.stacked} /> : null
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <HistoryPlaceholder history={history} />
          </View>
        }
      />
      <RecordVersionSheet
        history={entries}
        entryId={versionEntryId}
        onChangeEntryId={setVersionEntryId}
      />
    </Screen>
  );
}

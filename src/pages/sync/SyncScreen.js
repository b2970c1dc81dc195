import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../components/AppHeader';
import { Footnote } from '../../components/audit/Footnote';
import { HistoryDownloadNotice } from '../../components/audit/HistoryDownloadNotice';
import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useAreRecordsLoaded } from '../../hooks/useRecords';
import { DiscardDialog } from './components/DiscardDialog';
import { IdleState } from './components/IdleState';
import { LostEditSheet } from './components/LostEditSheet';
import { MissingChangeSheet } from './components/MissingChangeSheet';
import { SectionAction } from './components/SectionAction';
import { StatusCard } from './components/StatusCard';
import { useSyncActions } from './hooks/useSyncActions';
import { useSyncSections } from './hooks/useSyncSections';
import { useSyncStyles } from './styles/SyncStyles';

/** The state of sync, and everything on this device that waits for the server or for the user. */
export function SyncScreen() {
  const { t } = useTranslation();
  const styles = useSyncStyles();
  const { actions, modal } = useSyncActions();
  const { sections, pendingCount, failedCount, showMore } = useSyncSections(actions);
  const header = <AppHeader title={t('sync.title')} helpTopic="sync.screen" />;

  if (!useAreRecordsLoaded()) {
    return (
      <Screen header={header}>
        <LoadingState rowCount={3} style={styles.loading} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <CardSectionList
        sections={sections.map(({ bulkAction, ...section }) => ({
          ...section,
          trailing: bulkAction && <SectionAction {...bulkAction} />,
        }))}
        renderItem={({ item: { Row, item } }) => <Row item={item} actions={actions} />}
        renderSectionFooter={({ section: { key, hiddenCount } }) =>
          hiddenCount > 0 && (
            <Button
              variant="text"
              label={t('sync.showMore', { count: hiddenCount })}
              onPress={() => showMore(key)}
              style={styles.showMore}
            />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <StatusCard pendingCount={pendingCount} failedCount={failedCount} />
            <HistoryDownloadNotice />
          </View>
        }
        ListEmptyComponent={IdleState}
        ListFooterComponent={
          pendingCount + failedCount > 0 ? (
            <Footnote
              leading={<Icon name="cellphone-check" size={16} />}
              text={t('sync.savedLocally')}
            />
          ) : null
        }
      />
      <DiscardDialog items={modal.discardedItems} onDismiss={actions.closeModal} />
      <LostEditSheet notice={modal.lostEdit} actions={actions} />
      <MissingChangeSheet entry={modal.missingEntry} onDismiss={actions.closeModal} />
    </Screen>
  );
}

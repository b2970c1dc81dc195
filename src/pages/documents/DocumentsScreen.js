import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { CardSectionList } from '../../components/CardSectionList';
import { DocumentModals } from '../../components/documents/DocumentModals';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { Fab } from '../../components/Fab';
import { FileSourceSheets } from '../../components/files/FileSourceSheets';
import { LoadingState } from '../../components/LoadingState';
import { SwipeableRecordRow } from '../../components/records/SwipeableRecordRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { PRELOAD_SCREEN_COUNT } from '../../hooks/usePagedList';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDocumentUpload } from '../../hooks/useDocumentUpload';
import { DocumentFilters } from './components/DocumentFilters';
import { DocumentsEmptyState } from './components/DocumentsEmptyState';
import { useDocumentList } from './hooks/useDocumentList';
import { useDocumentsStyles } from './styles/DocumentsStyles';

function getCountText({ matchCount, totalCount, filters, hasFilters, appliedQuery }, t) {
  if (filters.status === 'deleted') return t('documents.deletedCount', { count: matchCount });
  if (!hasFilters && !appliedQuery) return t('documents.count', { count: totalCount });
  return t('documents.filteredCount', { shownCount: matchCount, count: totalCount });
}

export function DocumentsScreen() {
  const { t } = useTranslation();
  const styles = useDocumentsStyles();
  const list = useDocumentList();
  const { actions, modal } = useDocumentActions();
  const { openPicker, sheetProps } = useDocumentUpload(list.filters.customerId);
  const hasAnyDocument = list.totalCount > 0 || list.hasDeletedDocuments;

  return (
    <Screen
      header={
        <AppHeader
          title={t('entities.document.title')}
          subtitle={getCountText(list, t)}
          helpTopic="documents.list"
          search={
            hasAnyDocument && (
              <SearchField
                placeholder={t('entities.document.search')}
                value={list.query}
                onChangeText={list.setQuery}
              />
            )
          }
        />
      }
    >
      {hasAnyDocument && <DocumentFilters list={list} />}
      <CardSectionList
        // New criteria start at the top.
        key={list.criteriaKey}
        sections={list.sections}
        initialNumToRender={16}
        windowSize={7}
        renderItem={({ item }) => (
          <SwipeableRecordRow
            record={item}
            Row={DocumentRow}
            actions={actions}
            onOpenMenu={actions.openMenu}
          />
        )}
        onEndReached={list.showNextPage}
        onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
        ListEmptyComponent={
          list.isLoaded ? (
            <DocumentsEmptyState list={list} onUpload={openPicker} />
          ) : (
            <LoadingState style={styles.loading} />
          )
        }
        style={hasAnyDocument && styles.listBelowFilters}
        contentContainerStyle={styles.listContent}
      />
      {list.totalCount > 0 && (
        <Fab icon="tray-arrow-up" label={t('documents.actions.upload')} onPress={openPicker} />
      )}
      <FileSourceSheets {...sheetProps} />
      <DocumentModals actions={actions} modal={modal} />
    </Screen>
  );
}

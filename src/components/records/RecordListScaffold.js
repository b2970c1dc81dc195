import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListActions } from '../../hooks/useListActions';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordsQuery } from '../../hooks/useRecords';
import { listRecords } from '../../services/queryRecords';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { Fab } from '../Fab';
import { FilterBar } from '../FilterBar';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { InUseSheet } from './InUseSheet';
import { RecordFilters } from './RecordFilters';
import { RecordListEmptyState } from './RecordListEmptyState';
import { RecordListHeader } from './RecordListHeader';
import { RecordMenu } from './RecordMenu';
import { SwipeableRecordRow } from './SwipeableRecordRow';

/** Deleted records count, so that the status filter can still reach them in an emptied list. */
function useHasAnyRecord({ entityType, totalCount }) {
  return useRecordsQuery(
    useCallback(
      (client) =>
        totalCount > 0 || listRecords(client, entityType, { status: 'deleted' }).length > 0,
      [entityType, totalCount],
    ),
  );
}

/**
 * A whole list screen: header, filters, swipeable rows, empty states, "+" and the delete flow.
 * @param {object} props
 * @param {import('../../hooks/useRecordList').RecordList} props.list
 * @param {import('react').ComponentType} [props.Row] Replaces `RecordRow`, and takes its props.
 * @param {number} [props.dividerInset] For a `Row` whose leading element is not 40 dp wide.
 * @param {import('react').ReactNode} [props.filters] Replaces `RecordFilters`.
 * @param {string} [props.filterHelpTopic] The topic that explains `filters`.
 * @param {() => void} [props.onAdd] Replaces opening an empty editor.
 * @param {object} [props.emptyStateAction] `Button` props of the empty state's second button.
 * @param {(record: object) => object | undefined} [props.getInUseAction] Returns a further action
 *   for the in-use sheet and the row menu.
 */
export function RecordListScaffold({
  list,
  Row,
  dividerInset,
  filters,
  filterHelpTopic = 'records.filters',
  onAdd,
  emptyStateAction,
  getInUseAction,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openNewRecord } = useRecordNavigation();
  const { actions, inUseSheetProps } = useRecordActions();
  const listActions = useListActions(list);
  const listProps = usePagedList(list.records, list.criteriaKey);
  const hasAnyRecord = useHasAnyRecord(list);
  const [menuRecord, setMenuRecord] = useState(null);
  const addRecord = onAdd ?? (() => openNewRecord(list.entityType));
  const hasRowHint = list.records.length > 0 && list.filters.status !== 'deleted';
  const sortLabel = t(list.sortOrder.labelKey);

  return (
    <Screen
      header={
        <RecordListHeader
          list={list}
          menuActions={listActions.menuActions}
          isSearchable={hasAnyRecord}
        />
      }
    >
      {hasAnyRecord && (
        <FilterBar
          helpTopic={filterHelpTopic}
          sort={{
            label: sortLabel,
            accessibilityLabel: t('records.sort.label', { order: sortLabel }),
            onPress: list.selectNextSortOrder,
          }}
        >
          {filters ?? <RecordFilters list={list} />}
        </FilterBar>
      )}
      <CardList
        {...listProps}
        dividerInset={dividerInset}
        initialNumToRender={10}
        windowSize={7}
        renderItem={({ item }) => (
          <SwipeableRecordRow
            record={item}
            Row={Row}
            actions={actions}
            onOpenMenu={setMenuRecord}
          />
        )}
        ListFooterComponent={
          hasRowHint ? (
            <AppText
              variant="bodySmall"
              color="textSecondary"
              align="center"
              style={styles.rowHint}
            >
              {t('records.rowHint')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          list.isLoaded ? (
            <RecordListEmptyState
              list={list}
              onAdd={addRecord}
              secondaryAction={emptyStateAction}
              tertiaryAction={listActions.emptyStateAction}
            />
          ) : (
            <LoadingState style={!hasAnyRecord && styles.loadingWithoutFilters} />
          )
        }
      />
      <RecordMenu
        record={menuRecord}
        getExtraAction={getInUseAction}
        actions={actions}
        onDismiss={() => setMenuRecord(null)}
      />
      <InUseSheet {...inUseSheetProps} getAlternativeAction={getInUseAction} />
      {list.totalCount > 0 && (
        <Fab label={t(`entities.${list.entityType}.add`)} onPress={addRecord} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  loadingWithoutFilters: { marginTop: spacing.lg },
  rowHint: { padding: spacing.md },
}));

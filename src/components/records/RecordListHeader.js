import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldDefinition } from '../../entities';
import { getEntityTitle } from '../../entities/labels';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ActionSheet } from '../ActionSheet';
import { AppHeader } from '../AppHeader';
import { SearchField } from '../SearchField';

function getCountText({ records, totalCount, filters, hasFilters, appliedQuery }, t) {
  if (filters.status === 'deleted') return t('records.deletedCount', { count: records.length });
  if (!hasFilters && !appliedQuery) return t('records.count', { count: totalCount });
  return t('records.filteredCount', { shownCount: records.length, count: totalCount });
}

/**
 * A list's title, count, search field, link to its categories and menu.
 * @param {object} props
 * @param {import('../../hooks/useRecordList').RecordList} props.list
 * @param {import('../../hooks/useListActions').ListAction[]} props.menuActions
 * @param {boolean} props.isSearchable
 */
export function RecordListHeader({ list, menuActions, isSearchable }) {
  const { t } = useTranslation();
  const { openList } = useRecordNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { entityType } = list;
  const title = getEntityTitle(entityType, t);
  const categoryType = getFieldDefinition(entityType, 'categoryId')?.target;
  const actions = [
    categoryType && {
      icon: 'tag-multiple-outline',
      label: getEntityTitle(categoryType, t),
      onPress: () => openList(categoryType),
    },
    menuActions.length > 0 && {
      icon: 'dots-vertical',
      label: t('common.moreActions'),
      onPress: () => setIsMenuOpen(true),
    },
  ];

  return (
    <>
      <AppHeader
        title={title}
        subtitle={getCountText(list, t)}
        actions={actions.filter(Boolean)}
        helpTopic={`${entityType}.list`}
        search={
          isSearchable && (
            <SearchField
              placeholder={t(`entities.${entityType}.search`)}
              value={list.query}
              onChangeText={list.setQuery}
            />
          )
        }
      />
      <ActionSheet
        visible={isMenuOpen}
        title={title}
        subtitle={list.totalCount > 0 && t('records.rowHint')}
        actions={menuActions}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </>
  );
}

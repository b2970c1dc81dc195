import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/FilterChip';
import { useRecords } from '../../../hooks/useRecords';

const FILTERS = [
  { name: 'all', status: 'all' },
  { name: 'inUse', status: 'all', isUsed: true },
  { name: 'unused', status: 'all', isUsed: false },
  { name: 'inactive', status: 'inactive' },
];
const DELETED_FILTER = { name: 'deleted', status: 'deleted' };

/**
 * The mutually exclusive filters of the color list. Deleted appears once a color has been deleted.
 * @param {{ list: import('../../../hooks/useRecordList').RecordList }} props
 */
export function ColorFilters({ list: { filters, updateFilters } }) {
  const { t } = useTranslation();
  const hasDeletedColors = useRecords('color', { status: 'deleted' }).length > 0;
  const shownFilters =
    hasDeletedColors || filters.status === 'deleted' ? [...FILTERS, DELETED_FILTER] : FILTERS;

  return shownFilters.map(({ name, status, isUsed }) => (
    <FilterChip
      key={name}
      label={t(`colors.filters.${name}`)}
      selected={filters.status === status && filters.isUsed === isUsed}
      onPress={() => updateFilters({ status, isUsed })}
    />
  ));
}

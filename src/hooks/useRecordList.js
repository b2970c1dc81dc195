import { useCallback, useMemo, useState } from 'react';

import { getEntityDefinition } from '../entities';
import { ANY_REFERENCE, findRecords } from '../services/findRecords';
import { sortByValue } from '../utils/sorting';
import { useListCriteria } from './useListCriteria';
import { useAreRecordsLoaded, useRecordCounts, useRecordsQuery } from './useRecords';
import { useToday } from './useToday';

const DEFAULT_FILTERS = { status: 'all', categoryId: ANY_REFERENCE, colorId: ANY_REFERENCE };

/** @typedef {import('../entities/types').EntityRecord} EntityRecord */
/** @typedef {{ labelKey: string, sortRecords: (recordsByName: EntityRecord[]) => EntityRecord[] }} SortOrder */
/** @typedef {ReturnType<typeof useRecordList>} RecordList */

/** @type {SortOrder[]} */
export const NAME_SORT_ORDERS = [
  { labelKey: 'records.sort.ascending', sortRecords: (records) => records },
  { labelKey: 'records.sort.descending', sortRecords: (records) => records.slice().reverse() },
];

function createSortOrders(entityType, today) {
  const { getSortValue } = getEntityDefinition(entityType);
  if (!getSortValue) return NAME_SORT_ORDERS;
  const sortRecords = (records) => sortByValue(records, (record) => getSortValue(record, today));
  return [{ labelKey: `entities.${entityType}.sortOrder`, sortRecords }, ...NAME_SORT_ORDERS];
}

/**
 * Holds a list's search, filters and sort order, and returns the matching records.
 * @param {string} entityType
 * @param {object} [options] Memoize `sortOrders` and `matchesFilters`.
 * @param {object} [options.initialFilters] The filters that are on when the list opens.
 * @param {SortOrder[]} [options.sortOrders] Replaces the definition's orders.
 * @param {(record: EntityRecord, filters: object) => boolean} [options.matchesFilters] Applies the
 *   screen's own filters, which it sets with `updateFilters`. Undefined means that one is off.
 */
export function useRecordList(entityType, { initialFilters, sortOrders, matchesFilters } = {}) {
  const today = useToday();
  const isLoaded = useAreRecordsLoaded();
  const criteria = useListCriteria(DEFAULT_FILTERS, initialFilters);
  const { appliedQuery, filters } = criteria;
  const [sortIndex, setSortIndex] = useState(0);

  const orders = useMemo(
    () => sortOrders ?? createSortOrders(entityType, today),
    [entityType, sortOrders, today],
  );
  const sortOrder = orders[sortIndex];
  const records = useRecordsQuery(
    useCallback(
      (client) => {
        if (!isLoaded) return [];
        const matches = findRecords(client, entityType, { ...filters, query: appliedQuery });
        return sortOrder.sortRecords(
          matchesFilters ? matches.filter((record) => matchesFilters(record, filters)) : matches,
        );
      },
      [appliedQuery, entityType, filters, isLoaded, matchesFilters, sortOrder],
    ),
  );

  return {
    ...criteria,
    entityType,
    isLoaded,
    records,
    totalCount: useRecordCounts()[entityType] ?? 0,
    sortOrder,
    selectNextSortOrder: () => setSortIndex((sortIndex + 1) % orders.length),
    criteriaKey: `${criteria.criteriaKey} ${sortIndex}`,
  };
}

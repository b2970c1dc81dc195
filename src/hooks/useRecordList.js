import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { getEntityDefinition } from '../entities';
import { listRecords } from '../services/queryRecords';
import { getRecordColor } from '../services/recordColor';
import { sortByValue } from '../utils/sorting';
import { useAreRecordsLoaded, useRecordCounts, useRecordsQuery } from './useRecords';
import { useToday } from './useToday';

/** The value of a reference filter that is off. Null selects the records without a reference. */
export const ANY_REFERENCE = 'any';

const INITIAL_FILTERS = { status: 'all', categoryId: ANY_REFERENCE, colorId: ANY_REFERENCE };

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

function findRecords(client, entityType, query, { status, categoryId, colorId }) {
  let records = listRecords(client, entityType, { query, status });
  if (categoryId !== ANY_REFERENCE) {
    records = records.filter((record) => record.categoryId === categoryId);
  }
  if (colorId !== ANY_REFERENCE) {
    records = records.filter((record) => (getRecordColor(client, record)?.id ?? null) === colorId);
  }
  return records;
}

/**
 * Holds a list's search, filters and sort order, and returns the matching records.
 * @param {string} entityType
 * @param {object} [options] Memoize both.
 * @param {SortOrder[]} [options.sortOrders] Replaces the definition's orders.
 * @param {(record: EntityRecord, filters: object) => boolean} [options.matchesFilters] Applies the
 *   screen's own filters, which it sets with `updateFilters`. Undefined means that one is off.
 */
export function useRecordList(entityType, { sortOrders, matchesFilters } = {}) {
  const today = useToday();
  const isLoaded = useAreRecordsLoaded();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const [sortIndex, setSortIndex] = useState(0);
  // Typing stays responsive while the rows of the previous keystroke render.
  const appliedQuery = useDeferredValue(query.trim());

  const orders = useMemo(
    () => sortOrders ?? createSortOrders(entityType, today),
    [entityType, sortOrders, today],
  );
  const sortOrder = orders[sortIndex];
  const records = useRecordsQuery(
    useCallback(
      (client) => {
        if (!isLoaded) return [];
        const matches = findRecords(client, entityType, appliedQuery, filters);
        return sortOrder.sortRecords(
          matchesFilters ? matches.filter((record) => matchesFilters(record, filters)) : matches,
        );
      },
      [appliedQuery, entityType, filters, isLoaded, matchesFilters, sortOrder],
    ),
  );

  return {
    entityType,
    isLoaded,
    records,
    totalCount: useRecordCounts()[entityType] ?? 0,
    query,
    appliedQuery,
    setQuery,
    filters,
    hasFilters: Object.keys(filters).some((name) => filters[name] !== INITIAL_FILTERS[name]),
    updateFilters: (changedFilters) => setFilters((current) => ({ ...current, ...changedFilters })),
    clearCriteria() {
      setQuery('');
      setFilters(INITIAL_FILTERS);
    },
    sortOrder,
    selectNextSortOrder: () => setSortIndex((sortIndex + 1) % orders.length),
    /** Changes with the search, filters and sort order, but not when a record changes. */
    criteriaKey: JSON.stringify([appliedQuery, filters, sortIndex]),
  };
}

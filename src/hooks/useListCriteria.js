import { useDeferredValue, useState } from 'react';

/**
 * @template Filters
 * @typedef {object} ListCriteria
 * @property {string} query As typed.
 * @property {string} appliedQuery Trimmed and deferred, so that typing does not wait for the rows.
 * @property {(query: string) => void} setQuery
 * @property {Filters} filters
 * @property {boolean} hasFilters
 * @property {(changedFilters: Partial<Filters>) => void} updateFilters
 * @property {() => void} clearCriteria
 * @property {string} criteriaKey Changes with the search and the filters, but not with the records.
 */

/**
 * Holds the search and the filters of a list.
 * @template Filters
 * @param {Filters} defaultFilters The value of each filter while it is off.
 * @param {Partial<Filters>} [initialFilters] The filters that are on when the list opens.
 * @returns {ListCriteria<Filters>}
 */
export function useListCriteria(defaultFilters, initialFilters) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({ ...defaultFilters, ...initialFilters });
  const appliedQuery = useDeferredValue(query.trim());

  return {
    query,
    appliedQuery,
    setQuery,
    filters,
    hasFilters: Object.keys(filters).some((name) => filters[name] !== defaultFilters[name]),
    updateFilters: (changedFilters) => setFilters((current) => ({ ...current, ...changedFilters })),
    clearCriteria() {
      setQuery('');
      setFilters(defaultFilters);
    },
    criteriaKey: JSON.stringify([appliedQuery, filters]),
  };
}

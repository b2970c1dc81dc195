import { useCallback, useState } from 'react';

import { PAGE_SIZE } from '../../../hooks/usePagedList';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { searchRecords } from '../../../services/searchRecords';

/** Few enough that the next list's matches are in view. */
const PREVIEW_ROW_COUNT = 4;

/**
 * Returns `SectionList` sections with the first matches of each list.
 * @param {string} query
 * @returns {{ key: string, data: object[], matchCount: number, nextPageCount: number, showNextPage: () => void }[]}
 */
export function useSearchSections(query) {
  const groups = useRecordsQuery(useCallback((client) => searchRecords(client, query), [query]));
  const [expansion, setExpansion] = useState({ query, rowCounts: {} });
  const rowCounts = expansion.query === query ? expansion.rowCounts : {};
  const initialRowCount = groups.length === 1 ? PAGE_SIZE : PREVIEW_ROW_COUNT;

  return groups.map(({ entityType, records }) => {
    const data = records.slice(0, rowCounts[entityType] ?? initialRowCount);
    return {
      key: entityType,
      data,
      matchCount: records.length,
      nextPageCount: Math.min(records.length - data.length, PAGE_SIZE),
      showNextPage: () =>
        setExpansion({ query, rowCounts: { ...rowCounts, [entityType]: data.length + PAGE_SIZE } }),
    };
  });
}

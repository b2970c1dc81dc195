import { useMemo } from 'react';

import { NAME_SORT_ORDERS, useRecordList } from '../../../hooks/useRecordList';
import { getHueSortKey } from '../../../utils/colorComparison';
import { sortByValue } from '../../../utils/sorting';

function createListOptions(usageCounts) {
  return {
    sortOrders: [
      NAME_SORT_ORDERS[0],
      {
        labelKey: 'colors.sort.hue',
        sortRecords: (colors) => sortByValue(colors, ({ hex }) => getHueSortKey(hex)),
      },
      {
        labelKey: 'colors.sort.usage',
        // An unused color follows one that is only a default, whose count is 0.
        sortRecords: (colors) => sortByValue(colors, ({ id }) => -(usageCounts.get(id) ?? -1)),
      },
    ],
    matchesFilters: ({ id }, { isUsed }) => isUsed === undefined || isUsed === usageCounts.has(id),
  };
}

/**
 * @param {Map<string, number>} usageCounts
 * @returns {import('../../../hooks/useRecordList').RecordList} With the extra filter `isUsed`.
 */
export function useColorList(usageCounts) {
  const options = useMemo(() => createListOptions(usageCounts), [usageCounts]);
  return useRecordList('color', options);
}

import { useEffect, useMemo, useRef, useState } from 'react';

const PAGE_SIZE = 50;

/**
 * Returns `FlatList` props that reveal `items` one page at a time.
 * @template Item
 * @param {Item[]} items
 * @param {string} [resetKey] A new value returns the list to the top of its first page.
 * @returns {{ ref: object, data: Item[], onEndReached: () => void }}
 */
export function usePagedList(items, resetKey) {
  const ref = useRef(null);
  const [paging, setPaging] = useState({ resetKey, rowCount: PAGE_SIZE });
  if (paging.resetKey !== resetKey) setPaging({ resetKey, rowCount: PAGE_SIZE });
  const { rowCount } = paging;

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return {
    ref,
    data: useMemo(() => items.slice(0, rowCount), [items, rowCount]),
    onEndReached() {
      if (rowCount < items.length) setPaging({ resetKey, rowCount: rowCount + PAGE_SIZE });
    },
  };
}

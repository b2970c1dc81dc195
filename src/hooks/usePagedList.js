import { useEffect, useMemo, useRef, useState } from 'react';

export const PAGE_SIZE = 50;
/** Without a threshold, `FlatList` calls `onEndReached` only 2 dp before the end. */
export const PRELOAD_SCREEN_COUNT = 2;

/**
 * Returns `FlatList` props that reveal `items` one page at a time.
 * @template Item
 * @param {Item[]} items
 * @param {string} [resetKey] A new value returns the list to the top of its first page.
 * @returns {{ ref: object, data: Item[], onEndReachedThreshold: number, onEndReached: () => void }}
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
    onEndReachedThreshold: PRELOAD_SCREEN_COUNT,
    onEndReached() {
      if (rowCount < items.length) setPaging({ resetKey, rowCount: rowCount + PAGE_SIZE });
    },
  };
}

/**
 * Returns a stably sorted copy of `items`, computing each sort value once.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => string | number} getSortValue
 * @returns {Item[]}
 */
export function sortByValue(items, getSortValue) {
  return items
    .map((item) => ({ item, value: getSortValue(item) }))
    .sort((first, second) => {
      if (first.value === second.value) return 0;
      return first.value < second.value ? -1 : 1;
    })
    .map(({ item }) => item);
}

function findInsertionIndex(sortedItems, item, compareItems) {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(sortedItems[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Merges two sorted arrays. It compares by binary search, so a few new items cost few comparisons.
 * @template Item
 * @param {readonly Item[]} sortedItems
 * @param {readonly Item[]} sortedNewItems
 * @param {(first: Item, second: Item) => number} compareItems
 * @returns {Item[]}
 */
export function mergeSortedItems(sortedItems, sortedNewItems, compareItems) {
  const mergedItems = [];
  let index = 0;
  for (const newItem of sortedNewItems) {
    const insertionIndex = findInsertionIndex(sortedItems, newItem, compareItems);
    for (; index < insertionIndex; index += 1) mergedItems.push(sortedItems[index]);
    mergedItems.push(newItem);
  }
  return mergedItems.concat(sortedItems.slice(index));
}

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

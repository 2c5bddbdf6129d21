/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    batches.push(items.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}

/** Equivalent to `items.toSorted(compare).slice(0, count)`, in linear time for a small `count`. */
export function selectTopItems<Item>(
  items: readonly Item[],
  count: number,
  compare: (first: Item, second: Item) => number,
): Item[] {
  let topItems: Item[] = [];
  for (const item of items) {
    const lastItem = topItems[count - 1];
    if (lastItem === undefined || compare(item, lastItem) < 0) {
      topItems = [...topItems, item].sort(compare).slice(0, count);
    }
  }
  return topItems;
}

/** Returns the first item with the highest score. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item, index: number) => number,
): Item | undefined {
  let maximum: { item: Item; score: number } | undefined;
  for (const [index, item] of items.entries()) {
    const score = getScore(item, index);
    if (maximum === undefined || score > maximum.score) {
      maximum = { item, score };
    }
  }
  return maximum?.item;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits `items` wherever the key changes. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group?.[0] !== undefined && getKey(group[0]) === getKey(item)) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

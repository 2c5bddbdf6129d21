import { compareText } from '@inventory/core';
import type { InventoryEntry } from './inventoryEntries';

export const SORT_ORDERS = ['highest_value', 'lowest_value', 'newest', 'oldest', 'name'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type EntryComparator = (first: InventoryEntry, second: InventoryEntry) => number;

const { MAX_SAFE_INTEGER } = Number;

// A value with no exchange rate is not comparable, so it is last in both value orders.
const COMPARATOR_BY_SORT_ORDER: Record<SortOrder, EntryComparator> = {
  highest_value: (first, second) => (second.homeValueMinor ?? -1) - (first.homeValueMinor ?? -1),
  lowest_value: (first, second) =>
    (first.homeValueMinor ?? MAX_SAFE_INTEGER) - (second.homeValueMinor ?? MAX_SAFE_INTEGER),
  newest: (first, second) => compareText(second.asset.purchaseDate, first.asset.purchaseDate),
  oldest: (first, second) => compareText(first.asset.purchaseDate, second.asset.purchaseDate),
  name: (first, second) => compareText(first.nameKey, second.nameKey),
};

/** Ties are ordered by name and then by ID, so that every device shows the same order. */
export function sortEntries(
  entries: readonly InventoryEntry[],
  sortOrder: SortOrder,
): InventoryEntry[] {
  const compareEntries = COMPARATOR_BY_SORT_ORDER[sortOrder];
  return [...entries].sort(
    (first, second) =>
      compareEntries(first, second) ||
      compareText(first.nameKey, second.nameKey) ||
      compareText(first.asset.id, second.asset.id),
  );
}

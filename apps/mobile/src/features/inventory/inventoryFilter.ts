import { compareText, type Category, type PurchaseSource } from '@inventory/core';
import { createRoomKey, type InventoryEntry } from './inventoryEntries';
import { parseSearchTerms } from './searchText';

/** An entry has to match every field. An empty array matches every entry. */
export type InventoryFilter = {
  query: string;
  categories: Category[];
  sources: PurchaseSource[];
  /** Null selects the assets that have no room. */
  rooms: (string | null)[];
};

export const EMPTY_FILTER: InventoryFilter = { query: '', categories: [], sources: [], rooms: [] };

export function hasSelectedOptions({ categories, sources, rooms }: InventoryFilter): boolean {
  return categories.length > 0 || sources.length > 0 || rooms.length > 0;
}

function isAllowed<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

/** Retains the order of `entries`, so that a keystroke needs no sort. */
export function filterEntries(
  entries: readonly InventoryEntry[],
  { query, categories, sources, rooms }: InventoryFilter,
): InventoryEntry[] {
  const searchTerms = parseSearchTerms(query);
  const roomKeys = rooms.map(createRoomKey);
  return entries.filter(
    ({ asset, purchase, roomKey, searchText }) =>
      searchTerms.every((term) => searchText.includes(term)) &&
      isAllowed(categories, asset.category) &&
      isAllowed(sources, purchase?.source) &&
      isAllowed(roomKeys, roomKey),
  );
}

/**
 * Returns one spelling of each room, in alphabetical order.
 * @param selectedRooms - Listed even when no entry has them, so that they can be deselected.
 */
export function listRooms(
  entries: readonly InventoryEntry[],
  selectedRooms: InventoryFilter['rooms'],
): string[] {
  const roomByKey = new Map<string, string | null>();
  entries.forEach(({ asset, roomKey }) => roomByKey.set(roomKey, asset.room));
  selectedRooms.forEach((room) => roomByKey.set(createRoomKey(room), room));
  return [...roomByKey]
    .sort(([firstKey], [secondKey]) => compareText(firstKey, secondKey))
    .map(([, room]) => room)
    .filter((room) => room !== null);
}

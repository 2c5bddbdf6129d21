import {
  convertCurrency,
  convertToEpochDay,
  createNameKey,
  createValueFunction,
  isActiveAsset,
  type Asset,
  type AssetValue,
  type CalendarDate,
  type CurrencyConversion,
  type PricedAsset,
  type Purchase,
} from '@inventory/core';
import { createSearchText } from './searchText';

/** An active asset with everything that sorting, filtering and its row derive from it. */
export type InventoryEntry = {
  asset: PricedAsset;
  purchase: Purchase | undefined;
  currency: string;
  value: AssetValue;
  /** The total value in the home currency, or undefined when `currency` has no exchange rate. */
  homeValueMinor: number | undefined;
  nameKey: string;
  roomKey: string;
  searchText: string;
};

type EntryCache = {
  listEntries: (
    assets: readonly Asset[],
    purchaseById: ReadonlyMap<string, Purchase>,
  ) => InventoryEntry[];
};

/** Rooms that differ only in case or accents share a key. No room has the empty key. */
export function createRoomKey(room: string | null): string {
  return room === null ? '' : createNameKey(room);
}

/** An entry retains its identity for as long as its asset and its purchase retain theirs. */
export function createEntryCache(
  today: CalendarDate,
  { homeCurrency, exchangeRates }: CurrencyConversion,
): EntryCache {
  const epochDay = convertToEpochDay(today);
  const entryByAsset = new WeakMap<Asset, InventoryEntry>();

  function createEntry(asset: PricedAsset, purchase: Purchase | undefined): InventoryEntry {
    const { currency } = asset;
    const value = createValueFunction(asset)(epochDay);
    const totalValue = { amountMinor: value.totalValueMinor, currency };
    return {
      asset,
      purchase,
      currency,
      value,
      homeValueMinor: convertCurrency(totalValue, homeCurrency, exchangeRates),
      nameKey: createNameKey(asset.name),
      roomKey: createRoomKey(asset.room),
      searchText: createSearchText(asset, purchase),
    };
  }

  function getEntry(asset: PricedAsset, purchase: Purchase | undefined): InventoryEntry {
    let entry = entryByAsset.get(asset);
    if (!entry || entry.purchase !== purchase) {
      entry = createEntry(asset, purchase);
      entryByAsset.set(asset, entry);
    }
    return entry;
  }

  return {
    listEntries: (assets, purchaseById) =>
      assets
        .filter(isActiveAsset)
        .map((asset) => getEntry(asset, purchaseById.get(asset.purchaseId))),
  };
}

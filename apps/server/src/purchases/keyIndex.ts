import { convertToEpochDay } from '@inventory/core';
import type { CleanOrder } from './cleanOrder';
import type { IngestionState } from './ingestionState';
import { DATE_TOLERANCE_DAYS, hasItemKeys, hasShortId } from './orderKeys';
import type { KnownOrder } from './purchaseTables';

/** The stored keys together with those that the batch has planned so far. */
export type KeyIndex = {
  /** Returns the known order of which `order` is a copy, in constant time. */
  findOrder: (order: CleanOrder) => KnownOrder | undefined;
  /** Returns true also when only another part of `order` is known, from a file. */
  hasOrder: (order: CleanOrder) => boolean;
  addOrder: (knownOrder: KnownOrder) => void;
  /** Returns false if the index already has `itemKey`. */
  addItemKey: (itemKey: string) => boolean;
  listAddedItemKeys: () => string[];
};

function createDatedKey(orderKey: string, epochDay: number | null): string {
  return `${orderKey}:${epochDay ?? 'undated'}`;
}

/** An order with a short ID matches one from the same or an adjacent day, or one with no date. */
function listMatchingKeys(order: CleanOrder): string[] {
  if (!hasShortId(order) || order.orderDate === null) {
    return [order.orderKey];
  }
  const epochDay = convertToEpochDay(order.orderDate);
  const epochDays = [
    epochDay,
    epochDay - DATE_TOLERANCE_DAYS,
    epochDay + DATE_TOLERANCE_DAYS,
    null,
  ];
  return epochDays.map((matchingDay) => createDatedKey(order.orderKey, matchingDay));
}

export function createKeyIndex({ knownOrders, knownItemKeys }: IngestionState): KeyIndex {
  const allOrders = new Map<string, KnownOrder>();
  const ordersWithoutItemKeys = new Map<string, KnownOrder>();
  const storedItemKeys = new Set(knownItemKeys);
  const addedItemKeys = new Set<string>();

  function addOrder(order: KnownOrder): void {
    const epochDay = order.orderDate === null ? null : convertToEpochDay(order.orderDate);
    for (const key of [order.orderKey, createDatedKey(order.orderKey, epochDay)]) {
      allOrders.set(key, order);
      if (!order.hasItemKeys) {
        ordersWithoutItemKeys.set(key, order);
      } else if (ordersWithoutItemKeys.get(key)?.purchaseId === order.purchaseId) {
        // The order's review card has been replaced by items with keys.
        ordersWithoutItemKeys.delete(key);
      }
    }
  }

  function findOrder(order: CleanOrder): KnownOrder | undefined {
    // Two files can each list a part of an order. Their item keys decide what is a duplicate.
    const candidates = hasItemKeys(order) ? ordersWithoutItemKeys : allOrders;
    return listMatchingKeys(order)
      .map((key) => candidates.get(key))
      .find((knownOrder) => knownOrder !== undefined);
  }

  function hasOrder(order: CleanOrder): boolean {
    return listMatchingKeys(order).some((key) => allOrders.has(key));
  }

  function addItemKey(itemKey: string): boolean {
    const isNew = !storedItemKeys.has(itemKey) && !addedItemKeys.has(itemKey);
    if (isNew) {
      addedItemKeys.add(itemKey);
    }
    return isNew;
  }

  knownOrders.forEach(addOrder);
  return { addOrder, findOrder, hasOrder, addItemKey, listAddedItemKeys: () => [...addedItemKeys] };
}

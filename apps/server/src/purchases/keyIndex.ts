import { groupBy } from '@inventory/core';
import type { CleanOrder } from './cleanOrder';
import type { IngestionState } from './ingestionState';
import { hasItemKeys, isSameDate } from './orderKeys';
import type { KnownOrder } from './purchaseTables';

/** The stored keys together with those that the batch has planned so far. */
export type KeyIndex = {
  /** Returns the known order of which `order` is a copy. */
  findOrder: (order: CleanOrder) => KnownOrder | undefined;
  addOrder: (knownOrder: KnownOrder) => void;
  /** Returns false if the index already has `itemKey`. */
  addItemKey: (itemKey: string) => boolean;
  listAddedItemKeys: () => string[];
};

function isCopyOf(order: CleanOrder, knownOrder: KnownOrder): boolean {
  // Two files can each list a part of an order. Their item keys decide what is a duplicate.
  if (knownOrder.hasItemKeys && hasItemKeys(order)) {
    return false;
  }
  return !knownOrder.hasShortId || isSameDate(order.orderDate, knownOrder.orderDate);
}

export function createKeyIndex({ knownOrders, knownItemKeys }: IngestionState): KeyIndex {
  const ordersByKey = groupBy(knownOrders, ({ orderKey }) => orderKey);
  const storedItemKeys = new Set(knownItemKeys);
  const addedItemKeys = new Set<string>();
  return {
    findOrder: (order) =>
      ordersByKey.get(order.orderKey)?.findLast((knownOrder) => isCopyOf(order, knownOrder)),
    addOrder(knownOrder) {
      const orders = ordersByKey.get(knownOrder.orderKey) ?? [];
      orders.push(knownOrder);
      ordersByKey.set(knownOrder.orderKey, orders);
    },
    addItemKey(itemKey) {
      const isNew = !storedItemKeys.has(itemKey) && !addedItemKeys.has(itemKey);
      if (isNew) {
        addedItemKeys.add(itemKey);
      }
      return isNew;
    },
    listAddedItemKeys: () => [...addedItemKeys],
  };
}

import {
  createNameKey,
  createPaymentIndex,
  groupBy,
  type Asset,
  type Category,
} from '@inventory/core';
import { isAnyOf } from '../database/isAnyOf';
import { readRows } from '../sync/readRows';
import type { UserScope } from '../sync/userTransaction';
import type { CleanOrder } from './cleanOrder';
import { listKnownItemKeys } from './knownItemRepository';
import { listKnownOrders } from './knownOrderRepository';
import { listKnownReversals } from './knownReversalRepository';
import { listPayments } from './purchaseRepository';
import type { KnownOrder, KnownReversal } from './purchaseTables';

/** The stored data on which the plan for a batch depends. */
export type IngestionState = {
  knownOrders: readonly KnownOrder[];
  knownItemKeys: readonly string[];
  reversalsByOrderKey: ReadonlyMap<string, KnownReversal[]>;
  /** Only the cards that are still in review: the user's decision on any other one is final. */
  placeholderByPurchaseId: ReadonlyMap<string, Asset>;
  paymentIndex: ReadonlySet<string>;
  categoryByNameKey: ReadonlyMap<string, Category>;
};

async function readPendingPlaceholders(
  scope: UserScope,
  knownOrders: readonly KnownOrder[],
): Promise<Asset[]> {
  const assetIds = knownOrders.flatMap(({ placeholderAssetId }) => placeholderAssetId ?? []);
  if (assetIds.length === 0) {
    return [];
  }
  const assets = await readRows(scope, 'assets', isAnyOf('id', assetIds));
  return assets.filter(({ status }) => status === 'pending_review');
}

/** Runs a fixed number of queries, and reads only the rows that `orders` can match. */
export async function readIngestionState(
  scope: UserScope,
  orders: readonly CleanOrder[],
): Promise<IngestionState> {
  const orderKeys = orders.map(({ orderKey }) => orderKey);
  const totalsMinor = orders.flatMap(({ totalMinor }) => totalMinor ?? []);
  const items = orders.flatMap((order) => order.items);
  const itemKeys = items.flatMap(({ itemKey }) => itemKey ?? []);
  const nameKeys = items.map(({ name }) => createNameKey(name));

  const knownOrders = await listKnownOrders(scope, orderKeys);
  const reversals = await listKnownReversals(scope, orderKeys);
  const placeholders = await readPendingPlaceholders(scope, knownOrders);
  const corrections = await readRows(scope, 'categoryCorrections', isAnyOf('id', nameKeys));
  return {
    knownOrders,
    knownItemKeys: await listKnownItemKeys(scope, itemKeys),
    reversalsByOrderKey: groupBy(reversals, ({ orderKey }) => orderKey),
    placeholderByPurchaseId: new Map(placeholders.map((asset) => [asset.purchaseId, asset])),
    paymentIndex: createPaymentIndex(await listPayments(scope, totalsMinor)),
    categoryByNameKey: new Map(corrections.map(({ id, category }) => [id, category])),
  };
}

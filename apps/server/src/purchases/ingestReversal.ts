import { randomUUID } from 'node:crypto';
import { addDays, type Asset } from '@inventory/core';
import { getUserDate } from '../accounts/userDate';
import { isAnyOf } from '../database/isAnyOf';
import type { Dependencies } from '../dependencies';
import { readRows } from '../sync/readRows';
import type { UserTransaction } from '../sync/userTransaction';
import { writeRowChanges } from '../sync/writeRowChanges';
import { cleanOrder, type CleanOrder } from './cleanOrder';
import type { IncomingOrder } from './incomingOrder';
import { listKnownOrders } from './knownOrderRepository';
import { insertKnownReversal, listKnownReversals } from './knownReversalRepository';
import { createComparisonKey, DATE_TOLERANCE_DAYS, isSameDate } from './orderKeys';
import type { KnownReversal } from './purchaseTables';
import { applyReversal } from './reversalRules';

export type ReversalResult = {
  outcome: 'possible_return' | 'unmatched_reversal' | 'already_imported';
  /** The assets that were sent to review. */
  assets: Asset[];
  /** Present when the reversal was stored for an order that has not arrived. */
  unmatchedReversalId?: string;
};

function createReversal({ orderKey, orderDate, totalMinor, items }: CleanOrder): KnownReversal {
  const itemNameKeys = items.map(({ name }) => createComparisonKey(name)).sort();
  return { id: randomUUID(), orderKey, reversalDate: orderDate, totalMinor, itemNameKeys };
}

function isSameReversal(first: KnownReversal, second: KnownReversal): boolean {
  return (
    first.totalMinor === second.totalMinor &&
    isSameDate(first.reversalDate, second.reversalDate) &&
    first.itemNameKeys.join() === second.itemNameKeys.join()
  );
}

async function listReversedAssets(
  transaction: UserTransaction,
  reversal: KnownReversal,
): Promise<Asset[]> {
  const reversedAssets: Asset[] = [];
  for (const order of await listKnownOrders(transaction, [reversal.orderKey])) {
    const assets = await readRows(transaction, 'assets', isAnyOf('purchaseId', [order.purchaseId]));
    reversedAssets.push(...applyReversal(reversal, order, assets));
  }
  return reversedAssets;
}

/**
 * Sends the items of a refunded or cancelled order to review, now or when that order arrives.
 * A copy of an earlier reversal changes nothing, so the user's answer to the first one stands.
 */
export async function ingestReversal(
  { clock }: Pick<Dependencies, 'clock'>,
  transaction: UserTransaction,
  reversedOrder: IncomingOrder,
): Promise<ReversalResult> {
  if (reversedOrder.transactionId === null) {
    return { outcome: 'unmatched_reversal', assets: [] };
  }
  const maxDate = addDays(getUserDate(transaction.user, clock.getNow()), DATE_TOLERANCE_DAYS);
  const reversal = createReversal(cleanOrder(reversedOrder, maxDate));
  const knownReversals = await listKnownReversals(transaction, [reversal.orderKey]);
  if (knownReversals.some((knownReversal) => isSameReversal(knownReversal, reversal))) {
    return { outcome: 'already_imported', assets: [] };
  }
  const assets = await listReversedAssets(transaction, reversal);
  await insertKnownReversal(transaction, reversal);
  await writeRowChanges(transaction, { upserts: { assets } });
  return assets.length > 0
    ? { outcome: 'possible_return', assets }
    : { outcome: 'unmatched_reversal', assets, unmatchedReversalId: reversal.id };
}

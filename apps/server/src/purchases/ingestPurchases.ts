import { setImmediate } from 'node:timers/promises';
import { addDays, createSnapshot, splitIntoBatches, type CalendarDate } from '@inventory/core';
import { getUserDate } from '../accounts/userDate';
import { getUser } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { markReversalAsMatched } from '../inboundMessages/emailActivityRepository';
import type { UserScope, UserTransaction } from '../sync/userTransaction';
import { writeRowChanges } from '../sync/writeRowChanges';
import { cleanOrder, type CleanOrder } from './cleanOrder';
import {
  listAddedAssets,
  type IncomingOrder,
  type OrderBatch,
  type OrderResult,
} from './incomingOrder';
import { readIngestionState } from './ingestionState';
import { insertKnownItems } from './knownItemRepository';
import { upsertKnownOrders } from './knownOrderRepository';
import { DATE_TOLERANCE_DAYS } from './orderKeys';
import { planIngestion, type IngestionPlan } from './planIngestion';
import type { OrderPlan } from './planOrder';
import { addGmailLink } from './purchaseRepository';

/** Other requests are served between two chunks of a large file's orders. */
const ORDERS_PER_CHUNK = 2000;

export type IngestionDependencies = Pick<Dependencies, 'clock' | 'rateTable'>;

async function cleanAllOrders(
  orders: readonly IncomingOrder[],
  maxDate: CalendarDate,
): Promise<CleanOrder[]> {
  const cleanOrders: CleanOrder[] = [];
  for (const chunk of splitIntoBatches(orders, ORDERS_PER_CHUNK)) {
    cleanOrders.push(...chunk.map((order) => cleanOrder(order, maxDate)));
    await setImmediate();
  }
  return cleanOrders;
}

async function createPlan(
  { clock, rateTable }: IngestionDependencies,
  scope: UserScope,
  { orders, ...options }: OrderBatch,
  today: CalendarDate,
): Promise<IngestionPlan> {
  const maxDate = addDays(today, DATE_TOLERANCE_DAYS);
  const cleanOrders = await cleanAllOrders(orders, maxDate);
  return planIngestion(cleanOrders, await readIngestionState(scope, cleanOrders), {
    ...options,
    exchangeRates: rateTable.getRates(),
    createdAt: clock.getNow().toISOString(),
  });
}

async function writeOrders(
  transaction: UserTransaction,
  orderPlans: readonly OrderPlan[],
  today: CalendarDate,
): Promise<void> {
  const purchases = orderPlans.flatMap(({ newPurchase }) => newPurchase ?? []);
  const assets = orderPlans.flatMap(
    ({ result, discardedPlaceholder }) => discardedPlaceholder ?? listAddedAssets(result),
  );
  const snapshots = assets
    .filter((asset) => asset.manualValueMinor !== null || asset.marketPriceMinor !== null)
    .map((asset) => createSnapshot(asset.id, today, asset));
  const knownOrders = orderPlans.flatMap(({ knownOrder }) => knownOrder ?? []);

  await writeRowChanges(transaction, { upserts: { purchases, assets, snapshots } });
  await upsertKnownOrders(transaction, knownOrders);
}

async function writePlan(
  transaction: UserTransaction,
  { orderPlans, addedItemKeys }: IngestionPlan,
  { gmailLink, importId }: OrderBatch,
  today: CalendarDate,
): Promise<void> {
  for (const chunk of splitIntoBatches(orderPlans, ORDERS_PER_CHUNK)) {
    await writeOrders(transaction, chunk, today);
  }
  await insertKnownItems(transaction, addedItemKeys, importId ?? null);
  for (const match of orderPlans.flatMap(({ reversalMatches }) => reversalMatches ?? [])) {
    await markReversalAsMatched(transaction, match.reversalId, match.assets.length);
  }
  if (gmailLink) {
    const purchaseIds = orderPlans.flatMap(({ purchaseId }) => purchaseId ?? []);
    await addGmailLink(transaction, purchaseIds, gmailLink);
  }
}

/**
 * Stores the orders of an automatic source. No other code deduplicates, skips items or selects
 * `active` or `pending_review`. Returns one result per order, in the sequence of `batch.orders`.
 * The transaction's lock on the user serializes copies of an order that arrive concurrently.
 */
export async function ingestPurchases(
  dependencies: IngestionDependencies,
  transaction: UserTransaction,
  batch: OrderBatch,
): Promise<OrderResult[]> {
  const today = getUserDate(transaction.user, dependencies.clock.getNow());
  const plan = await createPlan(dependencies, transaction, batch, today);
  await writePlan(transaction, plan, batch, today);
  return plan.orderPlans.map(({ result }) => result);
}

/** Returns what `ingestPurchases` would return, and stores nothing. */
export async function previewPurchases(
  dependencies: IngestionDependencies & Pick<Dependencies, 'database'>,
  userId: string,
  batch: OrderBatch,
): Promise<OrderResult[]> {
  const { database, clock } = dependencies;
  const today = getUserDate(await getUser(database, userId), clock.getNow());
  const plan = await createPlan(dependencies, { database, userId }, batch, today);
  return plan.orderPlans.map(({ result }) => result);
}

import { createSnapshot, splitIntoBatches, type CalendarDate } from '@inventory/core';
import type { Dependencies } from '../dependencies';
import { runUserTransaction, type UserTransaction } from '../sync/userTransaction';
import { writeRowChanges } from '../sync/writeRowChanges';
import { findMarketPrices, type MarketPriceDependencies } from './marketPriceService';
import { selectPriceUpdate } from './priceUpdate';
import {
  listAssetPriceStates,
  updateMarketPrices,
  type AssetPriceState,
} from './valuationRepository';

/** Bounds the time for which one transaction blocks the user's own writes. */
const UPDATE_BATCH_SIZE = 1000;

type Revaluation = { userId: string; today: CalendarDate; afterSyncVersion: number };

async function saveMarketPrices(
  transaction: UserTransaction,
  assets: readonly AssetPriceState[],
  today: CalendarDate,
): Promise<void> {
  const updatedAssets = await updateMarketPrices(transaction, assets, today);
  const snapshots = updatedAssets.map((asset) =>
    createSnapshot(asset.id, asset.snapshotDate, asset),
  );
  await writeRowChanges(transaction, { upserts: { snapshots } });
}

/**
 * Refreshes the market prices of the user's assets that were written after `afterSyncVersion`.
 * An asset that is edited in the meantime is skipped; that edit makes it due for a price check.
 */
export async function revalueAssets(
  dependencies: MarketPriceDependencies & Pick<Dependencies, 'database'>,
  { userId, today, afterSyncVersion }: Revaluation,
): Promise<void> {
  const { database } = dependencies;
  const assets = await listAssetPriceStates({ database, userId }, afterSyncVersion);
  const prices = await findMarketPrices(dependencies, assets, today);
  const changedAssets = assets.flatMap((asset, index) => {
    const update = selectPriceUpdate(asset, prices[index], today);
    return update ? { ...asset, ...update } : [];
  });
  for (const batch of splitIntoBatches(changedAssets, UPDATE_BATCH_SIZE)) {
    await runUserTransaction(database, userId, (transaction) =>
      saveMarketPrices(transaction, batch, today),
    );
  }
}

import {
  ASSET_DEFAULTS,
  compareText,
  selectExportAssets,
  type Asset,
  type PricedAsset,
  type Purchase,
  type Snapshot,
} from '@inventory/core';
import type { ExportRows } from './exportRepository';
import type { ExportTask } from './exportTask';

export type ExportEntry<Row extends Asset = PricedAsset> = { asset: Row; purchase: Purchase };

export const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

/** Sorts by name and then by ID, so that every export of the same assets has the same order. */
function createEntries<Row extends Asset>(
  assets: readonly Row[],
  purchases: readonly Purchase[],
): ExportEntry<Row>[] {
  const purchaseById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
  return assets
    .toSorted(
      (first, second) =>
        NAME_COLLATOR.compare(first.name, second.name) || compareText(first.id, second.id),
    )
    .map((asset) => {
      const purchase = purchaseById.get(asset.purchaseId);
      if (!purchase) {
        throw new Error(`Purchase not found: purchaseId=${asset.purchaseId}`);
      }
      return { asset, purchase };
    });
}

/** Gives each asset the manual value and market price of its latest snapshot in `snapshots`. */
function restoreOverrides(assets: PricedAsset[], snapshots: readonly Snapshot[]): PricedAsset[] {
  const latestSnapshotByAssetId = new Map(
    snapshots
      .toSorted((first, second) => compareText(first.date, second.date))
      .map((snapshot) => [snapshot.assetId, snapshot]),
  );
  return assets.map((asset) => {
    const { manualValueMinor, marketPriceMinor, marketPriceDate } =
      latestSnapshotByAssetId.get(asset.id) ?? ASSET_DEFAULTS;
    // A snapshot does not record the source of its market price.
    const marketPriceSource =
      marketPriceDate === asset.marketPriceDate ? asset.marketPriceSource : null;
    return { ...asset, manualValueMinor, marketPriceMinor, marketPriceDate, marketPriceSource };
  });
}

/** Returns the assets that the request selects, with the valuation inputs of its date. */
export function listScopedEntries({ request, rows, today }: ExportTask): ExportEntry[] {
  const date = request.lossDate ?? today;
  const assets = selectExportAssets(rows.assets, request.scope, date);
  const datedAssets = date < today ? restoreOverrides(assets, rows.snapshots) : assets;
  return createEntries(datedAssets, rows.purchases);
}

/** Returns every asset, whatever its status. */
export function listAllEntries({ assets, purchases }: ExportRows): ExportEntry<Asset>[] {
  return createEntries(assets, purchases);
}

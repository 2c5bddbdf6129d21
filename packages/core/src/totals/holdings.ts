import { groupBy } from '../collections';
import { convertToEpochDay } from '../dates';
import {
  getDisposalDate,
  isAcceptedAsset,
  type Asset,
  type PricedAsset,
  type Snapshot,
} from '../inventory';
import { createHistoricalValueFunction, type ValueFunction } from '../valuation';

export type InventoryHistory = { assets: readonly Asset[]; snapshots: readonly Snapshot[] };

/** An asset with its period of ownership: from `purchaseDay` until the day before `disposalDay`. */
export type Holding = {
  asset: PricedAsset;
  currency: string;
  purchaseDay: number;
  /** Infinity for an active asset. */
  disposalDay: number;
  calculateValue: ValueFunction;
};

export function listHoldings({ assets, snapshots }: InventoryHistory): Holding[] {
  const snapshotsByAssetId = groupBy(snapshots, (snapshot) => snapshot.assetId);
  return assets.filter(isAcceptedAsset).map((asset) => {
    const disposalDate = getDisposalDate(asset);
    return {
      asset,
      currency: asset.currency,
      purchaseDay: convertToEpochDay(asset.purchaseDate),
      disposalDay: disposalDate === null ? Infinity : convertToEpochDay(disposalDate),
      calculateValue: createHistoricalValueFunction(asset, snapshotsByAssetId.get(asset.id)),
    };
  });
}

/** Returns the total value of `holding` at the end of `epochDay`, or 0 if it was not owned then. */
export function calculateOwnedValue(holding: Holding, epochDay: number): number {
  const isOwned = holding.purchaseDay <= epochDay && epochDay < holding.disposalDay;
  return isOwned ? holding.calculateValue(epochDay).totalValueMinor : 0;
}

/** Returns minor units of the one currency that all of `holdings` have. */
export function sumOwnedValues(holdings: readonly Holding[], epochDay: number): number {
  let sumMinor = 0;
  for (const holding of holdings) {
    sumMinor += calculateOwnedValue(holding, epochDay);
  }
  return sumMinor;
}

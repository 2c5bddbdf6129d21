import { groupBy } from '../collections';
import { isAcceptedAsset, type Asset, type PricedAsset } from '../inventory';
import { calculateAmountPaid } from './inventoryTotals';
import { sumMoney, type CurrencyConversion, type MoneyTotal } from './moneyTotal';

export type SpendingGroup<Key> = { key: Key; total: MoneyTotal; assets: PricedAsset[] };

/** Spending counts active, sold and removed assets, except returned ones, which were refunded. */
export function isCountedAsSpending(asset: Asset): asset is PricedAsset {
  return isAcceptedAsset(asset) && asset.removalReason !== 'returned';
}

export function sumSpending(assets: readonly Asset[], conversion: CurrencyConversion): MoneyTotal {
  return sumMoney(assets.filter(isCountedAsSpending), calculateAmountPaid, conversion);
}

/** Returns the amount spent per key, largest first. */
export function groupSpending<Key>(
  assets: readonly Asset[],
  getKey: (asset: PricedAsset) => Key,
  conversion: CurrencyConversion,
): SpendingGroup<Key>[] {
  const assetsByKey = groupBy(assets.filter(isCountedAsSpending), getKey);
  const groups = Array.from(assetsByKey, ([key, groupAssets]) => ({
    key,
    total: sumMoney(groupAssets, calculateAmountPaid, conversion),
    assets: groupAssets,
  }));
  return groups.sort((first, second) => second.total.amountMinor - first.total.amountMinor);
}

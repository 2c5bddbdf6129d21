import type { Category } from '../categories/category';
import type { CalendarDate } from '../dates';
import type { PricedAsset, Purchase } from '../inventory';
import { compareText, normalizeMerchant } from '../text';
import type { CurrencyConversion } from './moneyTotal';
import { groupSpending, type SpendingGroup } from './spending';
import { getIntervalStart, type IntervalUnit } from './spendingPeriod';

type PurchaseById = ReadonlyMap<string, Purchase>;

/** Identifies one group of a spending breakdown. */
export type SpendingFilter =
  | { type: 'category'; category: Category }
  | { type: 'merchant'; merchant: string | null }
  | { type: 'interval'; unit: IntervalUnit; startDate: CalendarDate };

function getMerchant(asset: PricedAsset | undefined, purchaseById: PurchaseById): string | null {
  return (asset && purchaseById.get(asset.purchaseId)?.merchant) ?? null;
}

/** Returns a function that normalizes each spelling of a merchant only once. */
function createMerchantKeyGetter(purchaseById: PurchaseById): (asset: PricedAsset) => string {
  const keyByMerchant = new Map<string | null, string>();
  return (asset) => {
    const merchant = getMerchant(asset, purchaseById);
    const key = keyByMerchant.get(merchant) ?? normalizeMerchant(merchant);
    keyByMerchant.set(merchant, key);
    return key;
  };
}

/** Groups by category or merchant, largest first, or by month, newest first. */
export function calculateSpendingBreakdown(
  assets: readonly PricedAsset[],
  purchaseById: PurchaseById,
  type: SpendingFilter['type'],
  conversion: CurrencyConversion,
): SpendingGroup<SpendingFilter>[] {
  switch (type) {
    case 'category': {
      const groups = groupSpending(assets, ({ category }) => category, conversion);
      return groups.map((group) => ({ ...group, key: { type, category: group.key } }));
    }
    case 'merchant': {
      const getKey = createMerchantKeyGetter(purchaseById);
      return groupSpending(assets, getKey, conversion).map((group) => ({
        ...group,
        key: { type, merchant: getMerchant(group.assets[0], purchaseById) },
      }));
    }
    case 'interval': {
      const getKey = (asset: PricedAsset): string => getIntervalStart(asset.purchaseDate, 'month');
      return groupSpending(assets, getKey, conversion)
        .sort((first, second) => compareText(second.key, first.key))
        .map((group) => ({ ...group, key: { type, unit: 'month', startDate: group.key } }));
    }
  }
}

/** Returns the assets of the group that `filter` identifies. */
export function filterSpendingAssets(
  assets: readonly PricedAsset[],
  purchaseById: PurchaseById,
  filter: SpendingFilter,
): PricedAsset[] {
  switch (filter.type) {
    case 'category':
      return assets.filter(({ category }) => category === filter.category);
    case 'merchant': {
      const getKey = createMerchantKeyGetter(purchaseById);
      const merchantKey = normalizeMerchant(filter.merchant);
      return assets.filter((asset) => getKey(asset) === merchantKey);
    }
    case 'interval':
      return assets.filter(
        ({ purchaseDate }) => getIntervalStart(purchaseDate, filter.unit) === filter.startDate,
      );
  }
}

import { countDaysBetween, isPricedAsset, type Asset, type CalendarDate } from '@inventory/core';
import { DATE_TOLERANCE_DAYS } from './orderKeys';
import type { KnownOrder, KnownReversal, OrderedItem } from './purchaseTables';

const MAX_RETURN_PERIOD_DAYS = 180;

function isInReturnPeriod(
  orderDate: CalendarDate | null,
  reversalDate: CalendarDate | null,
): boolean {
  if (orderDate === null || reversalDate === null) {
    return true;
  }
  const dayCount = countDaysBetween(orderDate, reversalDate);
  return dayCount >= -DATE_TOLERANCE_DAYS && dayCount <= MAX_RETURN_PERIOD_DAYS;
}

/** Either message can truncate a name, so a prefix matches when no name is equal. */
function findNamedItems(items: readonly OrderedItem[], nameKey: string): OrderedItem[] {
  const equalItems = items.filter((item) => item.nameKey === nameKey);
  return equalItems.length > 0
    ? equalItems
    : items.filter((item) => item.nameKey.startsWith(nameKey) || nameKey.startsWith(item.nameKey));
}

/** An asset without a price or date cannot be marked as returned, and is in review already. */
function isReturnable(asset: Asset): boolean {
  return (asset.status === 'active' || asset.status === 'pending_review') && isPricedAsset(asset);
}

/**
 * Returns the assets that `reversal` sends to review, with their new status: those that it names,
 * or all of them when it names no item of the order.
 * @param order - Has the key of `reversal`. With a short ID, another order can have it too.
 * @param assets - The assets of `order`.
 */
export function applyReversal(
  reversal: KnownReversal,
  order: KnownOrder,
  assets: readonly Asset[],
): Asset[] {
  if (order.hasShortId && !isInReturnPeriod(order.orderDate, reversal.reversalDate)) {
    return [];
  }
  const namedItems = reversal.itemNameKeys.flatMap((key) => findNamedItems(order.items, key));
  const namedAssetIds = new Set(namedItems.map(({ assetId }) => assetId));
  return assets
    .filter(
      (asset) => isReturnable(asset) && (namedItems.length === 0 || namedAssetIds.has(asset.id)),
    )
    .map((asset) => ({ ...asset, status: 'pending_review', reviewReason: 'possible_return' }));
}

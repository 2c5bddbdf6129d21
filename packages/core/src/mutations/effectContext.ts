import type { CalendarDate, Timestamp } from '../dates';
import type { Asset, Purchase } from '../inventory';
import { ValidationError } from '../validation';
import type { ScopedRows } from './mutationScope';

export type EffectContext = {
  rows: ScopedRows;
  createdAt: Timestamp;
  /** The date on which the user made the edit. */
  editDate: CalendarDate;
  /** The latest date that is not in the future. */
  maxDate: CalendarDate;
};

export function getAsset(rows: ScopedRows, assetId: string): Asset {
  const asset = rows.assets.find(({ id }) => id === assetId);
  if (!asset) {
    throw new ValidationError('asset_not_found', `Asset not found: assetId=${assetId}`);
  }
  return asset;
}

/** Omits assets that were deleted, and throws only when all of them were. */
export function getExistingAssets(rows: ScopedRows, assetIds: readonly string[]): Asset[] {
  const requestedIds = new Set(assetIds);
  const assets = rows.assets.filter(({ id }) => requestedIds.has(id));
  if (assets.length === 0) {
    throw new ValidationError('asset_not_found', `No asset found: assetIdCount=${assetIds.length}`);
  }
  return assets;
}

export function getPurchase(rows: ScopedRows, purchaseId: string): Purchase {
  const purchase = rows.purchases.find(({ id }) => id === purchaseId);
  if (!purchase) {
    throw new ValidationError('purchase_not_found', `Purchase not found: purchaseId=${purchaseId}`);
  }
  return purchase;
}

/** An amount entered before another device changed the asset's currency must not be stored. */
export function validateCurrency(asset: Asset, currency: string): void {
  if (currency !== asset.currency) {
    const message = `Expected currency=${asset.currency}: currency=${currency}`;
    throw new ValidationError('currency_mismatch', message, 'currency');
  }
}

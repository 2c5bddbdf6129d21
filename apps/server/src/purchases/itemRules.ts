import {
  ASSET_DEFAULTS,
  convertCurrency,
  createNameKey,
  isPricedAsset,
  REVIEW_CONFIDENCE_THRESHOLD,
  type Asset,
  type Category,
  type ExchangeRates,
  type Money,
  type Purchase,
  type ReviewReason,
} from '@inventory/core';
import { randomUUID } from 'node:crypto';
import type { IncomingItem, SkipReason } from './incomingOrder';

export type PriceFilter = { minimumItemPrice: Money | null; exchangeRates: ExchangeRates };

/** An item with no price, or with no exchange rate, is never below the minimum. */
function isBelowMinimumPrice(
  amountMinor: number | null,
  currency: string,
  { minimumItemPrice, exchangeRates }: PriceFilter,
): boolean {
  if (amountMinor === null || minimumItemPrice === null) {
    return false;
  }
  const price = { amountMinor, currency };
  const convertedMinor = convertCurrency(price, minimumItemPrice.currency, exchangeRates);
  return convertedMinor !== undefined && convertedMinor < minimumItemPrice.amountMinor;
}

export function findSkipReason(
  item: IncomingItem,
  currency: string,
  priceFilter: PriceFilter,
): SkipReason | null {
  if (!item.isPhysical) {
    return 'not_physical';
  }
  return isBelowMinimumPrice(item.unitPriceMinor, currency, priceFilter)
    ? 'below_minimum_price'
    : null;
}

/** An item whose only doubt was its category needs no review once the user has selected one. */
export function applyCategoryCorrection(
  item: IncomingItem,
  categoryByNameKey: ReadonlyMap<string, Category>,
): IncomingItem {
  const category = categoryByNameKey.get(createNameKey(item.name));
  if (!category) {
    return item;
  }
  return item.reviewReason === 'unknown_category'
    ? { ...item, category, confidence: REVIEW_CONFIDENCE_THRESHOLD }
    : { ...item, category };
}

/** A duplicate comes first, because the user discards it and need not correct its fields. */
function findReviewReason(
  item: IncomingItem,
  purchase: Purchase,
  isPossibleDuplicate: boolean,
): ReviewReason | null {
  if (isPossibleDuplicate) {
    return 'possible_duplicate';
  }
  if (item.reviewReason === 'missing_items') {
    return 'missing_items';
  }
  if (item.unitPriceMinor === null) {
    return 'missing_price';
  }
  if (purchase.orderDate === null) {
    return 'missing_date';
  }
  return item.confidence < REVIEW_CONFIDENCE_THRESHOLD
    ? (item.reviewReason ?? 'low_confidence')
    : null;
}

/** Selects `active` or `pending_review`, unless `item.details` has another status that is valid. */
export function createAsset(
  item: IncomingItem,
  purchase: Purchase,
  { isPossibleDuplicate = false } = {},
): Asset {
  const asset: Asset = {
    ...ASSET_DEFAULTS,
    id: randomUUID(),
    purchaseId: purchase.id,
    name: item.name,
    category: item.category,
    quantity: item.quantity,
    unitPriceMinor: item.unitPriceMinor,
    currency: purchase.currency,
    purchaseDate: purchase.orderDate,
    confidence: item.confidence,
    createdAt: purchase.createdAt,
    ...item.details,
  };
  const hasStatedStatus = asset.status !== 'active' && isPricedAsset(asset);
  const reviewReason = findReviewReason(item, purchase, isPossibleDuplicate);
  return reviewReason === null || hasStatedStatus
    ? asset
    : { ...asset, status: 'pending_review', reviewReason };
}

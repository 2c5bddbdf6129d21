import { randomUUID } from 'node:crypto';
import {
  ASSET_DEFAULTS,
  convertCurrency,
  createNameKey,
  getDisposalDate,
  isPricedAsset,
  NO_DISPOSAL,
  REVIEW_CONFIDENCE_THRESHOLD,
  type Asset,
  type Category,
  type ExchangeRates,
  type Money,
  type Purchase,
  type ReviewReason,
} from '@inventory/core';
import type { IncomingItem, SkipReason } from './incomingOrder';
import { cleanLongText } from './storableText';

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
  if (categoryByNameKey.size === 0) {
    return item;
  }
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

/** An asset in review cannot have a sale or a removal, because accepting it makes it active. */
function moveDisposalToNotes(asset: Asset): Asset {
  const disposalDate = getDisposalDate(asset);
  if (disposalDate === null) {
    return asset;
  }
  const disposalNote = `Listed as ${asset.removalReason ?? 'sold'} on ${disposalDate}`;
  return { ...asset, ...NO_DISPOSAL, notes: cleanLongText([disposalNote, asset.notes].join('\n')) };
}

/** A status that a file states is retained, unless the asset lacks the price or date for it. */
function selectStatus(asset: Asset, reviewReason: ReviewReason | null): Asset {
  if (asset.status === 'pending_review' || asset.status === 'discarded') {
    return { ...asset, reviewReason: asset.reviewReason ?? reviewReason ?? 'low_confidence' };
  }
  if (reviewReason === null || (asset.status !== 'active' && isPricedAsset(asset))) {
    return asset;
  }
  return { ...moveDisposalToNotes(asset), status: 'pending_review', reviewReason };
}

export function createAsset(
  item: IncomingItem,
  purchase: Purchase,
  { isPossibleDuplicate = false } = {},
): Asset {
  const asset: Asset = {
    id: randomUUID(),
    purchaseId: purchase.id,
    name: item.name,
    category: item.category,
    unitPriceMinor: item.unitPriceMinor,
    currency: purchase.currency,
    purchaseDate: purchase.orderDate,
    createdAt: purchase.createdAt,
    // Not first, because V8 is several times slower at adding properties after a leading spread.
    ...ASSET_DEFAULTS,
    quantity: item.quantity,
    confidence: item.confidence,
    ...item.details,
  };
  return selectStatus(asset, findReviewReason(item, purchase, isPossibleDuplicate));
}

import {
  IMPORT_FIELD_LABELS,
  type AssetStatus,
  type MarketPriceSource,
  type ReviewReason,
} from '@inventory/core';

/** The importer reads an exported file by these headers and labels. */
export const INVENTORY_CSV_HEADERS = {
  ...IMPORT_FIELD_LABELS,
  status: 'Status',
  isPurchaseDateEstimated: 'Date is approximate',
  orderTotal: 'Order total',
  marketPrice: 'Market price each',
  marketPriceDate: 'Market price date',
  marketPriceSource: 'Market price source',
  removalReason: 'Removal reason',
  removalDate: 'Removal date',
  reviewReason: 'Review reason',
  itemId: 'Item ID',
  purchaseId: 'Purchase ID',
} as const;

export const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

export const STATUS_LABELS: Record<AssetStatus, string> = {
  pending_review: 'In review',
  active: 'Owned',
  sold: 'Sold',
  removed: 'Removed',
  discarded: 'Discarded',
};

export const MARKET_PRICE_SOURCE_LABELS: Record<MarketPriceSource, string> = {
  price_file: 'Price list',
  user: 'You',
};

export const REVIEW_REASON_LABELS: Record<ReviewReason, string> = {
  missing_price: 'No price',
  missing_date: 'No date',
  missing_items: 'No items',
  total_mismatch: 'Total differs',
  unknown_category: 'Unknown category',
  low_confidence: 'Hard to read',
  possible_duplicate: 'Possible duplicate',
  possible_return: 'Possible return',
};

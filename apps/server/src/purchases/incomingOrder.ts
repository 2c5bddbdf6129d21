import type { Asset, ExtractedItem, ExtractionResult, Money } from '@inventory/core';

type DerivedField = 'id' | 'purchaseId' | 'currency' | 'purchaseDate' | 'createdAt';
type ItemField = 'name' | 'quantity' | 'unitPriceMinor' | 'confidence';

export type AssetDetails = Partial<Omit<Asset, DerivedField | ItemField>>;

export type IncomingItem = ExtractedItem & {
  /**
   * Identifies the item across imports, in at most 200 ASCII characters. The item is a duplicate
   * when this key was ingested before or is the ID of one of the user's assets, even a deleted one.
   */
  itemKey?: string;
  /**
   * Fields that a file states. They take precedence over derived values and category corrections.
   * Ingestion cleans their text; the caller validates their dates and amounts.
   */
  details?: AssetDetails;
};

/** An ExtractionResult is one. */
export type IncomingOrder = Pick<
  ExtractionResult,
  'merchant' | 'orderDate' | 'transactionId' | 'currency' | 'totalMinor'
> & { items: IncomingItem[] };

export type GmailLink = { gmailMailboxAddress: string; gmailThreadId: string };

/** The orders of one document or file. None of them is a possible duplicate of another. */
export type OrderBatch = {
  source: 'gmail' | 'forward' | 'file_import';
  orders: IncomingOrder[];
  minimumItemPrice: Money | null;
  gmailLink?: GmailLink;
  /** The UUID by which `undoImport` finds what the batch added. */
  importId?: string;
};

export type SkipReason = 'already_imported' | 'not_physical' | 'below_minimum_price';

export type ItemResult = { outcome: 'added'; asset: Asset } | { outcome: SkipReason };

/** One result per item, in the order's sequence. An order without items has one, for its card. */
export type OrderResult = ItemResult[];

export function listAddedAssets(itemResults: readonly ItemResult[]): Asset[] {
  return itemResults.filter((result) => result.outcome === 'added').map(({ asset }) => asset);
}

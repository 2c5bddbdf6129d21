import type { Settings } from '../accounts';
import type { CalendarDate, Timestamp } from '../dates';
import type { Asset, Attachment, Purchase, RemovalReason } from '../inventory';
import type { Money } from '../money';

export type EditableAssetFields = Pick<
  Asset,
  | 'name'
  | 'category'
  | 'quantity'
  | 'unitPriceMinor'
  | 'currency'
  | 'purchaseDate'
  | 'isPurchaseDateEstimated'
  | 'notes'
  | 'room'
  | 'brand'
  | 'modelNumber'
  | 'serialNumber'
  | 'condition'
  | 'warrantyEndDate'
  | 'replacementCostMinor'
  | 'manualValueMinor'
>;

/** The currency and date of a new asset are those of its purchase. */
export type NewAsset = Partial<Omit<EditableAssetFields, 'currency' | 'purchaseDate'>> &
  Pick<Asset, 'id' | 'name' | 'category'> & {
    unitPriceMinor: number;
    /** True when the user replaced the suggested category, so that it is reused for this name. */
    isCategoryCorrected?: boolean;
  };

export type NewAttachment = Pick<Attachment, 'kind' | 'parentId' | 'fileId' | 'contentType'>;

export type CreatePurchase = {
  type: 'createPurchase';
  purchase: Pick<Purchase, 'id' | 'merchant' | 'transactionId' | 'currency' | 'totalMinor'> & {
    source: 'manual' | 'photo';
    orderDate: CalendarDate;
  };
  assets: NewAsset[];
  attachments: NewAttachment[];
};

export type UpdatePurchase = {
  type: 'updatePurchase';
  purchaseId: string;
  changes: Partial<Pick<Purchase, 'merchant' | 'transactionId'>>;
};

/**
 * `changes` has the changed fields only. An amount is always accompanied by `currency`, and a new
 * `currency` by every amount that the asset has.
 */
export type UpdateAssets = {
  type: 'updateAssets';
  assetIds: string[];
  changes: Partial<EditableAssetFields>;
};

export type DeleteAssets = { type: 'deleteAssets'; assetIds: string[] };

export const REVIEW_DECISIONS = ['accept', 'discard', 'reopen'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

/** `reopen` undoes `accept` and `discard`. */
export type ReviewAssets = { type: 'reviewAssets'; assetIds: string[]; decision: ReviewDecision };

/** `splitAssetId` identifies the new row when `quantity` is less than the asset's quantity. */
export type Disposal = { assetId: string; quantity: number; splitAssetId: string };

export type SellAsset = Disposal & {
  type: 'sellAsset';
  saleTotal: Money;
  saleDate: CalendarDate;
  buyerNote: string | null;
};

export type RemoveAsset = Disposal & {
  type: 'removeAsset';
  removalReason: RemovalReason;
  removalDate: CalendarDate;
};

/** Undoes a sale or a removal. */
export type RestoreAsset = { type: 'restoreAsset'; assetId: string };

/** Records the unit price that the user saw in sold listings. Null clears the market price. */
export type RecordMarketPrice = {
  type: 'recordMarketPrice';
  assetId: string;
  marketPrice: Money | null;
};

export type AddAttachment = { type: 'addAttachment'; attachment: NewAttachment };

export type DeleteAttachment = {
  type: 'deleteAttachment';
  attachment: Pick<Attachment, 'kind' | 'parentId' | 'fileId'>;
};

export type UpdateSettings = { type: 'updateSettings'; changes: Partial<Settings> };

/** An edit as a screen describes it. */
export type MutationInput =
  | CreatePurchase
  | UpdatePurchase
  | UpdateAssets
  | DeleteAssets
  | ReviewAssets
  | SellAsset
  | RemoveAsset
  | RestoreAsset
  | RecordMarketPrice
  | AddAttachment
  | DeleteAttachment
  | UpdateSettings;

/** An edit as the outbox stores it. `localDate` is the date of `createdAt` on the device. */
export type Mutation = MutationInput & {
  id: string;
  createdAt: Timestamp;
  localDate: CalendarDate;
};

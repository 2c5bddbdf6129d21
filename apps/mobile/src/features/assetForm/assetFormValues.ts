import {
  formatAmountInput,
  type Attachment,
  type CalendarDate,
  type EditableAssetFields,
  type Purchase,
} from '@inventory/core';
import type { NewFile } from '../../uploads';

export type EditablePurchaseFields = Pick<Purchase, 'merchant' | 'transactionId'>;

type PhotoFields = { photos: readonly (Attachment | NewFile)[] };

/** The stored or extracted fields that a form starts with. Amounts are in `currency`. */
export type AssetDraft = Partial<EditableAssetFields & EditablePurchaseFields & PhotoFields>;

type TextFieldName =
  keyof EditablePurchaseFields | 'room' | 'brand' | 'modelNumber' | 'serialNumber' | 'notes';

type UnconvertedFields = Pick<
  EditableAssetFields,
  | 'name'
  | 'category'
  | 'quantity'
  | 'currency'
  | 'isPurchaseDateEstimated'
  | 'condition'
  | 'warrantyEndDate'
> &
  PhotoFields & {
    /** While false, `category` follows the suggestion for `name`. */
    isCategorySelected: boolean;
  };

export type AssetFormValues = UnconvertedFields &
  Record<TextFieldName | 'unitPrice' | 'replacementCost' | 'manualValue', string> & {
    purchaseDate: CalendarDate | null;
  };

/** The validated values. Amounts are in minor units of `currency`. */
export type AssetFormOutput = UnconvertedFields &
  Record<TextFieldName, string | null> & {
    purchaseDate: CalendarDate;
    unitPrice: number;
    replacementCost: number | null;
    manualValue: number | null;
  };

export function createFormValues(
  draft: AssetDraft & { currency: string },
  locale: string,
): AssetFormValues {
  const { currency } = draft;

  function formatAmount(amountMinor: number | null = null): string {
    return amountMinor === null ? '' : formatAmountInput({ amountMinor, currency }, locale);
  }

  return {
    name: draft.name ?? '',
    category: draft.category ?? 'other',
    isCategorySelected: false,
    unitPrice: formatAmount(draft.unitPriceMinor),
    currency,
    purchaseDate: draft.purchaseDate ?? null,
    isPurchaseDateEstimated: draft.isPurchaseDateEstimated ?? false,
    quantity: draft.quantity ?? 1,
    merchant: draft.merchant ?? '',
    transactionId: draft.transactionId ?? '',
    manualValue: formatAmount(draft.manualValueMinor),
    room: draft.room ?? '',
    brand: draft.brand ?? '',
    modelNumber: draft.modelNumber ?? '',
    serialNumber: draft.serialNumber ?? '',
    condition: draft.condition ?? null,
    warrantyEndDate: draft.warrantyEndDate ?? null,
    replacementCost: formatAmount(draft.replacementCostMinor),
    notes: draft.notes ?? '',
    photos: draft.photos ?? [],
  };
}

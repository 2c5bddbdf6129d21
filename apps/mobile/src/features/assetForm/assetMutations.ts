import type {
  Asset,
  CreatePurchase,
  EditableAssetFields,
  MutationInput,
  PricedAsset,
  Purchase,
} from '@inventory/core';
import type { AssetFormOutput, EditablePurchaseFields } from './assetFormValues';

const AMOUNT_FIELDS = ['unitPriceMinor', 'replacementCostMinor', 'manualValueMinor'] as const;

function getAssetFields(output: AssetFormOutput): Pick<PricedAsset, keyof EditableAssetFields> {
  const { merchant, transactionId, isCategorySelected, photos, ...assetOutput } = output;
  const { unitPrice, replacementCost, manualValue, ...fields } = assetOutput;
  return {
    ...fields,
    unitPriceMinor: unitPrice,
    replacementCostMinor: replacementCost,
    manualValueMinor: manualValue,
  };
}

export function createAddMutation(
  output: AssetFormOutput,
  { assetId, purchaseId }: { assetId: string; purchaseId: string },
  source: CreatePurchase['purchase']['source'] = 'manual',
): CreatePurchase {
  const { currency, purchaseDate, ...fields } = getAssetFields(output);
  return {
    type: 'createPurchase',
    purchase: {
      id: purchaseId,
      source,
      merchant: output.merchant,
      transactionId: output.transactionId,
      orderDate: purchaseDate,
      currency,
      totalMinor: null,
    },
    assets: [{ ...fields, id: assetId, isCategoryCorrected: output.isCategorySelected }],
    attachments: [],
  };
}

function selectChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Returns the changed fields, and the unchanged ones without which those would be ambiguous. */
function selectAssetChanges(
  fields: EditableAssetFields,
  initialAsset: Asset,
): Partial<EditableAssetFields> {
  const changes = selectChangedFields(fields, initialAsset);
  if ('currency' in changes) {
    for (const field of AMOUNT_FIELDS) {
      changes[field] = fields[field];
    }
  }
  if (AMOUNT_FIELDS.some((field) => typeof changes[field] === 'number')) {
    changes.currency = fields.currency;
  }
  if ('purchaseDate' in changes || 'isPurchaseDateEstimated' in changes) {
    changes.purchaseDate = fields.purchaseDate;
    changes.isPurchaseDateEstimated = fields.isPurchaseDateEstimated;
  }
  return changes;
}

/**
 * Returns the mutations for the fields that the user changed, or none.
 * @param initialRows - The rows as they were when the form opened. A comparison with the current
 * rows would revert a change that another device has made since.
 */
export function createEditMutations(
  output: AssetFormOutput,
  initialRows: { asset: Asset; purchase: Purchase | undefined },
): MutationInput[] {
  const { asset, purchase } = initialRows;
  const assetChanges = selectAssetChanges(getAssetFields(output), asset);
  const purchaseChanges = selectChangedFields<EditablePurchaseFields>(
    { merchant: output.merchant, transactionId: output.transactionId },
    { merchant: purchase?.merchant ?? null, transactionId: purchase?.transactionId ?? null },
  );
  const mutations = [
    { type: 'updateAssets', assetIds: [asset.id], changes: assetChanges },
    { type: 'updatePurchase', purchaseId: asset.purchaseId, changes: purchaseChanges },
  ] satisfies MutationInput[];
  return mutations.filter(({ changes }) => Object.keys(changes).length > 0);
}

import { randomUUID } from 'node:crypto';
import { MUTATION_TYPES, REVIEW_DECISIONS } from '@inventory/core';
import { buildCreatePurchase } from '@inventory/core/test';
import fc from 'fast-check';

const DISPOSAL_DATE = '2026-05-01';

function pickItem(items, variant) {
  return items[variant % items.length];
}

function buildDisposal(asset) {
  return { assetId: asset.id, quantity: 1, splitAssetId: randomUUID() };
}

function pickAttachmentParent(asset, variant) {
  const photo = { kind: 'photo', parentId: asset.id };
  const receipt = { kind: 'receipt', parentId: asset.purchaseId };
  return pickItem([photo, receipt], variant);
}

const FIELD_BUILDER_BY_MUTATION_TYPE = {
  createPurchase(asset, variant, { newFile }) {
    const purchaseId = randomUUID();
    return buildCreatePurchase({
      purchase: { id: purchaseId },
      assets: [{ name: `New item ${variant}`, quantity: 3 }, {}],
      attachments: [{ ...newFile, kind: 'receipt', parentId: purchaseId }],
    });
  },
  updatePurchase: (asset, variant) => ({
    purchaseId: asset.purchaseId,
    changes: { merchant: `Shop ${variant}` },
  }),
  updateAssets: (asset, variant) => ({
    assetIds: [asset.id],
    changes: pickItem(
      [
        { name: `Item ${variant}` },
        { room: `Room ${variant}` },
        { category: 'sports' },
        { manualValueMinor: variant, currency: asset.currency },
        { unitPriceMinor: variant, manualValueMinor: null, currency: 'EUR' },
      ],
      variant,
    ),
  }),
  deleteAssets: (asset) => ({ assetIds: [asset.id] }),
  reviewAssets: (asset, variant) => ({
    assetIds: [asset.id],
    decision: pickItem(REVIEW_DECISIONS, variant),
  }),
  sellAsset: (asset, variant) => ({
    ...buildDisposal(asset),
    saleTotal: { amountMinor: variant, currency: asset.currency },
    saleDate: DISPOSAL_DATE,
    buyerNote: null,
  }),
  removeAsset: (asset) => ({
    ...buildDisposal(asset),
    removalReason: 'lost',
    removalDate: DISPOSAL_DATE,
  }),
  restoreAsset: (asset) => ({ assetId: asset.id }),
  recordMarketPrice: (asset, variant) => ({
    assetId: asset.id,
    marketPrice: { amountMinor: variant, currency: asset.currency },
  }),
  addAttachment: (asset, variant, { newFile }) => ({
    attachment: { ...pickAttachmentParent(asset, variant), ...newFile },
  }),
  deleteAttachment(asset, variant, { attachments, newFile }) {
    const parent = pickAttachmentParent(asset, variant);
    const { fileId } = attachments.find(({ parentId }) => parentId === parent.parentId) ?? newFile;
    return { attachment: { ...parent, fileId } };
  },
  updateSettings: (asset, variant) => ({ changes: { recapWeekday: (variant % 7) + 1 } }),
};

/** Describes an edit independently of the rows that a device will have when it is made. */
export const editArbitrary = fc.record({
  type: fc.constantFrom(...MUTATION_TYPES),
  assetIndex: fc.nat(5),
  variant: fc.nat(999),
});

/** Orders by content and not by the random IDs, so that a seed selects the same assets again. */
function compareByContent(firstAsset, secondAsset) {
  const getContent = (asset) =>
    JSON.stringify(
      { ...asset, id: null, purchaseId: null, createdAt: null },
      Object.keys(asset).sort(),
    );
  return getContent(firstAsset).localeCompare(getContent(secondAsset));
}

/** Returns the mutation for `edit` on a device that has these rows and has stored `newFile`. */
export function buildMutationInput(edit, { assets, attachments, newFile }) {
  const asset = pickItem([...assets].sort(compareByContent), edit.assetIndex);
  const type = asset ? edit.type : 'createPurchase';
  return {
    type,
    ...FIELD_BUILDER_BY_MUTATION_TYPE[type](asset, edit.variant, { attachments, newFile }),
  };
}

import { isPricedAsset, type Asset, type CalendarDate, type MutationInput } from '@inventory/core';
import type { Decision } from './reviewQueue';

export type ReviewEdit = { mutations: MutationInput[]; undoMutations: MutationInput[] };

export function createDecisionEdit(assets: readonly Asset[], decision: Decision): ReviewEdit {
  const assetIds = assets.map(({ id }) => id);
  return {
    mutations: [{ type: 'reviewAssets', assetIds, decision }],
    undoMutations: [{ type: 'reviewAssets', assetIds, decision: 'reopen' }],
  };
}

/** Records that the whole quantity of `asset` was returned. */
export function createReturnEdit(
  asset: Asset,
  today: CalendarDate,
  splitAssetId: string,
): ReviewEdit {
  // A removed asset requires a price and a date. Without them it was never part of any total.
  if (!isPricedAsset(asset)) {
    return createDecisionEdit([asset], 'discard');
  }
  const { id: assetId, quantity, purchaseDate } = asset;
  // purchaseDate is after today when it was set in a time zone further east.
  const removalDate = purchaseDate > today ? purchaseDate : today;
  return {
    mutations: [
      {
        type: 'removeAsset',
        assetId,
        quantity,
        splitAssetId,
        removalReason: 'returned',
        removalDate,
      },
    ],
    undoMutations: [
      { type: 'restoreAsset', assetId },
      { type: 'reviewAssets', assetIds: [assetId], decision: 'reopen' },
    ],
  };
}

import type { SyncedRows } from '../sync';
import type { MutationInput } from './mutation';

/** Identifies purchases, directly or through one of their assets. An ID need not exist. */
export type MutationScope = { assetIds: string[]; purchaseIds: string[] };

/** The purchases in a `MutationScope`, with all of their assets, snapshots and attachments. */
export type ScopedRows = Pick<SyncedRows, 'purchases' | 'assets' | 'snapshots' | 'attachments'>;

/** Returns which rows the caller of `applyMutation` has to load. */
export function getMutationScope(mutation: MutationInput): MutationScope {
  switch (mutation.type) {
    case 'createPurchase':
      return { assetIds: mutation.assets.map(({ id }) => id), purchaseIds: [mutation.purchase.id] };
    case 'updatePurchase':
      return { assetIds: [], purchaseIds: [mutation.purchaseId] };
    case 'updateAssets':
    case 'deleteAssets':
    case 'reviewAssets':
      return { assetIds: mutation.assetIds, purchaseIds: [] };
    case 'sellAsset':
    case 'removeAsset':
      return { assetIds: [mutation.assetId, mutation.splitAssetId], purchaseIds: [] };
    case 'restoreAsset':
    case 'recordMarketPrice':
      return { assetIds: [mutation.assetId], purchaseIds: [] };
    case 'addAttachment':
    case 'deleteAttachment':
      return mutation.attachment.kind === 'photo'
        ? { assetIds: [mutation.attachment.parentId], purchaseIds: [] }
        : { assetIds: [], purchaseIds: [mutation.attachment.parentId] };
    case 'updateSettings':
      return { assetIds: [], purchaseIds: [] };
  }
}

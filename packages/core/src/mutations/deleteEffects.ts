import type { RowChanges } from '../sync';
import type { ScopedRows } from './mutationScope';

/**
 * Deletes assets with their snapshots and photos, and each purchase that loses its last asset with
 * its receipts. An ID in `assetIds` that does not exist is ignored.
 */
export function deleteAssets(assetIds: readonly string[], rows: ScopedRows): RowChanges {
  const requestedIds = new Set(assetIds);
  const deletedAssets = rows.assets.filter(({ id }) => requestedIds.has(id));
  const emptyPurchaseIds = new Set(deletedAssets.map(({ purchaseId }) => purchaseId));
  for (const asset of rows.assets) {
    if (!requestedIds.has(asset.id)) {
      emptyPurchaseIds.delete(asset.purchaseId);
    }
  }
  const snapshots = rows.snapshots.filter(({ assetId }) => requestedIds.has(assetId));
  const attachments = rows.attachments.filter(({ kind, parentId }) =>
    kind === 'photo' ? requestedIds.has(parentId) : emptyPurchaseIds.has(parentId),
  );
  return {
    tombstones: {
      purchases: [...emptyPurchaseIds],
      assets: deletedAssets.map(({ id }) => id),
      snapshots: snapshots.map(({ id }) => id),
      attachments: attachments.map(({ id }) => id),
    },
  };
}

import { deleteAssets } from '@inventory/core';
import { readScopedRows } from '../sync/readRows';
import type { UserTransaction } from '../sync/userTransaction';
import { writeRowChanges } from '../sync/writeRowChanges';
import { createAsset } from './itemRules';
import { deleteImportedItemKeys } from './knownItemRepository';
import { deleteImportedOrders, upsertKnownOrders } from './knownOrderRepository';
import { createPlaceholderItem } from './placeholders';

/**
 * Deletes the assets and keys that the batch with `importId` added, so that its file can be
 * imported again. An emailed order to which it supplied the items gets its review card back.
 * Returns the number of deleted assets.
 */
export async function undoImport(transaction: UserTransaction, importId: string): Promise<number> {
  await deleteImportedItemKeys(transaction, importId);
  const orders = await deleteImportedOrders(transaction, importId);
  const purchaseIds = orders.map(({ purchaseId }) => purchaseId);
  const rows = await readScopedRows(transaction, { purchaseIds, assetIds: [] });

  const emailedOrders = orders.filter((order) => order.importId !== importId);
  const emailedPurchaseIds = new Set(emailedOrders.map(({ purchaseId }) => purchaseId));
  const placeholders = rows.purchases
    .filter(({ id }) => emailedPurchaseIds.has(id))
    .map((purchase) => createAsset(createPlaceholderItem(purchase), purchase));
  const placeholderIdByPurchaseId = new Map(
    placeholders.map(({ id, purchaseId }) => [purchaseId, id]),
  );
  const restoredOrders = emailedOrders.map((order) => ({
    ...order,
    items: [],
    hasItemKeys: false,
    placeholderAssetId: placeholderIdByPurchaseId.get(order.purchaseId) ?? null,
    itemsImportId: order.importId,
  }));

  const assetIds = rows.assets.map(({ id }) => id);
  const deletions = deleteAssets(assetIds, { ...rows, assets: [...rows.assets, ...placeholders] });
  await writeRowChanges(transaction, { ...deletions, upserts: { assets: placeholders } });
  await upsertKnownOrders(transaction, restoredOrders);
  return assetIds.length;
}

import { hash } from 'node:crypto';
import { normalizeMerchant, uuidSchema } from '@inventory/core';
import type { AssetDetails, IncomingItem, IncomingOrder } from '../../purchases/incomingOrder';
import { createComparisonKey } from '../../purchases/orderKeys';
import { getCell } from '../../tabular/table';
import type { ItemRow, ItemTable } from '../itemTable';

export type ItemIdentity = {
  order: Omit<IncomingOrder, 'items'>;
  item: IncomingItem & { details: AssetDetails };
  /** Amazon's ASIN. */
  productId: string | null;
};

/** Within an order the product identifies an item, because Amazon's formats differ in price and date. */
function describeIdentity(
  { order, item, productId }: ItemIdentity,
  sheetName: string | null,
): string {
  const merchantKey = normalizeMerchant(order.merchant);
  // A spreadsheet removes the leading zeros of an ISBN.
  const productKey = productId?.replace(/^0+/, '') ?? createComparisonKey(item.name);
  if (order.transactionId !== null) {
    return JSON.stringify([merchantKey, createComparisonKey(order.transactionId), productKey]);
  }
  return JSON.stringify([
    merchantKey,
    productKey,
    order.orderDate,
    item.unitPriceMinor,
    createComparisonKey(item.details.serialNumber ?? null),
    createComparisonKey(item.details.room ?? sheetName),
  ]);
}

/** Returns the asset ID that our CSV export wrote in `row`. */
export function findItemId({ columnIndexes }: ItemTable, row: ItemRow): string | null {
  const itemId = getCell(row, columnIndexes.itemId).toLowerCase();
  return itemId === '' || uuidSchema.validate(itemId).error ? null : itemId;
}

/**
 * Returns a function that gives a row the same key in every import of its file. Identical rows are
 * numbered, so each of them is an item.
 */
export function createItemKeyGenerator(
  table: ItemTable,
): (row: ItemRow, identity: ItemIdentity) => string {
  const occurrenceCountByKey = new Map<string, number>();
  return (row, identity) => {
    const key =
      findItemId(table, row) ??
      hash('sha256', describeIdentity(identity, row.sheetName), 'base64url');
    const occurrenceCount = (occurrenceCountByKey.get(key) ?? 0) + 1;
    occurrenceCountByKey.set(key, occurrenceCount);
    return occurrenceCount === 1 ? key : `${key}:${occurrenceCount}`;
  };
}

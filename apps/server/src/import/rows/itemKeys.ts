import { hash } from 'node:crypto';
import { normalizeMerchant, uuidSchema } from '@inventory/core';
import { createComparisonKey } from '../../purchases/orderKeys';
import type { ParsedItem } from './parseRow';

/** Within an order the product identifies an item, because Amazon's formats differ in price and date. */
function describeIdentity(
  { order, item, productId }: ParsedItem,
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

/**
 * Returns a function that gives a row the same key in every import of its file. Identical rows are
 * numbered, so each of them is an item.
 */
export function createItemKeyGenerator(): (item: ParsedItem, sheetName: string | null) => string {
  const occurrenceCountByKey = new Map<string, number>();
  return (parsedItem, sheetName) => {
    const itemId = parsedItem.itemId?.toLowerCase();
    const key =
      itemId !== undefined && !uuidSchema.validate(itemId).error
        ? itemId
        : hash('sha256', describeIdentity(parsedItem, sheetName), 'base64url');
    const occurrenceCount = (occurrenceCountByKey.get(key) ?? 0) + 1;
    occurrenceCountByKey.set(key, occurrenceCount);
    return occurrenceCount === 1 ? key : `${key}:${occurrenceCount}`;
  };
}

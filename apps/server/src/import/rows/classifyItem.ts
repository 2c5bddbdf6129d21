import { categorizeItem, isFoodName, type Category, type ImportRow } from '@inventory/core';
import { isPhysicalItem } from '@inventory/extraction';
import { isAmazonDigitalOrder } from './amazonRules';
import type { RowReader } from './rowReader';

/** The file's own category, such as "Furniture", decides when the name is not recognized. */
export function guessCategory(reader: RowReader, name: string, merchant: string | null): Category {
  const { category, isMatched } = categorizeItem({ name, merchant: merchant ?? undefined });
  const categoryCell = reader.readText('category');
  return isMatched || categoryCell === null
    ? category
    : categorizeItem({ name: categoryCell.replaceAll('_', ' ') }).category;
}

export function findNonPhysicalKind(reader: RowReader, name: string): ImportRow['nonPhysicalKind'] {
  if (isAmazonDigitalOrder(reader)) {
    return 'digital';
  }
  // An exported item was already in an inventory, whatever its name suggests.
  if (reader.format === 'inventory' || isPhysicalItem(name, 'shippedGoods')) {
    return undefined;
  }
  return isFoodName(name) ? 'food' : 'digital';
}

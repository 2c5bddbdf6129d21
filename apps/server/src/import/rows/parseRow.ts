import {
  categorizeItem,
  type CalendarDate,
  type Category,
  type ImportRow,
  type RowProblem,
} from '@inventory/core';
import { classifyName } from '../classifyName';
import type { ItemRow, ItemTable } from '../itemTable';
import { AMAZON_MERCHANT, isAmazonDigitalOrder } from './amazonRules';
import { readDetails } from './detailFields';
import { findItemId, type ItemIdentity } from './itemKeys';
import { readPurchaseDate, readQuantity, readUnitPrice } from './purchaseFields';
import { createRowReader, type RowReader } from './rowReader';
import { findStructuralLabel } from './structuralRows';
import type { ValueParser } from './valueParser';

const CANCELLED_STATUS_PATTERN = /^(?:cancel|storniert|annul|geannuleerd)/i;

export type ParsedItem = ItemIdentity & {
  outcome: 'parsed';
  nonPhysicalKind: ImportRow['nonPhysicalKind'];
  /** What the row added to its order's total, with tax and shipping. */
  lineTotalMinor: number | null;
  purchaseId: string | null;
};

export type SkippedRow = {
  outcome: 'cancelled' | 'not_item' | 'invalid';
  name: string;
  problem?: RowProblem;
};

/** Converts the file's own category, such as "Furniture" or "LIGHT_BULB", to one of ours. */
function guessCategoryFromCell({ readText }: RowReader): Category {
  return categorizeItem({ name: readText('category')?.replaceAll('_', ' ') ?? '' }).category;
}

function parseItem(
  reader: RowReader,
  row: ItemRow,
  { name, quantity }: { name: string; quantity: number },
  today: CalendarDate,
): ParsedItem {
  const { format, readText, readAmount } = reader;
  const merchant = readText('merchant') ?? (format === 'amazon' ? AMAZON_MERCHANT : null);
  const unitPriceMinor = readUnitPrice(reader, quantity);
  const { date: purchaseDate, isEstimated } = readPurchaseDate(reader, today);
  const details = readDetails(reader, { purchaseDate, today });
  const classification = row.classification ?? classifyName(name, merchant, format);
  const nonPhysicalKind = isAmazonDigitalOrder(reader) ? 'digital' : classification.nonPhysicalKind;
  return {
    outcome: 'parsed',
    order: {
      merchant,
      orderDate: purchaseDate,
      transactionId: readText('transactionId'),
      currency: reader.currency,
      totalMinor: readAmount('orderTotal'),
    },
    item: {
      name,
      category: details.category ?? classification.category ?? guessCategoryFromCell(reader),
      quantity,
      unitPriceMinor,
      isPhysical: nonPhysicalKind === undefined,
      confidence: 1,
      details: { isPurchaseDateEstimated: isEstimated, ...details },
      brand: classification.brand,
    },
    nonPhysicalKind,
    lineTotalMinor: readAmount('lineTotal'),
    productId: readText('productId'),
    purchaseId: readText('purchaseId'),
  };
}

export function parseRow(
  table: ItemTable,
  row: ItemRow,
  parser: ValueParser,
  today: CalendarDate,
): ParsedItem | SkippedRow {
  if (row.hasExtraCells) {
    return { outcome: 'invalid', name: '', problem: { code: 'extra_cells', cell: '' } };
  }
  // An exported item can have any name, even "Total".
  const structuralLabel = findItemId(table, row) === null ? findStructuralLabel(table, row) : null;
  if (structuralLabel !== null) {
    return { outcome: 'not_item', name: structuralLabel };
  }
  const reader = createRowReader(table, row, parser);
  const name = reader.readText('name');
  if (name === null) {
    return { outcome: 'invalid', name: '', problem: { code: 'missing_name', cell: '' } };
  }
  const quantity = readQuantity(reader);
  if (quantity === 0 || CANCELLED_STATUS_PATTERN.test(reader.readText('status') ?? '')) {
    return { outcome: 'cancelled', name };
  }
  const parsedItem = parseItem(reader, row, { name, quantity }, today);
  const problem = reader.getProblem();
  return problem ? { outcome: 'invalid', name, problem } : parsedItem;
}

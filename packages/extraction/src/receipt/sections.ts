import { sumValues } from '../collections';
import { isPricedText, listAmounts, type ReceiptRow } from './rows/receiptRow';
import type { RowKind } from './rows/rowKind';

/** `summary` runs from the subtotal or the total to the end of the receipt. */
export type Sections = { header: ReceiptRow[]; body: ReceiptRow[]; summary: ReceiptRow[] };

const CLOSING_KINDS: RowKind[] = ['total', 'payment', 'change'];
const MAX_ROW_COUNT_ABOVE_PRICE = 3;

/** A cashier can print a subtotal and scan more items, so the last one ends the body. */
function findSummaryIndex(rows: ReceiptRow[], firstPriceIndex: number): number {
  const closingIndex = rows.findIndex(
    ({ kind }, index) => index > firstPriceIndex && CLOSING_KINDS.includes(kind),
  );
  const endIndex = closingIndex === -1 ? rows.length : closingIndex;
  const isSubtotal = ({ kind }: ReceiptRow): boolean => kind === 'subtotal';
  const lastSubtotalIndex = rows.slice(0, endIndex).findLastIndex(isSubtotal);
  const lastPriceIndex = rows
    .slice(0, lastSubtotalIndex > firstPriceIndex ? lastSubtotalIndex : endIndex)
    .findLastIndex(isPricedText);
  const startIndex = rows.findIndex(
    (row, index) => index > lastPriceIndex && (isSubtotal(row) || row.kind === 'tax'),
  );
  return startIndex === -1 ? endIndex : Math.min(startIndex, endIndex);
}

/** The first item's name can be above its price, but not above the header's last field. */
function findBodyIndex(rows: ReceiptRow[], firstPriceIndex: number): number {
  const lastFieldIndex = rows
    .slice(0, firstPriceIndex)
    .findLastIndex(({ kind }, index) => kind === 'metadata' || index === 0);
  return Math.max(lastFieldIndex + 1, firstPriceIndex - MAX_ROW_COUNT_ABOVE_PRICE);
}

/** In an unknown language, the total is the first amount that equals the sum of those above. */
function markUnlabelledTotal(rows: ReceiptRow[]): ReceiptRow[] {
  if (rows.some(({ kind }) => CLOSING_KINDS.includes(kind))) {
    return rows;
  }
  const amounts = listAmounts(rows, 'text');
  const totalRow = rows.filter(isPricedText).find(({ amountMinor }, index) => {
    const [tenderedMinor = 0, changeMinor = 0] = amounts.slice(index + 1);
    // The second amount can also be another item at the same price.
    const isDistinct =
      index > 1 || (changeMinor > 0 && tenderedMinor - changeMinor === amountMinor);
    return isDistinct && amountMinor === sumValues(amounts.slice(0, index));
  });
  return rows.map((row) => (row === totalRow ? { ...row, kind: 'total' } : row));
}

export function splitIntoSections(parsedRows: ReceiptRow[]): Sections {
  const rows = markUnlabelledTotal(parsedRows);
  const firstPriceIndex = rows.findIndex(isPricedText);
  const summaryIndex = findSummaryIndex(rows, firstPriceIndex);
  const bodyIndex = findBodyIndex(rows, firstPriceIndex === -1 ? summaryIndex : firstPriceIndex);
  return {
    header: rows.slice(0, bodyIndex),
    body: rows.slice(bodyIndex, summaryIndex),
    summary: rows.slice(summaryIndex),
  };
}

import { isPricedText, listAmounts, type ReceiptRow } from './rows/receiptRow';
import type { RowKind } from './rows/rowKind';
import { STREET_WORDS, TAX_LABELS } from './vocabulary';

/** `summary` runs from the subtotal or the total to the end of the receipt. */
export type Sections = { header: ReceiptRow[]; body: ReceiptRow[]; summary: ReceiptRow[] };

const CLOSING_KINDS: RowKind[] = ['total', 'payment', 'change'];
const MAX_ROW_COUNT_ABOVE_PRICE = 3;
const TOWN_PATTERN = /^\d{4,5} \p{L}\D+$/u;

/** Returns the index of a tax table's header, if only nameless rows follow it, or -1. */
function findTaxTableIndex(rows: ReceiptRow[]): number {
  const headerIndex = rows.findLastIndex((row) => !isPricedText(row) || row.hasName);
  const header = rows[headerIndex];
  const isTaxHeader = header?.kind === 'metadata' && TAX_LABELS.matchesPart(header.line.key);
  return isTaxHeader ? headerIndex : -1;
}

/** A cashier can print a subtotal and scan more items, so the last one ends the body. */
function findSummaryIndex(rows: ReceiptRow[], firstPriceIndex: number): number {
  const closingIndex = rows.findIndex(
    ({ kind }, index) => index > firstPriceIndex && CLOSING_KINDS.includes(kind),
  );
  const rowsBeforeTotal = closingIndex === -1 ? rows : rows.slice(0, closingIndex);
  const taxTableIndex = findTaxTableIndex(rowsBeforeTotal);
  const endIndex = taxTableIndex > firstPriceIndex ? taxTableIndex : rowsBeforeTotal.length;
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

/** A postcode and a town look like an item's code and name, but follow a street. */
function isTown({ line }: ReceiptRow, previousRow: ReceiptRow | undefined): boolean {
  return TOWN_PATTERN.test(line.text) && STREET_WORDS.matchesPart(previousRow?.line.key ?? '');
}

/** The first item's name can be above its price, but not above the header's last field. */
function findBodyIndex(rows: ReceiptRow[], firstPriceIndex: number): number {
  const lastFieldIndex = rows
    .slice(0, firstPriceIndex)
    .findLastIndex(
      (row, index) => index === 0 || row.kind === 'metadata' || isTown(row, rows[index - 1]),
    );
  return Math.max(lastFieldIndex + 1, firstPriceIndex - MAX_ROW_COUNT_ABOVE_PRICE);
}

/** Returns the index of the first amount that equals the sum of those before it, or -1. */
function findSumIndex(amountsMinor: number[]): number {
  let sumMinor = 0;
  for (const [index, amountMinor] of amountsMinor.entries()) {
    const [tenderedMinor = 0, changeMinor = 0] = amountsMinor.slice(index + 1, index + 3);
    const isPaid = changeMinor > 0 && tenderedMinor - changeMinor === amountMinor;
    // The second amount can also be another item at the same price.
    if (amountMinor === sumMinor && (index > 1 || isPaid)) {
      return index;
    }
    sumMinor += amountMinor;
  }
  return -1;
}

/** In an unknown language, only its amount identifies the total. */
function markUnlabelledTotal(rows: ReceiptRow[]): ReceiptRow[] {
  if (rows.some(({ kind }) => CLOSING_KINDS.includes(kind))) {
    return rows;
  }
  const totalRow = rows.filter(isPricedText)[findSumIndex(listAmounts(rows, 'text'))];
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

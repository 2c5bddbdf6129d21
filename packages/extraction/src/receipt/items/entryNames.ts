import { categorizeItem } from '@inventory/core';

import { sumValues } from '../../collections';
import { isPricedText, type ReceiptRow } from '../rows/receiptRow';
import type { Entry, Side } from './entries';

const MAX_NAME_ROW_COUNT = 3;
/** On a receipt where fewer names continue, text below an item is an item without a price. */
const MIN_CONTINUED_NAME_FRACTION = 0.2;

function isNameRow({ kind, hasName, amountMinor }: ReceiptRow): boolean {
  return kind === 'text' && hasName && amountMinor === null;
}

function startsItem({ hasLeadingCode, leadingNumber, statedQuantity }: ReceiptRow): boolean {
  return hasLeadingCode || (statedQuantity ?? leadingNumber) !== null;
}

/** Returns the name rows at the start of `rows`. */
function takeNameRows(rows: ReceiptRow[]): ReceiptRow[] {
  const endIndex = rows.findIndex((row) => !isNameRow(row));
  return rows.slice(0, endIndex === -1 ? undefined : endIndex).slice(0, MAX_NAME_ROW_COUNT);
}

/** Returns the adjacent name rows that are nearest to the entry's amount, from top to bottom. */
function findNameRows(entry: Entry, side: Side): ReceiptRow[] {
  const rows = side === 'above' ? entry.above.toReversed() : entry.below;
  const nameRows = takeNameRows(rows.slice(Math.max(rows.findIndex(isNameRow), 0)));
  if (side === 'below') {
    return nameRows.filter(({ line }, index) => index === 0 || !/^\d{3,4} /.test(line.text));
  }
  const startIndex = nameRows.findIndex(startsItem);
  return nameRows.slice(0, startIndex === -1 ? undefined : startIndex + 1).reverse();
}

function joinNames(rows: ReceiptRow[]): string {
  return rows.map(({ name }) => name).join(' ');
}

function isKnownProduct(name: string): boolean {
  return categorizeItem({ name }).isMatched;
}

/** A till prints every name on the same side of its amount, so the side with more names wins. */
function selectNameSide(entries: Entry[]): Side {
  const scoreName = (name: string): number => (name === '' ? 0 : 2 + Number(isKnownProduct(name)));
  const namelessEntries = entries.filter(({ row }) => !row.hasName);
  const scoreSide = (side: Side): number =>
    sumValues(namelessEntries.map((entry) => scoreName(joinNames(findNameRows(entry, side)))));
  const margin = scoreSide('below') - scoreSide('above');
  // Text below the last amount must be a name, whereas text above the first may be the header.
  return margin > 0 || (margin === 0 && namelessEntries.length === entries.length)
    ? 'below'
    : 'above';
}

/** A wrapped name can end on the row of its amount. Then no text follows the last amount. */
function listOwnRows(entry: Entry, nameSide: Side, endsWithAmount: boolean): ReceiptRow[] {
  const { row } = entry;
  if (!row.hasName) {
    const nameRows = findNameRows(entry, nameSide);
    const listPriceRow = entry.above.findLast((above) => isPricedText(above) && above.hasName);
    return nameRows.length > 0 ? nameRows : [listPriceRow ?? row];
  }
  const rowsAbove = findNameRows(entry, 'above');
  // After a code, text that names no known product is a size or a colour.
  const startsAbove = startsItem(row)
    ? endsWithAmount && !isKnownProduct(row.name) && isKnownProduct(joinNames(rowsAbove))
    : endsWithAmount || rowsAbove.some(startsItem);
  return startsAbove ? [...rowsAbove, row] : [row];
}

function listContinuationRows({ row, below }: Entry, usedRows: Set<ReceiptRow>): ReceiptRow[] {
  const rows = row.hasName ? takeNameRows(below).slice(0, MAX_NAME_ROW_COUNT - 1) : [];
  const endIndex = rows.findIndex(
    (next) =>
      usedRows.has(next) ||
      next.hasLeadingCode ||
      next.cells.length > 2 ||
      row.name.includes(next.name),
  );
  return endIndex === -1 ? rows : rows.slice(0, endIndex);
}

/** Where most names are beside their amounts, so are those that look like codes. */
function acceptShortNames(entries: Entry[]): Entry[] {
  const areNamesInline = entries.filter(({ row }) => row.hasName).length > entries.length / 2;
  return entries.map((entry) =>
    areNamesInline && /\p{L}{2}/u.test(entry.row.name) && !entry.row.multiplier
      ? { ...entry, row: { ...entry.row, hasName: true } }
      : entry,
  );
}

/** Returns each entry's name, which can be beside, above or below its amount. */
export function listEntryNames(parsedEntries: Entry[]): string[] {
  const entries = acceptShortNames(parsedEntries);
  const nameSide = selectNameSide(entries);
  const hasTextAfterLast = entries.at(-1)?.below.some(isNameRow) ?? false;
  const endsWithAmount = entries.length > 1 && entries.every(({ above }) => above.some(isNameRow));
  const ownRows = entries.map((entry) =>
    entry.row.hasName && hasTextAfterLast
      ? [entry.row]
      : listOwnRows(entry, nameSide, endsWithAmount),
  );
  const usedRows = new Set(ownRows.flat());
  const continuations = entries.map((entry) => listContinuationRows(entry, usedRows));
  const continuedCount = continuations.filter((rows) => rows.length > 0).length;
  const areNamesContinued = continuedCount >= entries.length * MIN_CONTINUED_NAME_FRACTION;
  return ownRows.map((rows, index) =>
    joinNames(areNamesContinued ? [...rows, ...(continuations[index] ?? [])] : rows),
  );
}

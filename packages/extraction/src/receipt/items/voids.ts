import { isPricedText, type ReceiptRow } from '../rows/receiptRow';

/** Returns the index in `earlierRows` of the item that `row` reverses, or -1. */
function findVoidedIndex(
  earlierRows: ReceiptRow[],
  row: ReceiptRow,
  followsVoidHeading: boolean,
): number {
  const isCertain = row.kind === 'void' || (row.isNegative && followsVoidHeading);
  if (!isCertain && !row.isNegative && !followsVoidHeading) {
    return -1;
  }
  // OCR drops minus signs and headings, so a repeated name can replace one of them.
  return earlierRows.findLastIndex(
    (item) =>
      isPricedText(item) &&
      item.amountMinor === row.amountMinor &&
      (isCertain || (row.hasName && item.name === row.name)),
  );
}

/** Removes each row that reverses an earlier item, together with that item. */
export function removeVoidedRows(body: ReceiptRow[]): ReceiptRow[] {
  const rows: ReceiptRow[] = [];
  for (const [index, row] of body.entries()) {
    const previousRow = body[index - 1];
    const followsVoidHeading = previousRow?.kind === 'void' && previousRow.amountMinor === null;
    const voidedIndex = findVoidedIndex(rows, row, followsVoidHeading);
    if (voidedIndex === -1) {
      rows.push(row);
    } else {
      rows.splice(voidedIndex, 1);
    }
  }
  return rows;
}

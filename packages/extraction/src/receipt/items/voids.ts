import { isPricedText, type ReceiptRow } from '../rows/receiptRow';

/** Removes each row that reverses an earlier item, together with that item. */
export function removeVoidedRows(body: ReceiptRow[]): ReceiptRow[] {
  const rows: ReceiptRow[] = [];
  for (const [index, row] of body.entries()) {
    const previousRow = body[index - 1];
    const followsVoidHeading = previousRow?.kind === 'void' && previousRow.amountMinor === null;
    const isReversedBy = (item: ReceiptRow): boolean => {
      // OCR drops minus signs and misreads names, so two of the three signs suffice.
      const signs = [row.isNegative, followsVoidHeading, row.hasName && item.name === row.name];
      return row.kind === 'void' || signs.filter(Boolean).length >= 2;
    };
    const voidedIndex = rows.findLastIndex(
      (item) => isPricedText(item) && item.amountMinor === row.amountMinor && isReversedBy(item),
    );
    if (voidedIndex === -1) {
      rows.push(row);
    } else {
      rows.splice(voidedIndex, 1);
    }
  }
  return rows;
}

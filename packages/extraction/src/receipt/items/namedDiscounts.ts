import { isPricedText, type ReceiptRow } from '../rows/receiptRow';

function findDiscountedIndex(earlierRows: ReceiptRow[], { kind, name }: ReceiptRow): number {
  return kind === 'discount'
    ? earlierRows.findLastIndex(
        (row) => isPricedText(row) && row.hasName && name.endsWith(row.name),
      )
    : -1;
}

/** Some tills list discounts last. Each one that names an item is moved below that item. */
export function moveNamedDiscounts(body: ReceiptRow[]): ReceiptRow[] {
  const lastItemIndex = body.findLastIndex(isPricedText);
  const rows = body.slice(0, lastItemIndex + 1);
  for (const row of body.slice(lastItemIndex + 1)) {
    const itemIndex = findDiscountedIndex(rows, row);
    rows.splice(itemIndex === -1 ? rows.length : itemIndex + 1, 0, row);
  }
  return rows;
}

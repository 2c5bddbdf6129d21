import { getRightX } from '../boxes';
import { isPricedText, type ReceiptRow } from '../rows/receiptRow';

/** The row with an item's amount, and the rows between it and the adjacent items' amounts. */
export type Entry = { row: ReceiptRow; above: ReceiptRow[]; below: ReceiptRow[] };

export type Side = 'above' | 'below';

/** As a fraction of the body's width. Tax flags make the column's edge uneven. */
const PRICE_COLUMN_TOLERANCE = 0.16;

function splitIntoEntries(body: ReceiptRow[], itemRows: ReceiptRow[]): Entry[] {
  const indexByRow = new Map(body.map((row, index) => [row, index]));
  const indexes = itemRows.map((row) => indexByRow.get(row));
  return itemRows.map((row, itemIndex) => ({
    row,
    above: body.slice((indexes[itemIndex - 1] ?? -1) + 1, indexes[itemIndex]),
    below: body.slice((indexes[itemIndex] ?? 0) + 1, indexes[itemIndex + 1]),
  }));
}

function getAmountRightX({ cells }: ReceiptRow): number {
  const cell = cells.findLast(({ text }) => /\d\d/.test(text)) ?? cells.at(-1);
  return cell ? getRightX(cell) : 0;
}

/** Returns each distinct selection of the rows that close an item, the most common layout first. */
export function proposeEntries(body: ReceiptRow[]): Entry[][] {
  const pricedRows = body.filter(isPricedText);
  const leftX = Math.min(...body.flatMap(({ cells }) => cells.map(({ x }) => x)));
  const rightX = Math.max(...pricedRows.map(getAmountRightX));
  const minPriceX = rightX - (rightX - leftX) * PRICE_COLUMN_TOLERANCE;
  const isAligned = (row: ReceiptRow): boolean =>
    isPricedText(row) && getAmountRightX(row) >= minPriceX;
  const alignedRows = body.filter(isAligned);
  const hasIllegiblePrice = ({ kind, hasName, line, cells }: ReceiptRow): boolean =>
    kind === 'text' &&
    (hasName || line.amounts.length > 0) &&
    cells.slice(1).some((cell) => getRightX(cell) >= minPriceX);
  const selections = [
    alignedRows,
    alignedRows.filter(({ hasName }) => hasName),
    pricedRows,
    body.filter((row) => isAligned(row) || hasIllegiblePrice(row)),
  ];
  const selectionByKey = new Map(
    selections.map((rows) => [rows.map(({ line }) => line.rowIndex).join(), rows]),
  );
  return [...selectionByKey.values()]
    .filter((rows) => rows.length > 0)
    .map((rows) => splitIntoEntries(body, rows));
}

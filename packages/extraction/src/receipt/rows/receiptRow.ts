import { createLine, type Line } from '../../normalize/line';
import { createRowText, detectNumberFormat, type NumberFormat } from './amountText';
import { parseDescription, type Description } from './description';
import type { PrintedRow } from './printedRows';
import { readRowAmounts, type RowAmounts } from './rowAmounts';
import { classifyRow, type RowKind } from './rowKind';

export type ReceiptRow = RowAmounts &
  Description & { kind: RowKind; line: Line; cells: PrintedRow };

function parseRow(cells: PrintedRow, rowIndex: number, format: NumberFormat): ReceiptRow {
  const line = createLine(createRowText(cells, format), { rowIndex, cellIndex: rowIndex });
  const amounts = readRowAmounts(line, format);
  const cellStarts = new Set(cells.flatMap(({ text }) => text.split(' ', 1)));
  const description = parseDescription(amounts.label, cellStarts);
  // V8 adds properties much more slowly after a leading spread.
  return { kind: classifyRow(line, amounts, cells), line, cells, ...amounts, ...description };
}

/** A total in large print is often recognized as two rows. */
function isSplitTotal(labelRow: ReceiptRow, amountRow: ReceiptRow): boolean {
  return (
    labelRow.amountMinor === null &&
    amountRow.amountMinor !== null &&
    amountRow.label === '' &&
    ['total', 'subtotal'].includes(labelRow.kind)
  );
}

export function parseRows(printedRows: PrintedRow[], currency: string): ReceiptRow[] {
  const format = detectNumberFormat(printedRows, currency);
  const rows: ReceiptRow[] = [];
  for (const [rowIndex, cells] of printedRows.entries()) {
    const row = parseRow(cells, rowIndex, format);
    const previousRow = rows.at(-1) ?? row;
    const [labelRow, amountRow] = row.label === '' ? [previousRow, row] : [row, previousRow];
    if (isSplitTotal(labelRow, amountRow)) {
      rows[rows.length - 1] = parseRow([...labelRow.cells, ...amountRow.cells], rowIndex, format);
    } else {
      rows.push(row);
    }
  }
  return rows;
}

export function isPricedText({ kind, amountMinor }: ReceiptRow): boolean {
  return kind === 'text' && amountMinor !== null;
}

export function listAmounts(rows: ReceiptRow[], kind: RowKind): number[] {
  return rows.flatMap((row) => (row.kind === kind ? (row.amountMinor ?? []) : []));
}

import { getCell } from '../../tabular/table';
import type { ItemRow, ItemTable } from '../itemTable';

const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub-?)?total[es]?|totaal|sum|summe|gesamt(?:summe|wert)?) ?:?$/i;
/** "Kitchen total", "Subtotal kitchen", "Total value" and "Total (7 items)", but not "Total Gym". */
const QUALIFIED_TOTAL_LABEL_PATTERN =
  /total:?$|^(?:sub-?total|(?:zwischen)?summe)\b|^total (?:\(|(?:value|cost|price|paid|spent|for)\b)/i;
const SEPARATOR_ROW_PATTERN = /^[-–—=_*#~`]+$/;

/** Returns the label of a total, separator, repeated header or Sortly folder; otherwise null. */
export function findStructuralLabel(
  { headers, columnIndexes }: ItemTable,
  row: ItemRow,
): string | null {
  const label = getCell(row, columnIndexes.name) || (row.cells.find(Boolean) ?? '');
  const hasDate = getCell(row, columnIndexes.purchaseDate) !== '';
  const isStructural =
    TOTAL_LABEL_PATTERN.test(label) ||
    (!hasDate && QUALIFIED_TOTAL_LABEL_PATTERN.test(label)) ||
    SEPARATOR_ROW_PATTERN.test(row.cells.join('')) ||
    row.cells.every((cell, index) => cell === headers[index]) ||
    getCell(row, columnIndexes.entryType) === 'Folder';
  return isStructural ? label : null;
}

import type { Table } from '../tabular/table';
import type { ColumnField } from './headerSynonyms';

const TOTAL_QUALIFIER_PATTERN = /[([].*(?:total|totaal|gesamt)/i;
const UNIT_QUALIFIER_PATTERN =
  /[([].*(?:\beach|\bea\b|per (?:item|unit|piece)|unitai?r|stück|stuk)/i;

/**
 * Synonyms match without the text in brackets, but "Price (total)" is not a unit price, and
 * "Paid (each)" is not a total.
 */
export function applyPriceQualifiers(table: Table<ColumnField>): Table<ColumnField> {
  const { unitPrice: unitIndex, totalPrice: totalIndex, ...otherIndexes } = table.columnIndexes;
  const unitHeader = table.headers[unitIndex ?? -1] ?? '';
  const totalHeader = table.headers[totalIndex ?? -1] ?? '';
  if (TOTAL_QUALIFIER_PATTERN.test(unitHeader)) {
    return { ...table, columnIndexes: { ...otherIndexes, totalPrice: unitIndex } };
  }
  if (UNIT_QUALIFIER_PATTERN.test(totalHeader)) {
    return { ...table, columnIndexes: { ...otherIndexes, unitPrice: totalIndex } };
  }
  return table;
}

import { groupBy, IMPORT_FIELDS, MAX_NAME_LENGTH, type ImportTable } from '@inventory/core';
import { cleanLine, shortenText } from '../purchases/storableText';
import { getCell } from '../tabular/table';
import { unescapeTextCell } from '../tabular/textCell';
import type { ItemTable } from './itemTable';

function countRecognizedColumns({ columnIndexes }: ItemTable): number {
  return 'name' in columnIndexes ? Object.keys(columnIndexes).length : 0;
}

/** Returns each sheet and each union of sheets with equal headers, the best recognized first. */
export function listSelectableTables(sheetTables: readonly ItemTable[]): ItemTable[] {
  const tableGroups = groupBy(sheetTables, ({ headers }) => JSON.stringify(headers));
  const unions = [...tableGroups.values()].flatMap((tables) =>
    tables[0] && tables.length > 1
      ? { ...tables[0], rows: tables.flatMap(({ rows }) => rows) }
      : [],
  );
  return [...unions, ...sheetTables].sort(
    (first, second) => countRecognizedColumns(second) - countRecognizedColumns(first),
  );
}

/** Returns a cell as one short line, for display. */
export function summarizeCell(cell: string): string {
  return shortenText(cleanLine(cell), MAX_NAME_LENGTH);
}

export function describeTable({ format, headers, columnIndexes, rows }: ItemTable): ImportTable {
  const guessedFields = IMPORT_FIELDS.filter((field) => field in columnIndexes);
  const hasPrice = 'unitPrice' in columnIndexes || 'totalPrice' in columnIndexes;
  const hasPriceAndDate = hasPrice && 'purchaseDate' in columnIndexes;
  return {
    sheetNames: [...new Set(rows.flatMap(({ sheetName }) => sheetName ?? []))],
    format,
    rowCount: rows.length,
    columns: headers.map((header, index) => {
      const sampleCell = rows.find((row) => getCell(row, index) !== '')?.cells[index] ?? '';
      return {
        header: summarizeCell(header),
        sampleCell: summarizeCell(unescapeTextCell(sampleCell)),
      };
    }),
    guessedMapping: Object.fromEntries(guessedFields.map((field) => [field, columnIndexes[field]])),
    isMappingComplete: 'name' in columnIndexes && (format !== 'generic' || hasPriceAndDate),
  };
}

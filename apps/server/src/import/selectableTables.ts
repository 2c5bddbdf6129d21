import { groupBy, IMPORT_FIELDS, MAX_NAME_LENGTH, type ImportTable } from '@inventory/core';
import { cleanLine, shortenText } from '../purchases/storableText';
import { getCell } from '../tabular/table';
import { unescapeTextCell } from '../tabular/textCell';
import type { ItemTable } from './itemTable';
import { joinTables } from './joinTables';

function countRecognizedColumns({ columnIndexes }: ItemTable): number {
  return 'name' in columnIndexes ? Object.keys(columnIndexes).length : 0;
}

/** The price headers are part of the key, because they can state a currency. */
function createLayoutKey({ format, headers, columnIndexes }: ItemTable): string {
  const { name, unitPrice, totalPrice } = columnIndexes;
  const keyHeaders =
    name === undefined
      ? headers
      : [name, unitPrice, totalPrice].map((index) => headers[index ?? -1]);
  return JSON.stringify([format, keyHeaders]).toLowerCase();
}

/** Returns each sheet and each union of sheets with one layout, the best recognized first. */
export function listSelectableTables(sheetTables: readonly ItemTable[]): ItemTable[] {
  const unions = [...groupBy(sheetTables, createLayoutKey).values()].flatMap((tables) =>
    tables[0] && tables.length > 1 ? joinTables(tables[0].format, tables) : [],
  );
  return [...unions, ...sheetTables].sort(
    (first, second) => countRecognizedColumns(second) - countRecognizedColumns(first),
  );
}

/** Returns a cell as one short line, for display. */
export function summarizeCell(cell: string): string {
  return shortenText(cleanLine(cell), MAX_NAME_LENGTH);
}

function isMappingComplete({ format, columnIndexes }: ItemTable): boolean {
  const priceFields = ['unitPrice', 'totalPrice'].filter((field) => field in columnIndexes);
  // Without a quantity column, a second price column such as "Amount" can be the quantity.
  const hasDefinitePrice =
    priceFields.length === 1 || (priceFields.length === 2 && 'quantity' in columnIndexes);
  const hasPriceAndDate = hasDefinitePrice && 'purchaseDate' in columnIndexes;
  return 'name' in columnIndexes && (format !== 'generic' || hasPriceAndDate);
}

export function describeTable(table: ItemTable): ImportTable {
  const { format, headers, columnIndexes, rows } = table;
  const guessedFields = IMPORT_FIELDS.filter((field) => field in columnIndexes);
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
    isMappingComplete: isMappingComplete(table),
  };
}

import type { ImportFormat } from '@inventory/core';
import { getCell } from '../tabular/table';
import type { ItemRow, ItemTable } from './itemTable';

/** `key` identifies the column across sheets: its field, or else its header. */
type Column = { key: string; header: string };

function listColumns({ headers, columnIndexes }: ItemTable): Column[] {
  const fieldByIndex = new Map(
    Object.entries(columnIndexes).map(([field, index]) => [index, field]),
  );
  return headers.map((header, index) => ({
    key: fieldByIndex.get(index) ?? `header:${header}`,
    header,
  }));
}

function alignRows(table: ItemTable, joinedKeys: readonly string[]): ItemRow[] {
  const ownKeys = listColumns(table).map(({ key }) => key);
  const ownIndexes = joinedKeys.map((key) => ownKeys.indexOf(key));
  return table.rows.map((row) => ({
    ...row,
    cells: ownIndexes.map((index) => getCell(row, index)),
  }));
}

/** Returns one table with every row and column of `tables`. */
export function joinTables(format: ImportFormat, tables: readonly ItemTable[]): ItemTable {
  const headerByKey = new Map(tables.flatMap(listColumns).map(({ key, header }) => [key, header]));
  const keys = [...headerByKey.keys()];
  const fields = tables.flatMap(({ columnIndexes }) => Object.keys(columnIndexes));
  return {
    format,
    headers: [...headerByKey.values()],
    columnIndexes: Object.fromEntries(fields.map((field) => [field, keys.indexOf(field)])),
    rows: tables.flatMap((table) => alignRows(table, keys)),
  };
}

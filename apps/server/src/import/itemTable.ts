import type { ImportFormat } from '@inventory/core';
import {
  findTable,
  getCell,
  type ColumnIndexes,
  type Table,
  type TableRow,
} from '../tabular/table';
import { classifyName, type NameClassification } from './classifyName';
import { AMAZON_SYNONYMS, GENERIC_SYNONYMS, type ColumnField } from './headerSynonyms';
import { applyPriceQualifiers } from './priceQualifiers';
import { isPrivateColumn } from './privateColumns';

/** Longer than any stored text, so that ingestion still shortens a cell with an ellipsis. */
const MAX_CELL_LENGTH = 2000;
const MIN_RECOGNIZED_HEADER_COUNT = 2;
const NUMERIC_CELL_PATTERN = /^\P{L}*\d\P{L}*$/u;
/** A delimiter and then a line break: an unmatched quote has joined several rows into one name. */
const JOINED_ROWS_PATTERN = /[,;\t|]\S.*\n/;

export type ItemRow = TableRow & {
  sheetName: string | null;
  /** True when an extra delimiter or quote has shifted the row's cells. `cells` is then empty. */
  hasExtraCells: boolean;
  /** Valid only while the name and merchant columns are the guessed ones. */
  classification?: NameClassification;
};

/** The rows under a sheet's header, without address and card columns. */
export type ItemTable = {
  format: ImportFormat;
  headers: string[];
  columnIndexes: ColumnIndexes<ColumnField>;
  rows: ItemRow[];
};

/** Without known headers, the first row of several cells is the header unless it has a number. */
function findUnrecognizedTable(rows: readonly TableRow[]): Table<ColumnField> {
  const firstWideIndex = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const tableRows = rows.slice(Math.max(firstWideIndex, 0));
  const { headers, columnIndexes } = findTable(tableRows.slice(0, 1), GENERIC_SYNONYMS);
  const hasHeader =
    'name' in columnIndexes ||
    (firstWideIndex !== -1 && !headers.some((cell) => NUMERIC_CELL_PATTERN.test(cell)));
  if (hasHeader) {
    return { headers, columnIndexes, dataRows: tableRows.slice(1) };
  }
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return { headers: Array<string>(columnCount).fill(''), columnIndexes: {}, dataRows: [...rows] };
}

function findItemHeader(rows: readonly TableRow[], format: ImportFormat): Table<ColumnField> {
  const table = findTable(rows, format === 'amazon' ? AMAZON_SYNONYMS : GENERIC_SYNONYMS);
  const isRecognized = Object.keys(table.columnIndexes).length >= MIN_RECOGNIZED_HEADER_COUNT;
  return isRecognized ? table : findUnrecognizedTable(rows);
}

function isAssignableColumn({ headers, dataRows }: Table<ColumnField>, index: number): boolean {
  const cells = dataRows.map((row) => getCell(row, index)).filter(Boolean);
  return cells.length > 0 && !isPrivateColumn(headers[index] ?? '', cells);
}

/** Returns the indexes of the recognized columns and of those that the user can assign. */
function listRetainedColumns(table: Table<ColumnField>, format: ImportFormat): number[] {
  const recognizedIndexes = new Set(Object.values(table.columnIndexes));
  return [...table.headers.keys()].filter(
    (index) =>
      recognizedIndexes.has(index) || (format !== 'amazon' && isAssignableColumn(table, index)),
  );
}

/** Returns null when `sheetRows` has no row that could be an item. */
export function createItemTable(
  sheetRows: readonly TableRow[],
  format: ImportFormat,
  sheetName: string | null,
): ItemTable | null {
  const table = applyPriceQualifiers(findItemHeader(sheetRows, format));
  const retainedIndexes = listRetainedColumns(table, format);

  function createItemRow(row: TableRow): ItemRow {
    const name = getCell(row, table.columnIndexes.name).slice(0, MAX_CELL_LENGTH);
    const hasExtraCells =
      row.cells.slice(table.headers.length).some(Boolean) || JOINED_ROWS_PATTERN.test(name);
    const cells = hasExtraCells
      ? []
      : retainedIndexes.map((index) => getCell(row, index).slice(0, MAX_CELL_LENGTH));
    return { lineNumber: row.lineNumber, cells, sheetName, hasExtraCells };
  }

  // Amazon's shipment report has no name column, and its empty report has one row with a notice.
  const hasItems = table.dataRows.some(
    (row) => format !== 'amazon' || getCell(row, table.columnIndexes.name) !== '',
  );
  if (!hasItems) {
    return null;
  }
  return {
    format,
    headers: retainedIndexes.map((index) => table.headers[index] || `Column ${index + 1}`),
    columnIndexes: Object.fromEntries(
      Object.entries(table.columnIndexes).map(([field, index]) => [
        field,
        retainedIndexes.indexOf(index),
      ]),
    ),
    rows: table.dataRows.map(createItemRow),
  };
}

/** Classification is the slowest step per row, so it is stored and not repeated for each preview. */
export function classifyRows(table: ItemTable): ItemTable {
  const { name: nameIndex, merchant: merchantIndex } = table.columnIndexes;
  const rows = table.rows.map((row) => ({
    classification: classifyName(
      getCell(row, nameIndex),
      getCell(row, merchantIndex),
      table.format,
    ),
    ...row,
  }));
  return { ...table, rows };
}

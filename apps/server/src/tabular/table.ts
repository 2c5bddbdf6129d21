import { normalizeText } from '@inventory/core';

/** Titles, notes and export details precede the header by at most this many non-empty rows. */
const MAX_HEADER_ROW_INDEX = 30;

/** `lineNumber` is that of the row's first line, from 1. Cells are trimmed. */
export type TableRow = { lineNumber: number; cells: string[] };

/** The headers that identify each field, in order of preference. */
export type HeaderSynonyms<Field extends string> = Record<Field, readonly string[]>;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

export type Table<Field extends string> = {
  headers: string[];
  columnIndexes: ColumnIndexes<Field>;
  dataRows: TableRow[];
};

/** "Median price", "median_price" and "MedianPrice" have the same key. */
function createHeaderKey(header: string): string {
  return normalizeText(header).replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumnIndexes<Field extends string>(
  headers: readonly string[],
  synonyms: HeaderSynonyms<Field>,
): ColumnIndexes<Field> {
  const headerKeys = headers.map(createHeaderKey);
  const columnIndexes: ColumnIndexes<Field> = {};
  for (const field in synonyms) {
    const headerKey = synonyms[field].map(createHeaderKey).find((key) => headerKeys.includes(key));
    if (headerKey !== undefined) {
      columnIndexes[field] = headerKeys.indexOf(headerKey);
    }
  }
  return columnIndexes;
}

/** The header is the first row that names the most fields. The rows above it are dropped. */
export function findTable<Field extends string>(
  rows: readonly TableRow[],
  synonyms: HeaderSynonyms<Field>,
): Table<Field> {
  const fieldCounts = rows
    .slice(0, MAX_HEADER_ROW_INDEX + 1)
    .map(({ cells }) => Object.keys(findColumnIndexes(cells, synonyms)).length);
  const headerIndex = fieldCounts.indexOf(Math.max(...fieldCounts));
  const headers = rows[headerIndex]?.cells ?? [];
  return {
    headers,
    columnIndexes: findColumnIndexes(headers, synonyms),
    dataRows: rows.slice(headerIndex + 1),
  };
}

/** Returns an empty string for a column that the table or the row lacks. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

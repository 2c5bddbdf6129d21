import { isCurrencyCode, normalizeText } from '@inventory/core';

/** Titles, notes and export details precede the header by at most this many non-empty rows. */
export const MAX_HEADER_ROW_INDEX = 30;

/** The end of "Price (each)", "Price USD" or "Preis in EUR". */
const HEADER_UNIT_PATTERN = /[([].*|(?: in)? (?:([A-Z]{3})|Euro|\p{Sc})$/u;

/** `lineNumber` is that of the row's first line, from 1. Cells are trimmed. */
export type TableRow = { lineNumber: number; cells: string[] };

export type Sheet = { name: string; rows: TableRow[] };

/** Throws when a sheet has too many non-empty rows. */
export type RowCountValidator = (rowCount: number) => void;

/** The headers that identify each field, in order of preference. An earlier field selects first. */
export type HeaderSynonyms<Field extends string> = Partial<Record<Field, readonly string[]>>;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

export type Table<Field extends string> = {
  headers: string[];
  columnIndexes: ColumnIndexes<Field>;
  dataRows: TableRow[];
};

/** "Median price", "median_price" and "MedianPrice" have the same key. */
export function createHeaderKey(header: string): string {
  return normalizeText(header).replace(/[^\p{L}\p{N}]/gu, '');
}

function removeUnit(header: string): string {
  return header.replace(HEADER_UNIT_PATTERN, (unit, code?: string) =>
    code === undefined || isCurrencyCode(code) ? '' : unit,
  );
}

function findColumnIndexes<Field extends string>(
  headers: readonly string[],
  synonyms: HeaderSynonyms<Field>,
): ColumnIndexes<Field> {
  const headerKeys = headers.map(createHeaderKey);
  const unitlessKeys = headers.map(removeUnit).map(createHeaderKey);
  const columnIndexes: ColumnIndexes<Field> = {};
  for (const field in synonyms) {
    const assignedIndexes = Object.values(columnIndexes);
    const columnIndex = synonyms[field]
      ?.map(createHeaderKey)
      .flatMap((key) => [headerKeys.indexOf(key), unitlessKeys.indexOf(key)])
      .find((index) => index !== -1 && !assignedIndexes.includes(index));
    if (columnIndex !== undefined) {
      columnIndexes[field] = columnIndex;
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

export function hasContent({ cells }: TableRow): boolean {
  return cells.some((cell) => cell !== '');
}

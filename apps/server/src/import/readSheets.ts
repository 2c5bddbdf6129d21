import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { MAX_IMPORT_ROWS } from '@inventory/core';
import {
  extractEntries,
  isZipArchive,
  listArchiveEntries,
  type ArchiveEntry,
} from '../tabular/archive';
import { readDelimitedRows } from '../tabular/delimitedText';
import { FileRefusalError } from '../tabular/fileRefusalError';
import { MAX_HEADER_ROW_INDEX, type Sheet, type TableRow } from '../tabular/table';
import { isWorkbook, readWorkbookSheets } from '../tabular/workbook';

const MAX_COLUMN_COUNT = 250;
const UTF16_BYTE_ORDER_MARK = Buffer.from('\uFEFF', 'utf16le');
/** A name that starts with a dot is metadata that macOS adds to an archive. */
const TEXT_PATH_PATTERN = /(?:^|\/)[^./][^/]*\.[ct]sv$/i;
const ORDER_HISTORY_PATH_PATTERN = /(?:^|\/)(?:Retail\.OrderHistory|Order History)[^/]*$/i;

export function validateDataRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new FileRefusalError('too_many_rows', `Expected at most ${MAX_IMPORT_ROWS} rows`);
  }
}

/** The position of the header is unknown while parsing, so this allows for its last possible one. */
function validateSheetRowCount(rowCount: number): void {
  validateDataRowCount(rowCount - (MAX_HEADER_ROW_INDEX + 1));
}

function readTextSheet(name: string, bytes: Buffer): Sheet {
  if (!isUtf8(bytes)) {
    const isBinary = bytes.includes(0) && bytes.indexOf(UTF16_BYTE_ORDER_MARK) !== 0;
    throw isBinary
      ? new FileRefusalError('unsupported_file_type', 'Expected UTF-8 text, XLSX or ZIP')
      : new FileRefusalError('unsupported_encoding', 'Expected text encoded as UTF-8');
  }
  return { name, rows: readDelimitedRows(bytes, validateSheetRowCount) };
}

/** Amazon's archive also lists returns, carts and digital orders, which are not read. */
async function readArchivedSheets(entries: readonly ArchiveEntry[]): Promise<Sheet[]> {
  const textEntries = entries.filter(({ path }) => TEXT_PATH_PATTERN.test(path));
  const orderEntries = textEntries.filter(({ path }) => ORDER_HISTORY_PATH_PATTERN.test(path));
  const files = await extractEntries(orderEntries.length > 0 ? orderEntries : textEntries);
  return files.map(({ path, bytes }) => readTextSheet(posix.basename(path), bytes));
}

async function readAllSheets(bytes: Buffer): Promise<Sheet[]> {
  if (!isZipArchive(bytes)) {
    return [readTextSheet('', bytes)];
  }
  const entries = await listArchiveEntries(bytes);
  return isWorkbook(entries)
    ? readWorkbookSheets(entries, validateSheetRowCount)
    : readArchivedSheets(entries);
}

function truncateRow({ lineNumber, cells }: TableRow): TableRow {
  return { lineNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) };
}

/** Returns the non-empty sheets of a CSV, TSV, XLSX or ZIP file. Throws a FileRefusalError. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  return (await readAllSheets(bytes))
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }) => ({ name, rows: rows.map(truncateRow) }));
}

import { buffer } from 'node:stream/consumers';
import { getCalendarDate } from '@inventory/core';
import readXlsxFile from 'read-excel-file/node';
import { ZipFile } from 'yazl';
import {
  extractEntries,
  validateExpandedSize,
  type ArchiveEntry,
  type ArchiveFile,
} from './archive';
import { hasContent, type RowCountValidator, type Sheet } from './table';

const WORKBOOK_PATH = 'xl/workbook.xml';
const XML_PATH_PATTERN = /\.(?:xml|rels)$/;
/** The tag of an empty cell is self-closing. */
const FILLED_CELL_PATTERN = /<c r="([A-Z]+)(\d+)"[^<>/]*>/g;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const BYTES_PER_CELL = 8;
/** Excel's precision. Further digits are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}\.\d{3}$/;

export function isWorkbook(entries: readonly ArchiveEntry[]): boolean {
  return entries.some(({ path }) => path === WORKBOOK_PATH);
}

/** Returns 1 for "A" and 27 for "AA". */
function parseColumnNumber(letters: string): number {
  return Array.from(letters).reduce(
    (number, letter) => number * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1,
    0,
  );
}

/** Scans only the cell addresses, so that an oversized sheet is refused before it is parsed. */
function validateSheetSize(xml: Buffer, validateRowCount: RowCountValidator): void {
  const filledRowNumbers = new Set<string>();
  let columnCount = 0;
  for (const [, letters = '', rowNumber = ''] of xml
    .toString('latin1')
    .matchAll(FILLED_CELL_PATTERN)) {
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
    validateRowCount(filledRowNumbers.add(rowNumber).size);
    // The library allocates every cell above and to the left of the last one, even an empty one.
    validateExpandedSize(Number(rowNumber) * columnCount * BYTES_PER_CELL);
  }
}

/** read-excel-file decompresses without a limit, so it receives only files of a verified size. */
function createUncompressedArchive(files: readonly ArchiveFile[]): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const { path, bytes } of files) {
    zipFile.addBuffer(bytes, path, { compress: false });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

function formatNumber(value: number): string {
  if (Number.isInteger(value)) {
    return String(value);
  }
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // A fourth decimal shows that the point in "1.234" does not separate thousands.
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? `${text}0` : text;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    // A date cell has no time zone, and the library returns its fields as UTC.
    return getCalendarDate(value, 'utc');
  }
  if (typeof value === 'number') {
    return formatNumber(value);
  }
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Returns the non-empty rows of each sheet of an XLSX file, with dates and numbers as text. */
export async function readWorkbookSheets(
  entries: readonly ArchiveEntry[],
  validateRowCount: RowCountValidator,
): Promise<Sheet[]> {
  const files = await extractEntries(entries.filter(({ path }) => XML_PATH_PATTERN.test(path)));
  for (const { bytes } of files) {
    validateSheetSize(bytes, validateRowCount);
  }
  const sheets = await readXlsxFile(await createUncompressedArchive(files));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, rowIndex) => ({ lineNumber: rowIndex + 1, cells: values.map(formatCell) }))
      .filter(hasContent),
  }));
}

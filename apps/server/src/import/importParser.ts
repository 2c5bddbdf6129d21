import { gunzipSync, gzipSync } from 'node:zlib';
import type { ImportDraft } from '@inventory/core';
import { FileRefusalError, type FileRefusalCode } from '../tabular/fileRefusalError';
import { classifyRows, createItemTable, type ItemTable } from './itemTable';
import { readSheets, validateDataRowCount } from './readSheets';
import { convertTable, type ConvertedTable } from './rows/convertTable';
import type { ConversionOptions } from './rows/valueParser';
import { describeTable, listSelectableTables } from './selectableTables';
import { detectSheetFormat } from './sheetFormat';

/** `content` is opaque outside this module, so the main thread never deserializes the rows. */
type ParsedFile = { status: 'parsed'; tables: ImportDraft['tables']; content: Uint8Array };

type RefusedFile = { status: 'refused'; code: FileRefusalCode; message: string };

/** Both functions run in a worker thread, and reject with an ExtractionError. */
export type ImportParser = {
  parseImportFile: (bytes: Uint8Array) => Promise<ParsedFile | RefusedFile>;
  convertImportContent: (
    content: Uint8Array,
    options: ConversionOptions,
  ) => Promise<ConvertedTable | null>;
};

async function parseFile(bytes: Buffer): Promise<ParsedFile> {
  const sheets = (await readSheets(bytes)).map((sheet) => ({
    ...sheet,
    format: detectSheetFormat(sheet.rows),
  }));
  const sheetTables = sheets.flatMap(({ name, rows, format }) => {
    const sheetName = sheets.length > 1 ? name : null;
    return format === 'refunds' ? [] : (createItemTable(rows, format, sheetName) ?? []);
  });
  validateDataRowCount(sheetTables.reduce((count, { rows }) => count + rows.length, 0));

  const [firstTable, ...otherTables] = listSelectableTables(sheetTables).map(describeTable);
  if (!firstTable) {
    throw sheets.some(({ format }) => format === 'refunds')
      ? new FileRefusalError('only_refunds_in_file', 'The file lists refunds, not purchases')
      : new FileRefusalError('no_items_in_file', 'The file lists no items');
  }
  const content = gzipSync(JSON.stringify(sheetTables.map(classifyRows)), { level: 1 });
  return { status: 'parsed', tables: [firstTable, ...otherTables], content };
}

/** A refusal is returned, because an error loses its code when it leaves the worker thread. */
export async function parseImportFile(bytes: Uint8Array): Promise<ParsedFile | RefusedFile> {
  try {
    return await parseFile(Buffer.from(bytes));
  } catch (error) {
    if (error instanceof FileRefusalError) {
      return { status: 'refused', code: error.code, message: error.message };
    }
    throw error;
  }
}

/** Returns null when `content` has no table at `options.tableIndex`. */
export function convertImportContent(
  content: Uint8Array,
  options: ConversionOptions,
): ConvertedTable | null {
  const sheetTables = JSON.parse(gunzipSync(content).toString()) as ItemTable[];
  const table = listSelectableTables(sheetTables)[options.tableIndex];
  return table ? convertTable(table, options) : null;
}

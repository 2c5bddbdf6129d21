import { parse } from 'csv-parse/sync';
import type { TableRow } from './table';

// On a tie the earlier one is selected, because commas also occur in amounts and names.
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

/** A record whose quote is never closed is omitted, together with all of the text after it. */
function parseRecords(text: string, delimiter: string): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: '\n',
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
  });
}

/** Returns the size of the largest group of records that have the same count of 2 or more cells. */
function countUniformRecords(records: readonly string[][]): number {
  const recordCountByWidth = new Map<number, number>();
  for (const { length } of records.filter((record) => record.length > 1)) {
    recordCountByWidth.set(length, (recordCountByWidth.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...recordCountByWidth.values());
}

function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    recordCount: countUniformRecords(parseRecords(sample, delimiter)),
  }));
  return candidates.reduce((best, other) => (other.recordCount > best.recordCount ? other : best))
    .delimiter;
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

/** Reads a quote that is never closed as text, so that it does not consume the rows after it. */
function parseAllRecords(text: string, delimiter: string): string[][] {
  const records = parseRecords(text, delimiter);
  const lineCount = records.reduce((count, record) => count + countLineBreaks(record) + 1, 0);
  const unparsedLines = text.split('\n').slice(lineCount);
  return records.concat(unparsedLines.map((line) => line.split(delimiter)));
}

/** Returns the non-empty rows of a UTF-8 file delimited by commas, semicolons, tabs or pipes. */
export function readDelimitedRows(bytes: Uint8Array): TableRow[] {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let lineNumber = 1;
  for (const record of parseAllRecords(text, detectDelimiter(text))) {
    const cells = record.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) {
      rows.push({ lineNumber, cells });
    }
    lineNumber += countLineBreaks(record) + 1;
  }
  return rows;
}

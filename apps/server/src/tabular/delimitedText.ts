import { parse } from 'csv-parse/sync';
import { hasContent, type RowCountValidator, type TableRow } from './table';

// On a tie the earlier one is selected, because commas also occur in amounts and names.
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** Ends with the last non-empty row. A spreadsheet can save a million empty rows after it. */
const USED_ROWS_PATTERN = /^.*[^\s,;|][^\r\n]*/s;

/** A record whose quote is never closed is omitted, together with all of the text after it. */
const PARSER_OPTIONS = {
  record_delimiter: '\n',
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_records_with_error: true,
};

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
    recordCount: countUniformRecords(parse(sample, { ...PARSER_OPTIONS, delimiter })),
  }));
  return candidates.reduce((best, other) => (other.recordCount > best.recordCount ? other : best))
    .delimiter;
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

/**
 * Returns the non-empty rows of a UTF-8 file delimited by commas, semicolons, tabs or pipes.
 * @param validateRowCount - Called after each row, so that it can stop the parser by throwing.
 *   Empty and non-empty rows are counted separately.
 */
export function readDelimitedRows(
  bytes: Uint8Array,
  validateRowCount?: RowCountValidator,
): TableRow[] {
  const [usedText = ''] = USED_ROWS_PATTERN.exec(new TextDecoder().decode(bytes)) ?? [];
  const text = usedText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: TableRow[] = [];
  let lineNumber = 1;
  let emptyRowCount = 0;

  function addRecord(record: string[]): undefined {
    const row = { lineNumber, cells: record.map((cell) => cell.trim()) };
    lineNumber += countLineBreaks(record) + 1;
    if (hasContent(row)) {
      rows.push(row);
    } else {
      emptyRowCount += 1;
    }
    validateRowCount?.(Math.max(rows.length, emptyRowCount));
  }

  parse(text, { ...PARSER_OPTIONS, delimiter, on_record: addRecord });
  // A quote that is never closed is read as text, so that it does not consume the rows after it.
  for (const unparsedLine of text.split('\n').slice(lineNumber - 1)) {
    addRecord(unparsedLine.split(delimiter));
  }
  return rows;
}

import {
  MIN_CALENDAR_DATE,
  type CalendarDate,
  type ImportFormat,
  type RowProblem,
  type RowProblemCode,
} from '@inventory/core';
import { createHeaderKey, getCell } from '../../tabular/table';
import { unescapeTextCell } from '../../tabular/textCell';
import type { ColumnField } from '../headerSynonyms';
import type { ItemRow, ItemTable } from '../itemTable';
import { summarizeCell } from '../selectableTables';
import { findCurrencyCandidates } from './currencyMarks';
import { normalizeAmountCell } from './normalizeAmountCell';
import type { ValueParser } from './valueParser';

/** What programs and people write for "no value". "0001-01-01" is Homebox's empty date. */
const NULL_CELL_PATTERN =
  /^(?:not available|not applicable|#?n\/a|na|nan|null|none|unknown|tbd|[-–—?]+|0001-01-01.*)$/i;

/** Reads one row's cells by field. A function returns null for an empty or absent cell. */
export type RowReader = {
  format: ImportFormat;
  currency: string;
  parser: ValueParser;
  readText: (field: ColumnField) => string | null;
  /** Returns the key of the label that the cell equals, ignoring case and punctuation. */
  readLabel: <Key extends string>(field: ColumnField, labels: Record<Key, string>) => Key | null;
  /** Returns minor units, or null for a cell that is invalid or negative. */
  readAmount: (field: ColumnField) => number | null;
  /** Returns null for an invalid cell. */
  readDate: (field: ColumnField) => CalendarDate | null;
  /** Returns the cell after its header, such as "Warranty: lifetime", for an item's notes. */
  describeCell: (field: ColumnField) => string | null;
  /** Marks the row as invalid. Only the first problem is retained. */
  reportProblem: (code: RowProblemCode, field: ColumnField) => void;
  getProblem: () => RowProblem | undefined;
};

export function createRowReader(table: ItemTable, row: ItemRow, parser: ValueParser): RowReader {
  const { format, headers, columnIndexes } = table;
  let problem: RowProblem | undefined;
  const currency = readCurrency();

  function readText(field: ColumnField): string | null {
    const cell = getCell(row, columnIndexes[field]);
    const isNull = cell === '' || (format !== 'inventory' && NULL_CELL_PATTERN.test(cell));
    return isNull ? null : unescapeTextCell(cell);
  }

  function reportProblem(code: RowProblemCode, field: ColumnField): void {
    problem ??= { code, cell: summarizeCell(readText(field) ?? '') };
  }

  function readCurrency(): string {
    const currencyCell = readText('currency') ?? '';
    const priceCell = readText('unitPrice') ?? readText('totalPrice') ?? '';
    const statedCandidates =
      findCurrencyCandidates(currencyCell) ?? findCurrencyCandidates(currencyCell.toUpperCase());
    if (currencyCell !== '' && !statedCandidates) {
      reportProblem('invalid_currency', 'currency');
    }
    const candidates = statedCandidates ?? findCurrencyCandidates(normalizeAmountCell(priceCell));
    return parser.selectCurrency(candidates, priceCell !== '' && !problem);
  }

  function readLabel<Key extends string>(
    field: ColumnField,
    labels: Record<Key, string>,
  ): Key | null {
    const cell = readText(field);
    if (cell === null) {
      return null;
    }
    const cellKey = createHeaderKey(cell);
    const keys = Object.keys(labels) as Key[];
    return keys.find((key) => createHeaderKey(labels[key]) === cellKey) ?? null;
  }

  function readAmount(field: ColumnField): number | null {
    const cell = readText(field);
    const amountMinor = cell === null ? null : parser.parseAmount(cell, currency);
    return amountMinor !== null && amountMinor >= 0 ? amountMinor : null;
  }

  function readDate(field: ColumnField): CalendarDate | null {
    const cell = readText(field);
    const date = cell === null ? null : parser.parseDate(cell);
    return date !== null && date >= MIN_CALENDAR_DATE ? date : null;
  }

  function describeCell(field: ColumnField): string | null {
    const cell = readText(field);
    return cell && `${headers[columnIndexes[field] ?? -1]}: ${cell}`;
  }

  return {
    format,
    currency,
    parser,
    readText,
    readLabel,
    readAmount,
    readDate,
    describeCell,
    reportProblem,
    getProblem: () => problem,
  };
}

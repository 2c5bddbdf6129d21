import type { CalendarDate, ImportAmbiguities, ImportOptions } from '@inventory/core';
import { detectDecimalMark, parseAmountCell, parseNumberCell } from '../../tabular/amountCell';
import type { CellResult } from '../../tabular/cellResult';
import { detectDateOrder, parseDateCell } from '../../tabular/dateCell';
import { getCell } from '../../tabular/table';
import type { ColumnField } from '../headerSynonyms';
import type { ItemTable } from '../itemTable';
import { findColumnCurrencies, findCurrencyCandidates } from './currencyMarks';
import { normalizeAmountCell } from './normalizeAmountCell';

const DATE_FIELDS: ColumnField[] = [
  'purchaseDate',
  'warrantyEndDate',
  'marketPriceDate',
  'saleDate',
  'removalDate',
];
const AMOUNT_FIELDS: ColumnField[] = [
  'unitPrice',
  'totalPrice',
  'unitTax',
  'lineTotal',
  'replacementCost',
  'manualValue',
  'saleTotal',
];

export type ConversionOptions = Omit<ImportOptions, 'minimumItemPrice'> & {
  homeCurrency: string;
  timeZone: string;
  today: CalendarDate;
};

/** Parses cells by the conventions of their table. Each parser returns null for an invalid cell. */
export type ValueParser = {
  parseDate: (cell: string) => CalendarDate | null;
  parseAmount: (cell: string, currency: string) => number | null;
  parseNumber: (cell: string) => number | null;
  /** @param rowCandidates - The currencies that the row's own symbol or code can stand for. */
  selectCurrency: (rowCandidates: string[] | undefined, hasPrice: boolean) => string;
  /** The first example of each ambiguity in the cells parsed so far. */
  ambiguities: ImportAmbiguities;
};

function listCells({ rows, columnIndexes }: ItemTable, fields: readonly ColumnField[]): string[] {
  return fields
    .filter((field) => field in columnIndexes)
    .flatMap((field) => rows.map((row) => getCell(row, columnIndexes[field])));
}

function listAmountCells(table: ItemTable, fields: readonly ColumnField[]): string[] {
  return listCells(table, fields).map(normalizeAmountCell);
}

/** Returns the currencies that the price column names in its header, or else in its cells. */
function findTableCurrencies(table: ItemTable): string[] | undefined {
  const priceField = 'unitPrice' in table.columnIndexes ? 'unitPrice' : 'totalPrice';
  const header = table.headers[table.columnIndexes[priceField] ?? -1] ?? '';
  return (
    findCurrencyCandidates(header) ?? findColumnCurrencies(listAmountCells(table, [priceField]))
  );
}

/** Under the header "Price (CAD)", a row's "$" stands only for CAD. */
function narrowCandidates(rowCandidates?: string[], tableCandidates: string[] = []): string[] {
  if (!rowCandidates) {
    return tableCandidates;
  }
  const sharedCandidates = rowCandidates.filter((currency) => tableCandidates.includes(currency));
  return sharedCandidates.length > 0 ? sharedCandidates : rowCandidates;
}

function getValue<Value>(result: CellResult<Value>): Value | null {
  return result.status === 'parsed' ? result.value : null;
}

export function createValueParser(table: ItemTable, options: ConversionOptions): ValueParser {
  const isMonthFirstFormat = table.format === 'amazon' || table.format === 'homebox';
  const dateOrder =
    detectDateOrder(listCells(table, DATE_FIELDS)) ?? (isMonthFirstFormat ? 'month_first' : null);
  const decimalMark =
    detectDecimalMark(listAmountCells(table, AMOUNT_FIELDS)) ??
    (table.format === 'amazon' ? '.' : null);
  const tableCurrencies = findTableCurrencies(table);
  const ambiguities: ImportAmbiguities = {};

  function parseDate(cell: string): CalendarDate | null {
    const result = parseDateCell(cell, dateOrder, options.timeZone);
    if (result.status !== 'ambiguous') {
      return getValue(result);
    }
    const readings = { day_first: result.readings[0], month_first: result.readings[1] };
    ambiguities.dateOrder ??= { cell, readings };
    return readings[options.dateOrder ?? 'day_first'];
  }

  function parseNumber(cell: string): number | null {
    const result = parseNumberCell(cell, null);
    if (result.status !== 'ambiguous') {
      return getValue(result);
    }
    const readings = { '.': result.readings[0], ',': result.readings[1] };
    if (decimalMark === null) {
      ambiguities.decimalMark ??= { cell, readings };
    }
    return readings[decimalMark ?? options.decimalMark ?? '.'];
  }

  function parseAmount(cell: string, currency: string): number | null {
    const amountText = normalizeAmountCell(cell);
    const result = parseAmountCell(amountText, currency, decimalMark);
    return result.status === 'ambiguous'
      ? getValue(parseAmountCell(String(parseNumber(amountText)), currency, '.'))
      : getValue(result);
  }

  function selectCurrency(rowCandidates: string[] | undefined, hasPrice: boolean): string {
    const candidates = narrowCandidates(rowCandidates, tableCurrencies);
    const [firstCandidate = options.homeCurrency] = candidates;
    if (candidates.length === 1) {
      return firstCandidate;
    }
    const isHomeCandidate = candidates.includes(options.homeCurrency);
    const currency = options.currency ?? (isHomeCandidate ? options.homeCurrency : firstCandidate);
    if (hasPrice) {
      ambiguities.currency ??= currency;
    }
    return currency;
  }

  return { parseDate, parseAmount, parseNumber, selectCurrency, ambiguities };
}

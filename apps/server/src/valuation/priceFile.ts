import { isCurrencyCode, type DateOrder, type DecimalMark } from '@inventory/core';
import { detectDecimalMark, parseAmountCell } from '../tabular/amountCell';
import { detectDateOrder, parseDateCell } from '../tabular/dateCell';
import { readDelimitedRows } from '../tabular/delimitedText';
import { findTable, getCell, type Table, type TableRow } from '../tabular/table';
import type { ObservedPrice } from './priceLookup';
import { createProductKey } from './productKey';

const HEADER_SYNONYMS = {
  name: ['product name', 'name', 'product', 'item', 'title'],
  currency: ['currency', 'currency code'],
  price: ['median price', 'price', 'median', 'market price'],
  date: ['date', 'price date', 'checked at'],
};

const PRICE_PROBLEMS = {
  invalid: 'Expected a price greater than 0',
  ambiguous: 'The separator can mark decimals or thousands; write 1234.00 or 1.2340',
};

const DATE_PROBLEMS = {
  invalid: 'Expected a date such as 2027-01-31',
  ambiguous: 'The day or the month can be first; write YYYY-MM-DD',
};

type PriceField = keyof typeof HEADER_SYNONYMS;

type PriceTable = Table<PriceField> & {
  decimalMark: DecimalMark | null;
  dateOrder: DateOrder | null;
};

type SkippedRow = { lineNumber: number; problem: string };

type PriceFile = {
  pricesByProductKey: Map<string, ObservedPrice[]>;
  skippedRows: SkippedRow[];
};

type InvalidHeader = { missingColumns: string[] };

/** Parses in a worker thread, and rejects with an ExtractionError. */
export type PriceFileParser = {
  parsePriceFile: (bytes: Uint8Array) => Promise<PriceFile | InvalidHeader>;
};

type PriceRow = { productKey: string; price: ObservedPrice };

function detectColumnFormats(table: Table<PriceField>): PriceTable {
  const { columnIndexes, dataRows } = table;
  return {
    ...table,
    decimalMark: detectDecimalMark(dataRows.map((row) => getCell(row, columnIndexes.price))),
    dateOrder: detectDateOrder(dataRows.map((row) => getCell(row, columnIndexes.date))),
  };
}

function parsePriceRow(row: TableRow, table: PriceTable): PriceRow | { problem: string } {
  const getField = (field: PriceField): string => getCell(row, table.columnIndexes[field]);
  const productKey = createProductKey(getField('name'));
  const currency = getField('currency').toUpperCase();
  const amount = parseAmountCell(getField('price'), currency, table.decimalMark);
  const date = parseDateCell(getField('date'), table.dateOrder, 'utc');

  if (row.cells.slice(table.headers.length).some((cell) => cell !== '')) {
    return {
      problem: 'The row has more cells than the header; quote a cell that has the delimiter',
    };
  }
  if (getField('name').includes('\n')) {
    return { problem: 'The name continues on the next lines; close its quote' };
  }
  if (productKey === '') {
    return { problem: 'Expected a product name' };
  }
  if (!isCurrencyCode(currency)) {
    return { problem: `Expected an ISO 4217 code: currency=${currency}` };
  }
  if (amount.status !== 'parsed' || amount.value <= 0) {
    const status = amount.status === 'ambiguous' ? 'ambiguous' : 'invalid';
    return { problem: `${PRICE_PROBLEMS[status]}: price=${getField('price')}` };
  }
  if (date.status !== 'parsed') {
    return { problem: `${DATE_PROBLEMS[date.status]}: date=${getField('date')}` };
  }
  return { productKey, price: { currency, medianPriceMinor: amount.value, checkedAt: date.value } };
}

/** A row that cannot be read is listed in `skippedRows`. */
function parsePriceRows(table: PriceTable): PriceFile {
  const pricesByProductKey = new Map<string, ObservedPrice[]>();
  const skippedRows: SkippedRow[] = [];
  for (const row of table.dataRows) {
    const result = parsePriceRow(row, table);
    if ('problem' in result) {
      skippedRows.push({ lineNumber: row.lineNumber, problem: result.problem });
    } else {
      const earlierPrices = pricesByProductKey.get(result.productKey) ?? [];
      pricesByProductKey.set(result.productKey, earlierPrices.concat(result.price));
    }
  }
  return { pricesByProductKey, skippedRows };
}

/** An invalid header is returned, because an error loses its message when it leaves the thread. */
export function parsePriceFile(bytes: Uint8Array): PriceFile | InvalidHeader {
  const table = findTable(readDelimitedRows(bytes), HEADER_SYNONYMS);
  const missingColumns = Object.keys(HEADER_SYNONYMS).filter(
    (field) => !(field in table.columnIndexes),
  );
  return missingColumns.length > 0
    ? { missingColumns }
    : parsePriceRows(detectColumnFormats(table));
}

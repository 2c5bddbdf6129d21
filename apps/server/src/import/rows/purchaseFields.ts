import { addDays, type CalendarDate } from '@inventory/core';
import { BOOLEAN_LABELS } from '../../export/inventoryCsvLabels';
import { DATE_TOLERANCE_DAYS } from '../../purchases/orderKeys';
import { parseDateCell } from '../../tabular/dateCell';
import { calculateAmazonUnitPrice } from './amazonRules';
import type { RowReader } from './rowReader';

/** The "x" of "x2", or the unit of "2 pcs". */
const QUANTITY_AFFIX_PATTERN = /^[x×]\s*|(?<=\d)\s*[\p{L}×]+\.?$/giu;
const UNPRICED_PATTERN = /^(?:gift|free|inherited|geschenk|cadeau|regalo|gratis|gratuit)$/i;
const YEAR_PATTERN = /^(?:~|ca?\.|about|circa)? ?((?:19|20)\d\d)\??$/i;
const YEAR_MONTH_PATTERN = /^(\d{4})[-/](\d\d?)$/;
const MONTH_YEAR_PATTERN = /^(\d\d?|\p{L}+)[-/. ]+(\d{4})$/u;

type PurchaseDate = { date: CalendarDate | null; isEstimated: boolean };

export function readQuantity(reader: RowReader): number {
  const cell = reader.readText('quantity') ?? '1';
  const quantity = reader.parser.parseNumber(cell.replace(QUANTITY_AFFIX_PATTERN, ''));
  if (quantity === null || quantity < 0) {
    reader.reportProblem('invalid_quantity', 'quantity');
  }
  return quantity ?? 1;
}

export function readUnitPrice(reader: RowReader, quantity: number): number | null {
  const field = reader.readText('unitPrice') === null ? 'totalPrice' : 'unitPrice';
  const cell = reader.readText(field);
  if (cell === null || UNPRICED_PATTERN.test(cell)) {
    return null;
  }
  const amountMinor = reader.parser.parseAmount(cell, reader.currency);
  if (amountMinor === null || amountMinor < 0) {
    reader.reportProblem(amountMinor === null ? 'invalid_amount' : 'negative_amount', field);
    return null;
  }
  if (field === 'totalPrice') {
    return Math.round(amountMinor / quantity);
  }
  if (reader.format === 'amazon') {
    return calculateAmazonUnitPrice(reader, amountMinor, quantity);
  }
  // Homebox writes 0 for an unknown price.
  return reader.format === 'homebox' && amountMinor === 0 ? null : amountMinor;
}

/** Returns the first and the middle day of a period such as "2019", "03/2020" or "March 2020". */
function parsePeriod(cell: string): { startDate: CalendarDate; middleDate: CalendarDate } | null {
  const year = YEAR_PATTERN.exec(cell)?.[1];
  if (year !== undefined) {
    return { startDate: `${year}-01-01`, middleDate: `${year}-07-01` };
  }
  const match = MONTH_YEAR_PATTERN.exec(cell.replace(YEAR_MONTH_PATTERN, '$2-$1'));
  const result = match && parseDateCell(`1-${match[1]}-${match[2]}`, 'day_first', 'utc');
  return result?.status === 'parsed'
    ? { startDate: result.value, middleDate: result.value.replace(/01$/, '15') }
    : null;
}

function estimatePurchaseDate(cell: string, today: CalendarDate): CalendarDate | null {
  const period = parsePeriod(cell);
  return period && (period.middleDate > today ? period.startDate : period.middleDate);
}

export function isFutureDate(date: CalendarDate, today: CalendarDate): boolean {
  return date > today && date > addDays(today, DATE_TOLERANCE_DAYS);
}

export function readPurchaseDate(reader: RowReader, today: CalendarDate): PurchaseDate {
  const cell = reader.readText('purchaseDate');
  if (cell === null) {
    return { date: null, isEstimated: false };
  }
  const exactDate = reader.readDate('purchaseDate');
  const date = exactDate ?? estimatePurchaseDate(cell, today);
  if (date === null || isFutureDate(date, today)) {
    reader.reportProblem(date === null ? 'invalid_date' : 'future_date', 'purchaseDate');
  }
  const isMarkedEstimated = reader.readLabel('isPurchaseDateEstimated', BOOLEAN_LABELS) === 'true';
  return { date, isEstimated: exactDate === null || isMarkedEstimated };
}

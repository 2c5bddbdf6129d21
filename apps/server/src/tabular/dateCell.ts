import {
  addDays,
  DATE_ORDERS,
  isCalendarDate,
  type CalendarDate,
  type DateOrder,
} from '@inventory/core';
import { findDate } from '@inventory/extraction';
import { detectColumnFormat, resolveReadings, type CellResult } from './cellResult';

const MONTHS_PER_YEAR = 12;
/** A two-digit year from 50, as in "3/14/85", is in the 1900s. */
const TWO_DIGIT_YEAR_PIVOT = '2050';
const YEAR_LAST_PATTERN = /^\D*(\d{1,2})[-/](\d{1,2})[-/]\d/;
const INSTANT_PATTERN = /^[12]\d{3}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)/;
/** Programs that have no date type write a calendar date as midnight UTC. */
const UTC_MIDNIGHT_PATTERN = /[T ]00:00:00(?:\.0+)?(?:Z|\+00:?00| UTC)$/;
const UTC_TIME_PATTERN = / (\d\d:\d\d:\d\d) UTC/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** A spreadsheet's day count, which a date cell becomes when it loses its format. */
const SERIAL_DATE_PATTERN = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
/** Its short date format is YYYY-MM-DD. */
const ISO_DATE_LOCALE = 'sv-SE';

const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the order that cells such as "28/08/2025" show for their column. */
export function detectDateOrder(cells: readonly string[]): DateOrder | null {
  return detectColumnFormat<DateOrder>(cells, (cell) => {
    const [, firstPart, secondPart] = YEAR_LAST_PATTERN.exec(cell) ?? [];
    const isFirstPartDay = Number(firstPart) > MONTHS_PER_YEAR;
    const isSecondPartDay = Number(secondPart) > MONTHS_PER_YEAR;
    if (isFirstPartDay === isSecondPartDay) {
      return null;
    }
    return isFirstPartDay ? 'day_first' : 'month_first';
  });
}

/** Equivalent to `getCalendarDate`, which is too slow to call for each row of a large file. */
function formatInstant(instantMs: number, timeZone: string): CalendarDate {
  const dateFormat =
    dateFormatByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat(ISO_DATE_LOCALE, { timeZone });
  dateFormatByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(instantMs);
}

function readWrittenDate(cell: string, dateOrder: DateOrder): CalendarDate | null {
  const hints = { referenceDate: null, isMonthFirst: dateOrder === 'month_first' };
  const date = findDate(cell.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'), hints)?.date;
  if (date === undefined) {
    return null;
  }
  const year = date.slice(0, 4);
  return year >= TWO_DIGIT_YEAR_PIVOT && !cell.includes(year) ? date.replace('20', '19') : date;
}

/** Reads the formats that do not depend on a DateOrder: ISO 8601 and serial dates. */
function readUnambiguousDate(cell: string, timeZone: string): CalendarDate | null {
  if (isCalendarDate(cell)) {
    return cell;
  }
  if (SERIAL_DATE_PATTERN.test(cell)) {
    return addDays(SERIAL_DATE_EPOCH, parseInt(cell, 10));
  }
  const instantMs = Date.parse(INSTANT_PATTERN.exec(cell)?.[0] ?? '');
  return Number.isNaN(instantMs) ? null : formatInstant(instantMs, timeZone);
}

function readDate(cell: string, dateOrder: DateOrder, timeZone: string): CalendarDate | null {
  const date = readWrittenDate(cell, dateOrder);
  const utcTime = UTC_TIME_PATTERN.exec(cell)?.[1];
  const localDate = date && utcTime ? readUnambiguousDate(`${date}T${utcTime}Z`, timeZone) : null;
  return localDate ?? date;
}

/**
 * Reads a date in figures or with a month name. With dots, as in "01.02.2027", the day is first.
 * @param columnOrder - The result of `detectDateOrder`. When it is null, "01/02/2027" is ambiguous.
 * @param timeZone - A valid IANA name. It applies only to a cell with a time and a UTC offset.
 */
export function parseDateCell(
  cell: string,
  columnOrder: DateOrder | null,
  timeZone: string,
): CellResult<CalendarDate> {
  const text = cell.replace(UTC_MIDNIGHT_PATTERN, '');
  const date = readUnambiguousDate(text, timeZone);
  if (date !== null) {
    return { status: 'parsed', value: date };
  }
  const dateOrders = columnOrder ? [columnOrder] : DATE_ORDERS;
  return resolveReadings(dateOrders.map((dateOrder) => readDate(text, dateOrder, timeZone)));
}

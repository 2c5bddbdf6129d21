import { DateTime } from 'luxon';

/** An ISO 8601 date (YYYY-MM-DD) with no time or time zone. String order is date order. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC, as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

const MS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';
const CALENDAR_DATE_LOCALE = { locale: 'en-US' };

/** Returns the number of days since 1970-01-01. Loops over assets use it in place of luxon. */
export function convertToEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function convertFromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, CALENDAR_DATE_FORMAT.length);
}

/** Returns false for another format and for a date that does not exist, such as 2027-02-30. */
export function isCalendarDate(text: string): boolean {
  const epochDay = CALENDAR_DATE_PATTERN.test(text) ? convertToEpochDay(text) : NaN;
  return !Number.isNaN(epochDay) && convertFromEpochDay(epochDay) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Clamps to the end of a shorter month: 2027-01-31 plus 1 month is 2027-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return DateTime.fromISO(date, { zone: 'utc' })
    .plus({ months: monthCount })
    .toFormat(CALENDAR_DATE_FORMAT, CALENDAR_DATE_LOCALE);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/**
 * Returns the date of `instant` in `timeZone`.
 * @param timeZone - An IANA name on the server, or "system" in the app.
 */
export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(
    CALENDAR_DATE_FORMAT,
    CALENDAR_DATE_LOCALE,
  );
}

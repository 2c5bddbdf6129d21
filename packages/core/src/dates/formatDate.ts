import type { CalendarDate } from './calendarDate';

const OPTIONS_BY_DATE_STYLE = {
  /** Jan 8, 2027 */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortMonthYear: { year: 'numeric', month: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** J */
  narrowMonth: { month: 'narrow' },
  /** 2027 */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_DATE_STYLE;

// Constructing an Intl.DateTimeFormat is much slower than calling one, and lists format every row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` for display. The result is the same in every time zone. */
export function formatDate(date: CalendarDate, locale: string, style: DateStyle = 'full'): string {
  const cacheKey = `${locale} ${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, {
      ...OPTIONS_BY_DATE_STYLE[style],
      timeZone: 'UTC',
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(date));
}

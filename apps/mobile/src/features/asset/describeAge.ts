import { countDaysBetween, type CalendarDate } from '@inventory/core';

export const MONTHS_PER_YEAR = 12;
const AVERAGE_DAYS_PER_MONTH = 30.44;

/** Returns "6 months" or, from 12 months on, the nearest number of years. */
export function describeDuration(monthCount: number): string {
  const isInYears = monthCount >= MONTHS_PER_YEAR;
  const count = isInYears ? Math.round(monthCount / MONTHS_PER_YEAR) : monthCount;
  const unit = isInYears ? 'year' : 'month';
  return count === 1 ? `1 ${unit}` : `${count} ${unit}s`;
}

/** Returns the text of an estimated purchase date: "About 5 years ago". */
export function describeRoughAge(purchaseDate: CalendarDate, today: CalendarDate): string {
  const monthCount = Math.round(countDaysBetween(purchaseDate, today) / AVERAGE_DAYS_PER_MONTH);
  return `About ${describeDuration(Math.max(1, monthCount))} ago`;
}

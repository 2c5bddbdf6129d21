import { addDays, getCalendarDate, type CalendarDate } from '@inventory/core';

/** Scenarios use relative dates, so that they show the same state on any day. */
export function getPastDate(daysAgo: number): CalendarDate {
  return addDays(getCalendarDate(new Date(), 'utc'), -daysAgo);
}

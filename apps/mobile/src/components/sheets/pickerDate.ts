import { getCalendarDate, type CalendarDate } from '@inventory/core';

// The calendar reads and creates Date objects in the system time zone. `new Date('2027-01-08')` and
// `toISOString` use UTC, which would move the day west or east of Greenwich.

/** Returns local noon on `date`. Local midnight does not exist on some daylight saving days. */
export function convertToPickerDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function convertFromPickerDate(pickerDate: Date): CalendarDate {
  return getCalendarDate(pickerDate, 'system');
}

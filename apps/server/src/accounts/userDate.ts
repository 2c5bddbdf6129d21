import { getCalendarDate, type CalendarDate, type Timestamp } from '@inventory/core';
import { DateTime, IANAZone } from 'luxon';

/** A phone can report a zone that the server lacks; that is UTC. */
export function getUserTimeZone({ timeZone }: { timeZone: string }): string {
  return IANAZone.create(timeZone).isValid ? timeZone : 'utc';
}

/** Returns the user's "today". */
export function getUserDate(user: { timeZone: string }, now: Date): CalendarDate {
  return getCalendarDate(now, getUserTimeZone(user));
}

/** Returns the instant from which `getUserDate` returns `date`. */
export function getUserDayStart(user: { timeZone: string }, date: CalendarDate): Timestamp {
  return DateTime.fromISO(date, { zone: getUserTimeZone(user) })
    .toJSDate()
    .toISOString();
}

import { getCalendarDate, type CalendarDate } from '@inventory/core';
import { IANAZone } from 'luxon';

/** A phone can report a zone that the server lacks; that is UTC. */
export function getUserTimeZone({ timeZone }: { timeZone: string }): string {
  return IANAZone.create(timeZone).isValid ? timeZone : 'utc';
}

/** Returns the user's "today". */
export function getUserDate(user: { timeZone: string }, now: Date): CalendarDate {
  return getCalendarDate(now, getUserTimeZone(user));
}

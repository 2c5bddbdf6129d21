import { getCalendarDate, type CalendarDate } from '@inventory/core';
import { IANAZone } from 'luxon';

/** Returns the user's "today". A phone can report a zone that the server lacks; that is UTC. */
export function getUserDate({ timeZone }: { timeZone: string }, now: Date): CalendarDate {
  return getCalendarDate(now, IANAZone.create(timeZone).isValid ? timeZone : 'utc');
}

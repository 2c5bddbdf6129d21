import { getCalendarDate, type CalendarDate } from '@inventory/core';
import { DateTime } from 'luxon';

// luxon rejects the whole header when its optional weekday does not agree with the date.
const WEEKDAY_PATTERN = /^\s*[a-z]{3},/i;

/**
 * Converts a Date header to the date in the sender's own offset. Mail servers write UTC wherever
 * the shop is, so UTC is read in the user's `timeZone`. Returns null for an invalid header.
 */
export function parseSentDate(headerValue: string, timeZone: string): CalendarDate | null {
  const sentAt = DateTime.fromRFC2822(headerValue.replace(WEEKDAY_PATTERN, ''), { setZone: true });
  if (!sentAt.isValid) {
    return null;
  }
  return sentAt.offset === 0 ? getCalendarDate(sentAt.toJSDate(), timeZone) : sentAt.toISODate();
}

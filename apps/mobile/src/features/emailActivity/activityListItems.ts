import {
  getCalendarDate,
  groupBy,
  type CalendarDate,
  type EmailActivityEntry,
} from '@inventory/core';

export type ActivityListItem =
  | { type: 'day'; key: string; date: CalendarDate }
  | { type: 'entry'; key: string; entry: EmailActivityEntry; isFirst: boolean; isLast: boolean };

/** Puts a heading before the entries of each day in `timeZone`. Days retain the order of `entries`. */
export function createActivityListItems(
  entries: readonly EmailActivityEntry[],
  timeZone: string,
): ActivityListItem[] {
  const entriesByDate = groupBy(entries, ({ receivedAt }) =>
    getCalendarDate(new Date(receivedAt), timeZone),
  );
  return [...entriesByDate].flatMap(([date, dayEntries]): ActivityListItem[] => [
    { type: 'day', key: date, date },
    ...dayEntries.map((entry, index): ActivityListItem => ({
      type: 'entry',
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  ]);
}

import {
  addDays,
  hasPurchaseUntil,
  listDueWeeks,
  type Asset,
  type CalendarDate,
  type Recap,
  type RecapWeek,
} from '@inventory/core';

export type RecapPage = {
  week: RecapWeek;
  /** Absent for the week in progress, and for a week whose recap has not been synced yet. */
  storedRecap?: Recap;
};

type RecapPagesInput = {
  /** Newest first. */
  recaps: readonly Recap[];
  assets: readonly Asset[];
  recapWeekday: number;
  today: CalendarDate;
};

/** Returns the week in progress, then the completed weeks, newest first. */
export function listRecapPages({
  recaps,
  assets,
  recapWeekday,
  today,
}: RecapPagesInput): [RecapPage, ...RecapPage[]] {
  const dueWeeks = listDueWeeks(recaps[0], recapWeekday, today).reverse();
  const lastWeekEnd = (dueWeeks[0] ?? recaps[0])?.weekEnd ?? today;
  // lastWeekEnd can be today after the user travels west.
  const weekStart = lastWeekEnd < today ? addDays(lastWeekEnd, 1) : today;
  return [
    { week: { weekStart, weekEnd: today } },
    ...dueWeeks
      .filter(({ weekEnd }) => hasPurchaseUntil(assets, weekEnd))
      .map((week) => ({ week })),
    ...recaps.map((storedRecap) => ({ week: storedRecap, storedRecap })),
  ];
}

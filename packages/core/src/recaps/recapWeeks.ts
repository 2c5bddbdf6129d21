import { addDays, countDaysBetween, type CalendarDate } from '../dates';
import type { RecapWeek } from './recap';

const DAYS_PER_WEEK = 7;

/** Returns the latest date up to `today` that falls on `recapWeekday` (1 is Monday). */
function getLatestRecapDate(today: CalendarDate, recapWeekday: number): CalendarDate {
  // getUTCDay returns 0 for Sunday, which equals 7 modulo DAYS_PER_WEEK.
  const elapsedDays = (new Date(today).getUTCDay() - recapWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(today, -elapsedDays);
}

/** Returns the first date after `today` that falls on `recapWeekday` (1 is Monday). */
export function getNextRecapDate(today: CalendarDate, recapWeekday: number): CalendarDate {
  return addDays(getLatestRecapDate(today, recapWeekday), DAYS_PER_WEEK);
}

function createWeekEndingOn(weekEnd: CalendarDate): RecapWeek {
  return { weekStart: addDays(weekEnd, 1 - DAYS_PER_WEEK), weekEnd };
}

/**
 * Returns the completed weeks after `previousWeek`, oldest first. Every day belongs to exactly one
 * week, so the first week after a change of `recapWeekday` is shorter or longer than seven days.
 */
export function listDueWeeks(
  previousWeek: RecapWeek | undefined,
  recapWeekday: number,
  today: CalendarDate,
): RecapWeek[] {
  const recapDate = getLatestRecapDate(today, recapWeekday);
  const lastWeekEnd = addDays(recapDate, -1);
  if (!previousWeek) {
    return [createWeekEndingOn(lastWeekEnd)];
  }
  const dueDayCount = countDaysBetween(previousWeek.weekEnd, lastWeekEnd);
  // A short week exists only so that today's notification has a recap to open.
  const minDayCount = recapDate === today ? 1 : DAYS_PER_WEEK;
  if (dueDayCount < minDayCount) {
    return [];
  }
  const weekCount = Math.max(1, Math.floor(dueDayCount / DAYS_PER_WEEK));
  return Array.from({ length: weekCount }, (_unused, weekIndex) => {
    const laterWeekCount = weekCount - 1 - weekIndex;
    const week = createWeekEndingOn(addDays(lastWeekEnd, -laterWeekCount * DAYS_PER_WEEK));
    return weekIndex === 0 ? { ...week, weekStart: addDays(previousWeek.weekEnd, 1) } : week;
  });
}

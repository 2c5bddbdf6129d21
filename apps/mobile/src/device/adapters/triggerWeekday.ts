const DAYS_PER_WEEK = 7;

/** Converts an ISO weekday (1 is Monday) to the weekday of expo-notifications (1 is Sunday). */
export function convertToTriggerWeekday(isoWeekday: number): number {
  return (isoWeekday % DAYS_PER_WEEK) + 1;
}

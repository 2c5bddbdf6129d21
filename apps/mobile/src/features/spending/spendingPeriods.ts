import type { SpendingPeriod } from '@inventory/core';

export const PERIOD_OPTIONS: { value: SpendingPeriod; label: string }[] = [
  { value: 3, label: '3 months' },
  { value: 12, label: '12 months' },
  { value: 'all_time', label: 'All time' },
];

/** Completes a sentence such as "Spent on 3 items". */
export function describePeriod(period: SpendingPeriod): string {
  return period === 'all_time' ? 'so far' : `in the last ${period} months`;
}

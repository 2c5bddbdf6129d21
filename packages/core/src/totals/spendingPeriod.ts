import { addMonths, type CalendarDate } from '../dates';
import type { Asset, PricedAsset } from '../inventory';
import type { CurrencyConversion } from './moneyTotal';
import { groupSpending, isCountedAsSpending, sumSpending, type SpendingGroup } from './spending';

const MIN_MONTHLY_TIMELINE_LENGTH = 3;
const MAX_MONTHLY_TIMELINE_LENGTH = 24;

/** The number of calendar months up to and including the current one, or no limit. */
export type SpendingPeriod = 3 | 12 | 'all_time';

export type IntervalUnit = 'month' | 'year';

/** The key of an interval is its first date. `intervals` is oldest first, and has no gaps. */
export type SpendingTimeline = { unit: IntervalUnit; intervals: SpendingGroup<CalendarDate>[] };

const MONTH_COUNT_BY_UNIT: Record<IntervalUnit, number> = { month: 1, year: 12 };

/** Returns the first date of the month or year that contains `date`. */
export function getIntervalStart(date: CalendarDate, unit: IntervalUnit): CalendarDate {
  const suffix = unit === 'month' ? '-01' : '-01-01';
  return date.slice(0, -suffix.length) + suffix;
}

function getPeriodStart(today: CalendarDate, monthCount: number): CalendarDate {
  return addMonths(getIntervalStart(today, 'month'), 1 - monthCount);
}

/** Returns the assets that count as spending and were purchased in `period`. */
export function listSpendingAssets(
  assets: readonly Asset[],
  period: SpendingPeriod,
  today: CalendarDate,
): PricedAsset[] {
  const spendingAssets = assets.filter(isCountedAsSpending);
  if (period === 'all_time') {
    return spendingAssets;
  }
  const startDate = getPeriodStart(today, period);
  return spendingAssets.filter(({ purchaseDate }) => purchaseDate >= startDate);
}

/**
 * Totals by month, or by year when that would exceed MAX_MONTHLY_TIMELINE_LENGTH intervals.
 * @param periodAssets - The result of `listSpendingAssets` for `period`.
 */
export function calculateSpendingTimeline(
  periodAssets: readonly PricedAsset[],
  period: SpendingPeriod,
  today: CalendarDate,
  conversion: CurrencyConversion,
): SpendingTimeline {
  let firstDate = getPeriodStart(
    today,
    period === 'all_time' ? MIN_MONTHLY_TIMELINE_LENGTH : period,
  );
  let lastDate = today;
  for (const { purchaseDate } of periodAssets) {
    firstDate = purchaseDate < firstDate ? purchaseDate : firstDate;
    // purchaseDate is after today when the device that set it is in a time zone further east.
    lastDate = purchaseDate > lastDate ? purchaseDate : lastDate;
  }

  const unit = firstDate < getPeriodStart(today, MAX_MONTHLY_TIMELINE_LENGTH) ? 'year' : 'month';
  const groups = groupSpending(
    periodAssets,
    (asset) => getIntervalStart(asset.purchaseDate, unit),
    conversion,
  );
  const groupByStart = new Map(groups.map((group) => [group.key, group]));
  const zeroTotal = sumSpending([], conversion);

  const intervals: SpendingGroup<CalendarDate>[] = [];
  let startDate = getIntervalStart(firstDate, unit);
  while (startDate <= lastDate) {
    intervals.push(groupByStart.get(startDate) ?? { key: startDate, total: zeroTotal, assets: [] });
    startDate = addMonths(startDate, MONTH_COUNT_BY_UNIT[unit]);
  }
  return { unit, intervals };
}

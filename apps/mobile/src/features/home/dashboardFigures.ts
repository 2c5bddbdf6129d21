import {
  addDays,
  calculateValueChange,
  calculateValueSeries,
  compareText,
  isActiveAsset,
  selectTopItems,
  type Asset,
  type CalendarDate,
  type CurrencyConversion,
  type Holding,
  type PricedAsset,
  type ValueChange,
  type ValuePoint,
} from '@inventory/core';

const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 52;
// The chart values every asset at every point, and the curve of a large inventory is smooth.
const MAX_ASSET_COUNT_FOR_WEEKLY_POINTS = 2_000;
const LARGE_INVENTORY_STEP_WEEKS = 4;
const RECENT_ASSET_COUNT = 5;

export type DashboardInput = {
  assets: readonly Asset[];
  holdings: readonly Holding[];
  today: CalendarDate;
  conversion: CurrencyConversion;
};

export function calculateWeeklyChange(input: DashboardInput): ValueChange {
  const period = { baselineDate: addDays(input.today, -DAYS_PER_WEEK), endDate: input.today };
  return calculateValueChange(input.holdings, period, input.conversion);
}

/** Returns the points of the last 12 months, oldest first. The last point is today's. */
export function calculateChartPoints(input: DashboardInput): ValuePoint[] {
  const isLargeInventory = input.holdings.length > MAX_ASSET_COUNT_FOR_WEEKLY_POINTS;
  const stepWeeks = isLargeInventory ? LARGE_INVENTORY_STEP_WEEKS : 1;
  const dates: CalendarDate[] = [];
  for (let ageWeeks = CHART_WEEK_COUNT; ageWeeks >= 0; ageWeeks -= stepWeeks) {
    dates.push(addDays(input.today, -ageWeeks * DAYS_PER_WEEK));
  }
  return calculateValueSeries(input.holdings, dates, input.conversion);
}

/** The assets of one import share `createdAt`, so `purchaseDate` orders them. */
function compareNewestFirst(first: PricedAsset, second: PricedAsset): number {
  return (
    compareText(second.createdAt, first.createdAt) ||
    compareText(second.purchaseDate, first.purchaseDate)
  );
}

/** Returns the most recently added assets, newest first. */
export function listRecentAssets(assets: readonly Asset[]): PricedAsset[] {
  return selectTopItems(assets.filter(isActiveAsset), RECENT_ASSET_COUNT, compareNewestFirst);
}

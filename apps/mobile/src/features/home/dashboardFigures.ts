import {
  addDays,
  calculateValueChange,
  calculateValueSeries,
  compareText,
  isActiveAsset,
  type Asset,
  type CalendarDate,
  type CurrencyConversion,
  type InventoryHistory,
  type PricedAsset,
  type ValueChange,
  type ValuePoint,
} from '@inventory/core';

const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 52;
const RECENT_ASSET_COUNT = 5;

export type DashboardInput = InventoryHistory & {
  today: CalendarDate;
  conversion: CurrencyConversion;
};

export function calculateWeeklyChange(input: DashboardInput): ValueChange {
  const period = { baselineDate: addDays(input.today, -DAYS_PER_WEEK), endDate: input.today };
  return calculateValueChange(input, period, input.conversion);
}

/** Returns one point per week for 12 months, oldest first. The last point is today's. */
export function calculateChartPoints(input: DashboardInput): ValuePoint[] {
  const dates = Array.from({ length: CHART_WEEK_COUNT + 1 }, (_element, weekIndex) =>
    addDays(input.today, (weekIndex - CHART_WEEK_COUNT) * DAYS_PER_WEEK),
  );
  return calculateValueSeries(input, dates, input.conversion);
}

/** The assets of one import share `createdAt`, so `purchaseDate` orders them. */
export function listRecentAssets(assets: readonly Asset[]): PricedAsset[] {
  return assets
    .filter(isActiveAsset)
    .sort(
      (first, second) =>
        compareText(second.createdAt, first.createdAt) ||
        compareText(second.purchaseDate, first.purchaseDate),
    )
    .slice(0, RECENT_ASSET_COUNT);
}

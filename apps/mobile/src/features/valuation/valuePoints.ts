import {
  addMonths,
  calculateAssetValue,
  convertFromEpochDay,
  convertToEpochDay,
  createHistoricalValueFunction,
  MAX_MARKET_PRICE_AGE_DAYS,
  type AssetValue,
  type CalendarDate,
  type Snapshot,
  type ValuationInput,
  type ValuePoint,
} from '@inventory/core';

const HISTORY_SAMPLE_COUNT = 36;
const FORECAST_MONTH_COUNT = 24;

/** Returns the days on both sides of each discontinuity that `snapshot` causes in the value. */
function listDiscontinuityDays({ date, marketPriceDate }: Snapshot): number[] {
  const startDay = convertToEpochDay(date);
  if (marketPriceDate === null) {
    return [startDay - 1, startDay];
  }
  const lastValidDay = convertToEpochDay(marketPriceDate) + MAX_MARKET_PRICE_AGE_DAYS;
  return [startDay - 1, startDay, lastValidDay, lastValidDay + 1];
}

/** Returns the value of the whole quantity from the purchase date to `today`, oldest first. */
export function listHistoryPoints(
  asset: ValuationInput,
  snapshots: readonly Snapshot[],
  today: CalendarDate,
): ValuePoint[] {
  const startDay = convertToEpochDay(asset.purchaseDate);
  const endDay = convertToEpochDay(today);
  const sampleDays = Array.from({ length: HISTORY_SAMPLE_COUNT }, (_element, index) =>
    Math.round(startDay + ((endDay - startDay) * index) / HISTORY_SAMPLE_COUNT),
  );
  const calculateValue = createHistoricalValueFunction(asset, snapshots);
  const pastPoints = [...new Set([...sampleDays, ...snapshots.flatMap(listDiscontinuityDays)])]
    .filter((epochDay) => epochDay >= startDay && epochDay < endDay)
    .sort((first, second) => first - second)
    .map((epochDay) => ({
      date: convertFromEpochDay(epochDay),
      valueMinor: calculateValue(epochDay).totalValueMinor,
    }));
  const { totalValueMinor } = calculateAssetValue(asset, today);
  return [...pastPoints, { date: today, valueMinor: totalValueMinor }];
}

/**
 * Returns the expected value `monthCount` months after `today`. A market price that applies today
 * is assumed to be renewed, because its expiry would otherwise forecast an increase.
 */
export function forecastValue(
  asset: ValuationInput,
  today: CalendarDate,
  monthCount: number,
): AssetValue {
  const forecastDate = addMonths(today, monthCount);
  const isCapped = calculateAssetValue(asset, today).basis === 'market_cap';
  const marketPriceDate = isCapped ? forecastDate : asset.marketPriceDate;
  return calculateAssetValue({ ...asset, marketPriceDate }, forecastDate);
}

export function listForecastPoints(asset: ValuationInput, today: CalendarDate): ValuePoint[] {
  return Array.from({ length: FORECAST_MONTH_COUNT }, (_element, index) => ({
    date: addMonths(today, index + 1),
    valueMinor: forecastValue(asset, today, index + 1).totalValueMinor,
  }));
}

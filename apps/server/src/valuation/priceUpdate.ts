import { countDaysBetween, type CalendarDate } from '@inventory/core';
import { isValidPriceDate, type MarketPrice } from './marketPriceService';
import { listPriceQueries } from './priceQueries';
import type { AssetPriceState, MarketPriceColumns } from './valuationRepository';

// Each update adds a snapshot and is sent to every phone, so one that repeats a price waits a week.
const UNCHANGED_PRICE_INTERVAL_DAYS = 7;
const EXCHANGE_RATE_TOLERANCE_FRACTION = 0.02;

const NO_MARKET_PRICE: MarketPriceColumns = {
  marketPriceMinor: null,
  marketPriceDate: null,
  marketPriceSource: null,
  marketPriceQuery: null,
};

function isStoredPriceCurrent(
  asset: AssetPriceState,
  price: MarketPrice,
  today: CalendarDate,
): boolean {
  const { marketPriceMinor, marketPriceDate } = asset;
  if (
    marketPriceMinor === null ||
    marketPriceDate === null ||
    !isValidPriceDate(marketPriceDate, today)
  ) {
    return false;
  }
  if (asset.marketPriceSource === 'user') {
    return true;
  }
  const toleranceMinor = price.isConverted
    ? marketPriceMinor * EXCHANGE_RATE_TOLERANCE_FRACTION
    : 0;
  return (
    price.query === asset.marketPriceQuery &&
    Math.abs(price.amountMinor - marketPriceMinor) <= toleranceMinor &&
    countDaysBetween(marketPriceDate, price.date) < UNCHANGED_PRICE_INTERVAL_DAYS
  );
}

/** Clears a price from the file only when the asset was renamed after the price was stored. */
function selectUnlistedAssetUpdate(asset: AssetPriceState): MarketPriceColumns | null {
  const { marketPriceMinor, marketPriceDate, marketPriceSource, marketPriceQuery } = asset;
  if (marketPriceSource !== 'price_file') {
    return null;
  }
  if (marketPriceQuery === null) {
    // A split or imported asset has no query. Storing its name makes a later rename detectable.
    return { marketPriceMinor, marketPriceDate, marketPriceSource, marketPriceQuery: asset.name };
  }
  return listPriceQueries(asset).includes(marketPriceQuery) ? null : NO_MARKET_PRICE;
}

/**
 * Returns the columns to store, or null when the asset stays unchanged. A price whose row has left
 * the file remains until it expires, so a missing or incomplete file erases nothing.
 * @param price - Undefined when no valid price matches the asset.
 */
export function selectPriceUpdate(
  asset: AssetPriceState,
  price: MarketPrice | undefined,
  today: CalendarDate,
): MarketPriceColumns | null {
  if (!price) {
    return selectUnlistedAssetUpdate(asset);
  }
  if (isStoredPriceCurrent(asset, price, today)) {
    return null;
  }
  return {
    marketPriceMinor: price.amountMinor,
    marketPriceDate: price.date,
    marketPriceSource: 'price_file',
    marketPriceQuery: price.query,
  };
}

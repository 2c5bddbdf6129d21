import { addDays, getCalendarDate } from '@inventory/core';
import { createFakePriceLookup } from '@inventory/fakes/fakePriceLookup';
import type { PriceLookup } from '@inventory/server/valuation/priceLookup';

const PRICE_AGE_DAYS = 2;

/** "iPhone 15" is not in the demo inventory, so adding it shows a new item getting its price. */
const PRICE_MINOR_BY_NAME = {
  'Dell UltraSharp 27 Monitor': 21_000,
  'Sonos Beam Soundbar': 19_500,
  'Nintendo Switch 2': 36_500,
  'iPhone 15': 38_000,
};

export function createDemoPriceLookup(now: Date): PriceLookup {
  const checkedAt = addDays(getCalendarDate(now, 'utc'), -PRICE_AGE_DAYS);
  return createFakePriceLookup(
    Object.entries(PRICE_MINOR_BY_NAME).map(([query, medianPriceMinor]) => ({
      query,
      currency: 'USD',
      medianPriceMinor,
      checkedAt,
    })),
  );
}

import type { PriceLookup, PriceMatch } from '@inventory/server/valuation/priceLookup';

/** Returns a PriceLookup that finds each of `prices` by its exact `query`. */
export function createFakePriceLookup(prices: readonly PriceMatch[]): PriceLookup {
  return {
    findPrices: (queries) => Promise.resolve(prices.filter(({ query }) => queries.includes(query))),
  };
}

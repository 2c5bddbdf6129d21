import type { CalendarDate } from '@inventory/core';

/** `checkedAt` is the date on which the price was observed. */
export type ObservedPrice = { currency: string; medianPriceMinor: number; checkedAt: CalendarDate };

export type PriceMatch = ObservedPrice & { query: string };

export type PriceLookup = {
  /** Returns every price, of any age and currency, of the product that each query names. */
  findPrices: (queries: readonly string[]) => Promise<PriceMatch[]>;
};

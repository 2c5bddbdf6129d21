import {
  convertCurrency,
  countDaysBetween,
  groupBy,
  MAX_AMOUNT_MINOR,
  MAX_MARKET_PRICE_AGE_DAYS,
  type CalendarDate,
  type ExchangeRates,
} from '@inventory/core';
import type { Dependencies } from '../dependencies';
import type { PriceMatch } from './priceLookup';
import { listPriceQueries, type Product } from './priceQueries';

/** The operator's date can be one day ahead of the user's. */
const MIN_MARKET_PRICE_AGE_DAYS = -1;

export type MarketPriceDependencies = Pick<Dependencies, 'priceLookup' | 'rateTable'>;

/** `amountMinor` is in the requested currency. `query` is the name that matched. */
export type MarketPrice = {
  amountMinor: number;
  date: CalendarDate;
  query: string;
  isConverted: boolean;
};

export function isValidPriceDate(date: CalendarDate, today: CalendarDate): boolean {
  const ageDays = countDaysBetween(date, today);
  return ageDays >= MIN_MARKET_PRICE_AGE_DAYS && ageDays <= MAX_MARKET_PRICE_AGE_DAYS;
}

function convertPrice(
  match: PriceMatch,
  currency: string,
  exchangeRates: ExchangeRates,
): MarketPrice | null {
  const price = { amountMinor: match.medianPriceMinor, currency: match.currency };
  const amountMinor = convertCurrency(price, currency, exchangeRates);
  if (amountMinor === undefined || amountMinor > MAX_AMOUNT_MINOR) {
    return null;
  }
  const isConverted = match.currency !== currency;
  return { amountMinor, date: match.checkedAt, query: match.query, isConverted };
}

/** Orders prices that needed no conversion first, then the newest first. */
function comparePrices(first: MarketPrice, second: MarketPrice): number {
  return (
    Number(first.isConverted) - Number(second.isConverted) ||
    countDaysBetween(first.date, second.date)
  );
}

/** Returns the valid unit price of each product in its `currency`, or undefined where none exists. */
export async function findMarketPrices(
  { priceLookup, rateTable }: MarketPriceDependencies,
  products: readonly (Product & { currency: string })[],
  today: CalendarDate,
): Promise<(MarketPrice | undefined)[]> {
  const exchangeRates = rateTable.getRates();
  const requests = products.map((product) => ({
    currency: product.currency,
    queries: listPriceQueries(product),
  }));
  const matches = await priceLookup.findPrices([
    ...new Set(requests.flatMap(({ queries }) => queries)),
  ]);
  const validMatches = matches.filter(({ checkedAt }) => isValidPriceDate(checkedAt, today));
  const matchesByQuery = groupBy(validMatches, ({ query }) => query);

  return requests.map(({ currency, queries }) =>
    queries
      .flatMap((query) => matchesByQuery.get(query) ?? [])
      .flatMap((match) => convertPrice(match, currency, exchangeRates) ?? [])
      .sort(comparePrices)
      .at(0),
  );
}

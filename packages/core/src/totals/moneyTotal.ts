import type { CalendarDate } from '../dates';
import { convertCurrency, getOldestRateDate, type ExchangeRates, type Money } from '../money';

/** `exchangeRates` is null until the first sync. */
export type CurrencyConversion = { homeCurrency: string; exchangeRates: ExchangeRates | null };

/** A sum in the home currency. */
export type MoneyTotal = Money & {
  /** One sum per currency that has no exchange rate. These are not part of `amountMinor`. */
  unconverted: Money[];
  /** The date of the exchange rates, or null when nothing was converted. */
  rateDate: CalendarDate | null;
};

/** Sums per currency and converts each sum once, so that rounding errors do not accumulate. */
export function sumMoney<Item extends { currency: string }>(
  items: readonly Item[],
  getAmountMinor: (item: Item) => number,
  { homeCurrency, exchangeRates }: CurrencyConversion,
): MoneyTotal {
  const sumByCurrency = new Map<string, number>();
  for (const item of items) {
    sumByCurrency.set(
      item.currency,
      (sumByCurrency.get(item.currency) ?? 0) + getAmountMinor(item),
    );
  }

  const total: MoneyTotal = {
    amountMinor: 0,
    currency: homeCurrency,
    unconverted: [],
    rateDate: null,
  };
  for (const [currency, amountMinor] of sumByCurrency) {
    const convertedMinor = convertCurrency({ amountMinor, currency }, homeCurrency, exchangeRates);
    if (convertedMinor === undefined) {
      total.unconverted.push({ amountMinor, currency });
      continue;
    }
    total.amountMinor += convertedMinor;
    if (currency !== homeCurrency && exchangeRates) {
      total.rateDate = getOldestRateDate(exchangeRates, [homeCurrency, ...sumByCurrency.keys()]);
    }
  }
  total.unconverted.sort((first, second) => first.currency.localeCompare(second.currency));
  return total;
}

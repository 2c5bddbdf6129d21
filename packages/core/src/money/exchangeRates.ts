import type { CalendarDate } from '../dates';
import { getMinorUnitDigits } from './currencies';
import type { Money } from './minorUnits';

export type ExchangeRates = {
  date: CalendarDate;
  /** Major units of each currency per 1 EUR, by ISO 4217 code. Includes `EUR: 1`. */
  unitsPerEuro: Record<string, number>;
  /** The currencies whose rates were observed before `date`. */
  olderRates?: { date: CalendarDate; currencies: string[] };
};

/** Returns the date of the oldest rate among those of `currencies`. */
export function getOldestRateDate(
  { date, olderRates }: ExchangeRates,
  currencies: readonly string[],
): CalendarDate {
  return olderRates?.currencies.some((currency) => currencies.includes(currency))
    ? olderRates.date
    : date;
}

/** Returns minor units of `targetCurrency`, or undefined when either currency has no rate. */
export function convertCurrency(
  { amountMinor, currency }: Money,
  targetCurrency: string,
  exchangeRates: ExchangeRates | null,
): number | undefined {
  if (currency === targetCurrency) {
    return amountMinor;
  }
  const sourceRate = exchangeRates?.unitsPerEuro[currency];
  const targetRate = exchangeRates?.unitsPerEuro[targetCurrency];
  if (sourceRate === undefined || targetRate === undefined) {
    return undefined;
  }
  const digitDifference = getMinorUnitDigits(targetCurrency) - getMinorUnitDigits(currency);
  return Math.round(amountMinor * (targetRate / sourceRate) * 10 ** digitDifference);
}

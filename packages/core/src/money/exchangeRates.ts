import type { CalendarDate } from '../dates';
import { getMinorUnitDigits } from './currencies';
import type { Money } from './minorUnits';

export type ExchangeRates = {
  date: CalendarDate;
  /** Major units of each currency per 1 EUR, by ISO 4217 code. Includes `EUR: 1`. */
  unitsPerEuro: Record<string, number>;
};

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

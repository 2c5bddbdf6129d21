import { createRequire } from 'node:module';
import { isCurrencyCode, type CalendarDate, type ExchangeRates } from '@inventory/core';

/** `getRates` is synchronous, because every pull calls it. */
export type RateTable = { getRates: () => ExchangeRates };

type BundledRatesFile = { date: CalendarDate; eur: Record<string, number> };

const require = createRequire(import.meta.url);

function loadBundledRates(): ExchangeRates {
  const { date, eur } =
    require('@fawazahmed0/currency-api/v1/currencies/eur.min.json') as BundledRatesFile;
  // The file also lists cryptocurrencies and withdrawn currencies.
  const isoEntries = Object.entries(eur)
    .map(([code, rate]) => [code.toUpperCase(), rate] as const)
    .filter(([code]) => isCurrencyCode(code));
  return { date, unitsPerEuro: Object.fromEntries(isoEntries) };
}

export function createBundledRateTable(): RateTable {
  const rates = loadBundledRates();
  return { getRates: () => rates };
}

import type { ExchangeRates } from '@inventory/core';
import type { EcbRates } from './exchangeRateTables';

/** Most other currencies that the ECB lacks are pegged to, or managed against, the US dollar. */
const DEFAULT_ANCHOR_CURRENCY = 'USD';

const PEGS = [
  {
    anchor: 'EUR',
    currencies: ['BAM', 'BGN', 'CVE', 'KMF', 'MKD', 'RSD', 'STN', 'XAF', 'XOF', 'XPF'],
  },
  { anchor: 'GBP', currencies: ['FKP', 'GIP', 'SHP'] },
  { anchor: 'HKD', currencies: ['MOP'] },
  { anchor: 'INR', currencies: ['BTN', 'NPR'] },
  { anchor: 'SGD', currencies: ['BND'] },
  { anchor: 'ZAR', currencies: ['LSL', 'NAD', 'SZL'] },
];

function getAnchorCurrency(currency: string): string {
  return (
    PEGS.find(({ currencies }) => currencies.includes(currency))?.anchor ?? DEFAULT_ANCHOR_CURRENCY
  );
}

/**
 * Returns the newer table, completed from `baseRates`. A currency that the ECB lacks retains its
 * base rate against its anchor currency, so that a peg such as 3.6725 AED per USD still holds.
 */
export function mergeRates(baseRates: ExchangeRates, ecbRates: EcbRates): ExchangeRates {
  if (ecbRates.date <= baseRates.date) {
    return baseRates;
  }
  const missingEntries = Object.entries(baseRates.unitsPerEuro).filter(
    ([currency]) => !(currency in ecbRates.unitsPerEuro),
  );
  const unitsPerEuro = { ...ecbRates.unitsPerEuro };
  for (const [currency, baseRate] of missingEntries) {
    const anchor = getAnchorCurrency(currency);
    const ecbAnchorRate = ecbRates.unitsPerEuro[anchor];
    const baseAnchorRate = baseRates.unitsPerEuro[anchor];
    unitsPerEuro[currency] =
      ecbAnchorRate && baseAnchorRate ? baseRate * (ecbAnchorRate / baseAnchorRate) : baseRate;
  }
  const currencies = missingEntries.map(([currency]) => currency);
  return { date: ecbRates.date, unitsPerEuro, olderRates: { date: baseRates.date, currencies } };
}

import { data as iso4217Records } from 'currency-codes';

export type Currency = { code: string; name: string };

const DEFAULT_MINOR_UNIT_DIGITS = 2;

const MINOR_UNIT_DIGITS_BY_CODE = new Map(iso4217Records.map(({ code, digits }) => [code, digits]));

/** Every ISO 4217 currency, ordered by code. */
export const CURRENCIES: readonly Currency[] = iso4217Records.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export function isCurrencyCode(code: string): boolean {
  return MINOR_UNIT_DIGITS_BY_CODE.has(code);
}

/** Returns the number of decimal digits of `currency`: 2 for USD, 0 for JPY, 3 for KWD. */
export function getMinorUnitDigits(currency: string): number {
  return MINOR_UNIT_DIGITS_BY_CODE.get(currency) ?? DEFAULT_MINOR_UNIT_DIGITS;
}

import { getMinorUnitDigits } from './currencies';

/** `amountMinor` is an integer in the ISO 4217 minor unit of `currency`. */
export type Money = { amountMinor: number; currency: string };

/** The largest stored amount. Multiplied by the largest quantity, it is still a safe integer. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

const DECIMAL_PATTERN = /^(-?)(\d*)(?:\.(\d*))?$/;

/**
 * Converts a decimal string such as "-1234.5" to minor units, rounding half away from zero.
 * Returns null when `decimal` has no digit, a grouping separator or any other character.
 */
export function convertDecimalToMinor(decimal: string, currency: string): number | null {
  const [, sign, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(decimal) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return null;
  }
  // The exponent shifts the digits exactly; 1.005 * 100 would give 100.49999999999999.
  const unroundedMinor = Number(
    `0${integerDigits}.${fractionDigits}e${getMinorUnitDigits(currency)}`,
  );
  const magnitude = Math.round(unroundedMinor);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** Converts minor units to a number of major units, for display and spreadsheet cells only. */
export function convertMinorToMajor(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorUnitDigits(currency);
}

/** Converts minor units to a decimal string with every digit of `currency`, such as "1234.50". */
export function convertMinorToDecimal(amountMinor: number, currency: string): string {
  return convertMinorToMajor(amountMinor, currency).toFixed(getMinorUnitDigits(currency));
}

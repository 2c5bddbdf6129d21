import { getMinorUnitDigits } from './currencies';
import { convertDecimalToMinor, convertMinorToDecimal, type Money } from './minorUnits';

export type DecimalMark = '.' | ',';

// The integer part is ungrouped, or grouped in threes (in twos above a thousand, in India).
export const AMOUNT_PATTERN_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{2,3})*[.'’\s]\d{3})(?:,(\d*))?$/,
};

// The zero of each script that a locale's keypad types: Arabic, Persian, Devanagari, Bengali,
// Myanmar and full-width.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];
const ARABIC_DECIMAL_MARK = '\u066b';
const ARABIC_GROUPING_SEPARATOR = '\u066c';

function convertDigitToAscii(digit: string): string {
  const values = ZERO_CODE_POINTS.map((zeroCodePoint) => digit.charCodeAt(0) - zeroCodePoint);
  return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
}

export function getDecimalMark(locale: string): DecimalMark {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

function parseWithDecimalMark(text: string, currency: string, mark: DecimalMark): number | null {
  const [, integerPart = '', fraction = ''] = AMOUNT_PATTERN_BY_DECIMAL_MARK[mark].exec(text) ?? [];
  if (fraction.length > getMinorUnitDigits(currency)) {
    return null;
  }
  return convertDecimalToMinor(`${integerPart.replace(/\D/g, '')}.${fraction}`, currency);
}

/**
 * Parses a non-negative amount typed in a form field. The other decimal mark is accepted where it
 * cannot be the grouping separator of `locale`, because some keyboards offer only one mark.
 * Returns null for unparseable input and for more decimals than `currency` has.
 */
export function parseAmountInput(input: string, currency: string, locale: string): number | null {
  const localeMark = getDecimalMark(locale);
  const text = input
    .replace(/^[\p{Sc}\s]+|[\p{Sc}\s]+$/gu, '')
    .replace(/\p{Nd}/gu, convertDigitToAscii)
    .replaceAll(ARABIC_DECIMAL_MARK, localeMark)
    .replaceAll(ARABIC_GROUPING_SEPARATOR, ' ');
  const otherMark = localeMark === '.' ? ',' : '.';
  const amountMinor = parseWithDecimalMark(text, currency, localeMark);
  if (amountMinor === null && text.includes(otherMark)) {
    return parseWithDecimalMark(text, currency, otherMark);
  }
  return amountMinor;
}

/** Formats an amount as the editable text that `parseAmountInput` converts back to it. */
export function formatAmountInput({ amountMinor, currency }: Money, locale: string): string {
  return convertMinorToDecimal(amountMinor, currency).replace('.', getDecimalMark(locale));
}

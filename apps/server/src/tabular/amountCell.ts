import {
  AMOUNT_PATTERN_BY_DECIMAL_MARK,
  convertDecimalToMinor,
  getMinorUnitDigits,
  isCurrencyCode,
  MAX_AMOUNT_MINOR,
  type DecimalMark,
} from '@inventory/core';
import { detectColumnFormat, resolveReadings, type CellResult } from './cellResult';

const DECIMAL_MARKS: readonly DecimalMark[] = ['.', ','];
const MAX_AMOUNT_LENGTH = 40;

/** Most cells have this form, which needs none of the slower patterns. */
const PLAIN_AMOUNT_PATTERN_BY_DECIMAL_MARK = { '.': /^\d+(?:\.\d+)?$/, ',': /^\d+(?:,\d+)?$/ };
const CURRENCY_SYMBOL_PATTERN = /[A-Z]{0,2}\p{Sc}|kr\.?|Fr\.|[Ee]uros?|zł|Kč|円/gu;
const CURRENCY_CODE_PATTERN = /[A-Z]{3}/g;
/** Spreadsheets use apostrophes to store a number as text. */
const TEXT_MARKER_PATTERN = /^'|'$/g;
const NEGATIVE_PATTERN = /^[-−](.*)$|^\((.*)\)$/;
/** "12,-" is a whole amount. */
const DASH_FRACTION_PATTERN = /(?<=[.,])[-–]+$/;
const SCIENTIFIC_PATTERN = /^-?\d(?:\.\d+)?E[+-]\d+$/i;
const THREE_DECIMALS_PATTERN = /\.\d{3}$/;

/** Returns a string such as "-1234.5", or null when `cell` is no amount with `decimalMark`. */
function convertToDecimal(cell: string, decimalMark: DecimalMark): string | null {
  if (cell.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  if (PLAIN_AMOUNT_PATTERN_BY_DECIMAL_MARK[decimalMark].test(cell)) {
    return cell.replace(',', '.');
  }
  const numberLiteral = cell.replace(',', '.');
  if (SCIENTIFIC_PATTERN.test(numberLiteral)) {
    return String(Number(numberLiteral));
  }
  const signedText = cell
    .normalize('NFKC')
    .replace(TEXT_MARKER_PATTERN, '')
    .replace(CURRENCY_CODE_PATTERN, (code) => (isCurrencyCode(code) ? '' : code))
    .replace(CURRENCY_SYMBOL_PATTERN, '')
    .trim()
    .replace(DASH_FRACTION_PATTERN, '');
  const sign = NEGATIVE_PATTERN.test(signedText) ? '-' : '';
  const unsignedText = signedText.replace(NEGATIVE_PATTERN, '$1$2').replace(/^\+/, '').trim();
  const [, integerPart, fraction = ''] =
    AMOUNT_PATTERN_BY_DECIMAL_MARK[decimalMark].exec(unsignedText) ?? [];
  return integerPart === undefined ? null : `${sign}${integerPart.replace(/\D/g, '')}.${fraction}`;
}

/** Returns the decimal mark that cells such as "16,55" or "1,234.50" show for their column. */
export function detectDecimalMark(cells: readonly string[]): DecimalMark | null {
  return detectColumnFormat(cells, (cell) => {
    const [mark, otherMark] = DECIMAL_MARKS.filter(
      (decimalMark) => convertToDecimal(cell, decimalMark) !== null,
    );
    return mark && !otherMark ? mark : null;
  });
}

/**
 * Returns minor units of `currency`, which can be negative. A currency symbol or code is ignored.
 * @param columnMark - The result of `detectDecimalMark`. When it is null, "1,234" is ambiguous.
 */
export function parseAmountCell(
  cell: string,
  currency: string,
  columnMark: DecimalMark | null,
): CellResult<number> {
  function readAmount(decimalMark: DecimalMark): number | null {
    const decimal = convertToDecimal(cell, decimalMark) ?? '';
    // In a currency without decimals, the mark in "1,073" can only separate thousands.
    if (!columnMark && getMinorUnitDigits(currency) === 0 && THREE_DECIMALS_PATTERN.test(decimal)) {
      return null;
    }
    const amountMinor = convertDecimalToMinor(decimal, currency);
    return amountMinor !== null && Math.abs(amountMinor) <= MAX_AMOUNT_MINOR ? amountMinor : null;
  }

  return resolveReadings((columnMark ? [columnMark] : DECIMAL_MARKS).map(readAmount));
}

/** @param columnMark - As for `parseAmountCell`. */
export function parseNumberCell(cell: string, columnMark: DecimalMark | null): CellResult<number> {
  const numbers = (columnMark ? [columnMark] : DECIMAL_MARKS).map((decimalMark) =>
    parseFloat(convertToDecimal(cell, decimalMark) ?? ''),
  );
  return resolveReadings(numbers.filter(Number.isFinite));
}

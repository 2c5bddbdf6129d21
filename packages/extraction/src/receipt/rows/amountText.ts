import { getMinorUnitDigits, type OcrLine } from '@inventory/core';

import { createKey } from '../../labels/phraseSet';
import { TOTAL_LABELS } from '../vocabulary';
import type { PrintedRow } from './printedRows';

/** `decimalMark` is null on a receipt whose prices do not have two decimals. */
export type NumberFormat = { currency: string; decimalMark: '.' | ',' | null };

const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  S: '5',
  B: '8',
};

const LAST_AMOUNT_PATTERN = /(?<![.,]\d\d?)([.,])\d\d(?: ?\D{1,4}| \d)?$/;
const LOOKALIKE_AMOUNT_PATTERN = /(?<=^|[ \p{Sc}])[\dOlI][\dOolISB]{0,4}[.,][\dOolISB]{2}(?= |$)/gu;
const MISREAD_DOLLAR_PATTERN = /(?<=^| )[S§](?=\d+\.\d\d)/g;
const SPACED_DECIMAL_MARK_PATTERN = /(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d\d(?![\d.,]))/g;
const MISSING_ZERO_PATTERN = /(?<=^|[ \p{Sc}@-])(?=\.\d\d(?![\d.]))/gu;
const PADDED_CENTS_PATTERN = /(?<=[x*@] ?\d+\.\d\d)00(?= |$)|(?<=\d\.\d\d)0(?= ?ea\b)/gi;
const LOST_DECIMAL_MARK_PATTERN = /^(-?\p{Sc}? ?\d{1,4})(?:[ -]|[.,]{2})(\d\d(?: ?[A-Z€])?)$/u;
const WHOLE_AMOUNT_PATTERN = /^(-?)[\p{Sc}\\]?(\d{1,6})[^\d%]?$/u;
const GROUPED_NUMBER_PATTERN = /(?<=^|[ @x-])\d{1,3}(?:[.,]\d{3})+(?= |$)/g;

function isTotalLabel({ text }: OcrLine): boolean {
  return TOTAL_LABELS.matchesPart(createKey(text));
}

export function detectNumberFormat(rows: PrintedRow[], currency: string): NumberFormat {
  const marks = rows.flat().flatMap(({ text }) => LAST_AMOUNT_PATTERN.exec(text)?.[1] ?? []);
  // One amount with decimals can be the tax on whole prices, or a misread date.
  const minMarkCount = getMinorUnitDigits(currency) === 2 ? 1 : 3;
  // Without a total, nothing shows that whole numbers are prices.
  if (marks.length < minMarkCount && rows.flat().some(isTotalLabel)) {
    return { currency, decimalMark: null };
  }
  const commaCount = marks.filter((mark) => mark === ',').length;
  return { currency, decimalMark: commaCount > marks.length / 2 ? ',' : '.' };
}

function replaceLookalikes(amountText: string): string {
  return /\d/.test(amountText)
    ? amountText.replace(/./g, (character) => DIGIT_BY_LOOKALIKE[character] ?? character)
    : amountText;
}

/** Rewrites "1O.99", "12, 99" and ".60" as amounts. No digit is replaced by another digit. */
export function normalizeAmounts(text: string): string {
  return text
    .replace(SPACED_DECIMAL_MARK_PATTERN, '$1$2')
    .replace(MISREAD_DOLLAR_PATTERN, '$')
    .replace(LOOKALIKE_AMOUNT_PATTERN, replaceLookalikes)
    .replace(MISSING_ZERO_PATTERN, '0')
    .replace(PADDED_CENTS_PATTERN, '');
}

function normalizePriceCell(text: string, { currency, decimalMark }: NumberFormat): string {
  if (decimalMark === null) {
    return text.replace(WHOLE_AMOUNT_PATTERN, `$1$2 ${currency}`);
  }
  // Further digits after the cents are a misread tax flag.
  return text
    .replace(LOST_DECIMAL_MARK_PATTERN, `$1${decimalMark}$2`)
    .replace(/^(\D?\d+([.,])\d\d)\d{1,2}[A-Za-z]?$/, (cell, amount: string, mark) =>
      mark === decimalMark ? amount : cell,
    );
}

/** Returns the text of `row`, with its amounts in a form that `findAmounts` recognizes. */
export function createRowText(row: PrintedRow, format: NumberFormat): string {
  const priceIndex = row.findLastIndex(({ text }) => /\d\d/.test(text));
  const cellTexts = row.map(({ text }, index) => {
    const cellText =
      format.decimalMark === null
        ? text.replace(GROUPED_NUMBER_PATTERN, `${format.currency} $&`)
        : text;
    return index > 0 && index === priceIndex ? normalizePriceCell(cellText, format) : cellText;
  });
  return normalizeAmounts(cellTexts.join(' '));
}

import { getMinorUnitDigits, type OcrLine } from '@inventory/core';

import { createKey } from '../../labels/phraseSet';
import { correctLabelSpelling } from '../spelling';
import { TOTAL_LABELS } from '../vocabulary';
import { correctAmounts } from './misreadAmounts';
import type { PrintedRow } from './printedRows';

/** `decimalMark` is null on a receipt whose prices do not have two decimals. */
export type NumberFormat = { currency: string; decimalMark: '.' | ',' | null };

const LAST_AMOUNT_PATTERN = /(?<![.,]\d\d?)([.,])\d\d(?: ?\D{1,4}| \d)?$/;
const LOST_DECIMAL_MARK_PATTERN = /^(-?\p{Sc}? ?\d{1,4})(?:[ -]|[.,]{2})(\d\d(?: ?[A-Z€])?)$/u;
const WHOLE_AMOUNT_PATTERN = /^(-?)[\p{Sc}\\]?(\d{1,6})[^\d%]?$/u;
const GROUPED_NUMBER_PATTERN = /(?<=^|[ @x-])\d{1,3}(?:[.,]\d{3})+(?= |$)/g;
const PENCE_PATTERN = /^(\d\d)p$/;
/** Digits after the cents are a misread tax flag. */
const ATTACHED_FLAG_PATTERN = /^(\D?\d+([.,])\d\d)\d{1,2}[A-Za-z]?$/;
const THOUSANDS_GROUP_PATTERN = /^\d{3}(?:,\d\d| ?(?:€|kr|zł|Kč))/;

function isTotalLabel({ text }: OcrLine): boolean {
  return TOTAL_LABELS.matchesPart(correctLabelSpelling(createKey(text)));
}

function listDecimalMarks(cells: OcrLine[]): string[] {
  return cells.flatMap(({ text }) => LAST_AMOUNT_PATTERN.exec(text)?.[1] ?? []);
}

/** Some tills print whole prices for the items, and ".00" only from the first sum on. */
function hasDecimalsOnlyInSums(rows: PrintedRow[]): boolean {
  const firstRow = rows.find((row) => listDecimalMarks(row).length > 0) ?? [];
  return firstRow.some(isTotalLabel) && firstRow.some(({ text }) => /^\d+\.00$/.test(text));
}

export function detectNumberFormat(rows: PrintedRow[], currency: string): NumberFormat {
  const cells = rows.flat();
  const marks = listDecimalMarks(cells);
  // One amount with decimals can be the tax on whole prices, or a misread date.
  const minMarkCount = getMinorUnitDigits(currency) === 2 ? 1 : 3;
  // Without a total, nothing shows that whole numbers are prices.
  if ((marks.length < minMarkCount && cells.some(isTotalLabel)) || hasDecimalsOnlyInSums(rows)) {
    return { currency, decimalMark: null };
  }
  const commaCount = marks.filter((mark) => mark === ',').length;
  return { currency, decimalMark: commaCount > marks.length / 2 ? ',' : '.' };
}

function normalizePriceCell(text: string, { currency, decimalMark }: NumberFormat): string {
  if (decimalMark === null) {
    return text.replace(WHOLE_AMOUNT_PATTERN, `$1$2 ${currency}`);
  }
  return text
    .replace(/^\*(?=\d)/, '')
    .replace(PENCE_PATTERN, '0.$1')
    .replace(LOST_DECIMAL_MARK_PATTERN, `$1${decimalMark}$2`)
    .replace(ATTACHED_FLAG_PATTERN, (cell, amount: string, mark) =>
      mark === decimalMark ? amount : cell,
    );
}

/** Joined by a space, the quantity "1" and the price "399,00" would be the amount 1 399,00. */
function joinCellTexts(texts: string[]): string {
  return texts
    .map((text, index) =>
      THOUSANDS_GROUP_PATTERN.test(text) && /\d$/.test(texts[index - 1] ?? '') ? `| ${text}` : text,
    )
    .join(' ');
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
  return correctAmounts(joinCellTexts(cellTexts));
}

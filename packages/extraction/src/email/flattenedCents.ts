import type { PrintedAmount } from '../amounts/amounts';
import { compileLabels } from '../labels/labels';
import { createLine, type Line } from '../normalize/line';

const TOTAL_LABELS = compileLabels('subtotal', 'total', 'grandTotal');
const CENTS_PATTERN = /[.,]\d\d$/;
const FLATTENED_PRICE_PATTERN = /^\p{Sc}?\d{3,}\p{Sc}?$/u;
/** No discount explains a price this many times larger than every total. */
const MIN_PRICE_RATIO = 10;
const CENTS_PER_UNIT = 100;

function isCandidate({ text, amounts }: Line): boolean {
  return amounts.length === 1 && FLATTENED_PRICE_PATTERN.test(text);
}

function findLargestDigits(amounts: PrintedAmount[]): number {
  return amounts.reduce((max, { digits }) => Math.max(max, Number(digits.replace(/\D/g, ''))), 0);
}

/** Converting HTML to text turns superscript cents into "$1875". This restores "$18.75". */
export function restoreFlattenedCents(lines: Line[]): Line[] {
  const candidates = lines.filter(isCandidate).flatMap(({ amounts }) => amounts);
  const totalsWithCents = lines
    .filter(({ key }) => TOTAL_LABELS.matchesStart(key))
    .flatMap(({ amounts }) => amounts.slice(0, 1))
    .filter(({ digits }) => CENTS_PATTERN.test(digits));
  const isFlattened =
    totalsWithCents.length > 0 &&
    findLargestDigits(candidates) * CENTS_PER_UNIT >
      findLargestDigits(totalsWithCents) * MIN_PRICE_RATIO;
  return lines.map((line) =>
    isFlattened && isCandidate(line) ? createLine(line.text.replace(/\d\d\b/, '.$&'), line) : line,
  );
}

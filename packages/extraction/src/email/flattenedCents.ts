import type { PrintedAmount } from '../amounts/amounts';
import { createLine, type Line } from '../normalize/line';

const CENTS_PATTERN = /[.,]\d\d$/;
const FLATTENED_PRICE_PATTERN = /^\p{Sc}?\d{3,}\p{Sc}?$/u;
/** No discount explains a price this many times larger than every amount printed with cents. */
const MIN_PRICE_RATIO = 10;
const CENTS_PER_UNIT = 100;

function findLargestDigits(amounts: PrintedAmount[]): number {
  return amounts.reduce((max, { digits }) => Math.max(max, Number(digits.replace(/\D/g, ''))), 0);
}

/** Converting HTML to text turns superscript cents into "$2429". This restores "$24.29". */
export function restoreFlattenedCents(lines: Line[]): Line[] {
  const isCandidate = ({ text, amounts }: Line): boolean =>
    amounts.length === 1 && FLATTENED_PRICE_PATTERN.test(text);
  const candidates = lines.filter(isCandidate).flatMap(({ amounts }) => amounts);
  const amountsWithCents = lines
    .flatMap(({ amounts }) => amounts)
    .filter(({ digits, mark }) => mark !== null && CENTS_PATTERN.test(digits));
  const isFlattened =
    amountsWithCents.length > 0 &&
    findLargestDigits(candidates) * CENTS_PER_UNIT >
      findLargestDigits(amountsWithCents) * MIN_PRICE_RATIO;
  return lines.map((line) =>
    isFlattened && isCandidate(line) ? createLine(line.text.replace(/\d\d\b/, '.$&'), line) : line,
  );
}

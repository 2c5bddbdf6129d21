import { sumValues } from '../../collections';
import type { PaidRow } from './readings';

/** Returns `rows` with the row at `index` changed so that they add `differenceMinor`, or null. */
type Repair = (rows: PaidRow[], index: number, differenceMinor: number) => PaidRow[] | null;

const CONFUSED_DIGIT_PAIRS = '06 08 09 14 17 27 38 39 56 58 68 89'.split(' ');
/** What $, £ and € are read as. */
const MISREAD_SYMBOL_PATTERN = /^[2-68]/;

/** OCR confuses similar digits, reads a currency symbol as a digit, and reads "11" as "1". */
function isMisreading(readDigits: string, actualDigits: string): boolean {
  if (readDigits.length !== actualDigits.length) {
    const hasMisreadSymbol = readDigits.replace(MISREAD_SYMBOL_PATTERN, '') === actualDigits;
    return hasMisreadSymbol || actualDigits.replace(/^11/, '1') === readDigits;
  }
  const differences = Array.from(readDigits, (digit, index) => [digit, actualDigits[index]])
    .filter(([readDigit, actualDigit]) => readDigit !== actualDigit)
    .map((digits) => digits.sort().join(''));
  return differences.length === 1 && CONFUSED_DIGIT_PAIRS.includes(differences.join());
}

function addToAmount(rows: PaidRow[], index: number, addendMinor: number): PaidRow[] | null {
  const row = rows[index];
  const amountMinor = (row?.amountMinor ?? 0) + addendMinor;
  return row && amountMinor > 0 ? rows.with(index, { ...row, amountMinor }) : null;
}

const fillIllegibleAmount: Repair = (rows, index, differenceMinor) =>
  rows[index]?.amountMinor === null ? addToAmount(rows, index, differenceMinor) : null;

const removeUnchargedRow: Repair = (rows, index, differenceMinor) =>
  rows[index]?.amountMinor === -differenceMinor ? rows.toSpliced(index, 1) : null;

const restoreMinusSign: Repair = (rows, index, differenceMinor) =>
  rows[index]?.amountMinor === -differenceMinor / 2
    ? addToAmount(rows.toSpliced(index, 1), index - 1, differenceMinor / 2)
    : null;

const replaceMisreadDigit: Repair = (rows, index, differenceMinor) => {
  const formatDigits = (amountMinor: number): string => String(amountMinor).padStart(3, '0');
  const readMinor = rows[index]?.amountMinor ?? 0;
  return isMisreading(formatDigits(readMinor), formatDigits(readMinor + differenceMinor))
    ? addToAmount(rows, index, differenceMinor)
    : null;
};

const REPAIRS = [fillIllegibleAmount, removeUnchargedRow, restoreMinusSign, replaceMisreadDigit];

/** Corrects one OCR error, if exactly one correction makes `rows` add up to `sumMinor`. */
export function repairRows(rows: PaidRow[], sumMinor: number): PaidRow[] | undefined {
  const differenceMinor = sumMinor - sumValues(rows.map(({ amountMinor }) => amountMinor ?? 0));
  const corrections = REPAIRS.flatMap((repair) =>
    rows.map((_, index) => repair(rows, index, differenceMinor)),
  )
    .filter((correction) => correction !== null)
    .filter((correction) => correction.every(({ amountMinor }) => amountMinor !== null));
  return corrections.length === 1 ? corrections[0] : undefined;
}

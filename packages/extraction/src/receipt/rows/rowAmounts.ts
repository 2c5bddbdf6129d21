import { convertToMinor, type PrintedAmount } from '../../amounts/amounts';
import type { Line } from '../../normalize/line';
import type { NumberFormat } from './amountText';

/** "3 @ 1.50". `count` is fractional for a weight, and null when only "1.50 each" is legible. */
type Multiplier = { count: number | null; unitPriceMinor: number };

export type RowAmounts = {
  /** The text that is left without the multiplier, the closing amount and its tax flags. */
  label: string;
  /** The magnitude of the amount that closes the row. */
  amountMinor: number | null;
  isNegative: boolean;
  multiplier: Multiplier | null;
};

type MultiplierMatch = {
  count: number | null;
  amount: PrintedAmount;
  startIndex: number;
  endIndex: number;
};

const COUNT = String.raw`(?<count>\d{1,3}(?:[.,]\d{1,3})?)`;
const COUNT_BEFORE_PATTERN = new RegExp(
  String.raw`(?<=^|[ (:])${COUNT} ?(?:\p{L}{1,6}\.?(?: |(?=[@*])))?(?:[x×*@à©®]|(?:at|@) 1(?: for| \p{L}\p{L} ?/|/)|at) ?$`,
  'iu',
);
const COUNT_AFTER_PATTERN = new RegExp(String.raw`^ ?[x×*] ?${COUNT}(?= |$)`, 'i');
const PER_UNIT_PATTERN = /^ ?(?:ea\b|each\b|\/ ?\p{L}{1,5}\b)/iu;
const MAX_MULTIPLIER_LENGTH = 24;

const TAX_FLAGS_PATTERN = /^\S{0,3}(?: (?:\S{1,2}|\W\w\W|[A-Z]{3}|SALE)){0,3}$/;
const MEASURE_PATTERN = /^ ?(?:[o0]z|lb|kg|ml|cl|l|ltr|mm|cm|m|ft|in|ct|am|pm|uhr|")(?!\p{L})/iu;

export function parseDecimal(text: string): number {
  return Number(text.replace(/[.,](?=.*[.,])/g, '').replace(',', '.'));
}

function matchCountBefore(text: string, amount: PrintedAmount): MultiplierMatch | null {
  const textBefore = text.slice(0, amount.startIndex).slice(-MAX_MULTIPLIER_LENGTH);
  const countMatch = COUNT_BEFORE_PATTERN.exec(textBefore);
  const perUnit = PER_UNIT_PATTERN.exec(text.slice(amount.endIndex));
  const atSign = / ?@ ?$/.exec(textBefore);
  if (!countMatch && !perUnit && !atSign) {
    return null;
  }
  return {
    count: countMatch ? parseDecimal(countMatch.groups?.count ?? '') : null,
    amount,
    startIndex: amount.startIndex - ((countMatch ?? atSign)?.[0].length ?? 0),
    endIndex: amount.endIndex + (perUnit?.[0].length ?? 0),
  };
}

function matchCountAfter(text: string, amount: PrintedAmount): MultiplierMatch | null {
  const countMatch = COUNT_AFTER_PATTERN.exec(text.slice(amount.endIndex));
  return (
    countMatch && {
      count: parseDecimal(countMatch.groups?.count ?? ''),
      amount,
      startIndex: amount.startIndex,
      endIndex: amount.endIndex + countMatch[0].length,
    }
  );
}

/** Among prices with cents, a whole amount such as the one in "3 for £2" is advertising. */
function isPrice(text: string, amount: PrintedAmount, { decimalMark }: NumberFormat): boolean {
  const printedText = text.slice(amount.startIndex, amount.endIndex);
  return decimalMark === null || /[.,]\d\d$/.test(amount.digits) || /[.,:]-/.test(printedText);
}

function closesRow(text: string, { endIndex }: PrintedAmount): boolean {
  const textAfter = text.slice(endIndex);
  return TAX_FLAGS_PATTERN.test(textAfter) && !MEASURE_PATTERN.test(textAfter);
}

function hasMinusSign(text: string, { isNegative, startIndex, endIndex }: PrintedAmount): boolean {
  const isInParentheses = text[startIndex - 1] === '(' && text[endIndex] === ')';
  return isNegative || isInParentheses || text[endIndex] === '-';
}

export function readRowAmounts({ text, amounts }: Line, format: NumberFormat): RowAmounts {
  // A receipt has one currency, so another currency's mark was misread.
  const convertAmount = (amount: PrintedAmount): number | null =>
    convertToMinor({ ...amount, mark: null }, format.currency);
  const prices = amounts.filter((amount) => isPrice(text, amount, format));
  const match = [matchCountBefore, matchCountAfter]
    .flatMap((matchCount) => prices.map((amount) => matchCount(text, amount)))
    .find((candidate) => candidate !== null);
  const closingAmount = prices
    .slice(-1)
    .find((amount) => amount.startIndex >= (match?.endIndex ?? 0) && closesRow(text, amount));
  const textBefore = text.slice(0, closingAmount?.startIndex);
  const label = match
    ? `${textBefore.slice(0, match.startIndex).trim()} ${textBefore.slice(match.endIndex).trim()}`
    : textBefore;
  const unitPriceMinor = match && convertAmount(match.amount);
  return {
    label: label.trim(),
    amountMinor: closingAmount ? convertAmount(closingAmount) : null,
    isNegative: closingAmount !== undefined && hasMinusSign(text, closingAmount),
    multiplier: unitPriceMinor ? { count: match.count, unitPriceMinor } : null,
  };
}

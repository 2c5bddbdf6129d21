import { convertDecimalToMinor, getMinorUnitDigits, MAX_AMOUNT_MINOR } from '@inventory/core';

import { CURRENCIES_BY_SYMBOL, CURRENCY_CODES, listCurrencies } from './currencyMarks';

/** An amount as printed. Its value depends on the currency, which the whole document decides. */
export type PrintedAmount = {
  /** The digits with their separators, such as "1.299,00". */
  digits: string;
  /** The currency symbol or code, or null for a bare decimal number. */
  mark: string | null;
  isNegative: boolean;
  startIndex: number;
  endIndex: number;
};

const CODE = CURRENCY_CODES.join('|');
const SYMBOL = Object.keys(CURRENCIES_BY_SYMBOL)
  .sort((first, second) => second.length - first.length)
  .map((symbol) => symbol.replace(/[$.]/g, '\\$&'))
  .join('|');

// A space groups thousands only before a decimal comma or a trailing mark, and not after "×".
const SPACE_GROUPED_END = String.raw`(?:,\d\d|(?= ?(?:€|kr|zł|Kč)))`;
const SPACE_GROUPED_NUMBER = String.raw`(?<![x×] ?)\d{1,3}(?: \d{3}){1,2}${SPACE_GROUPED_END}`;
const NUMBER = String.raw`\d{1,12}(?:[.,'’]\d{1,3}){0,4}`;
const NUMBER_PATTERN = new RegExp(
  String.raw`(?<!\d[.,]?)(?:${SPACE_GROUPED_NUMBER}|${NUMBER})(?![.,]?\d)`,
  'g',
);

/** Matches the end of the text before a number. Every part is optional. */
const PREFIX_PATTERN = new RegExp(
  [
    // A dash with a space on both sides separates a name from its price, and is not a minus sign.
    String.raw`(?<minus>(?:^|(?<=[:(] ?))- |(?<![\p{L}\d])-)?`,
    String.raw`(?:(?<!\p{L})(?<code>${CODE}) ?)?`,
    String.raw`(?:(?:(?<!\p{L})|(?=\p{Sc}))(?<symbol>${SYMBOL}) ?)?`,
    String.raw`(?<innerMinus>(?<=\p{Sc} ?|[A-Z]{3} )-)?$`,
  ].join(''),
  'u',
);
/** Matches the start of the text after a number. `noCents` is the ",-" of "49,-". */
const SUFFIX_PATTERN = new RegExp(
  [
    String.raw`^(?<noCents>[.,:]--?(?![\d\p{Sc}]))?`,
    String.raw`(?: ?(?<symbol>${SYMBOL})(?![\p{L}\d]))?`,
    String.raw`(?: ?(?<code>${CODE})(?![\p{L}\d]))?`,
  ].join(''),
  'u',
);
const MAX_AFFIX_LENGTH = 12;
/** The decimal mark occurs once, unlike the dots of the article number 002.638.50. */
const TWO_DECIMALS_PATTERN = /^(?:[^.]*\.|[^,]*,)\d\d$/;

function readAmount(
  text: string,
  { 0: digits, index }: RegExpExecArray,
  minStartIndex: number,
): PrintedAmount | null {
  const digitsEndIndex = index + digits.length;
  const textAfter = text.slice(digitsEndIndex, digitsEndIndex + MAX_AFFIX_LENGTH);
  const prefix = PREFIX_PATTERN.exec(
    text.slice(Math.max(minStartIndex, index - MAX_AFFIX_LENGTH), index),
  );
  const prefixMark = prefix?.groups?.code ?? prefix?.groups?.symbol;
  const hasCents = TWO_DECIMALS_PATTERN.test(digits);
  const suffix = findSuffix(textAfter, prefixMark === undefined && hasCents);
  const mark = suffix?.groups?.code ?? prefixMark ?? suffix?.groups?.symbol ?? null;
  const isBareAmount = (hasCents || !!suffix?.groups?.noCents) && !/^ ?%/.test(textAfter);
  if (mark === null && !isBareAmount) {
    return null;
  }
  return {
    digits,
    mark,
    isNegative: (prefix?.groups?.minus ?? prefix?.groups?.innerMinus) !== undefined,
    startIndex: index - (prefix?.[0].length ?? 0),
    endIndex: digitsEndIndex + (suffix?.[0].length ?? 0),
  };
}

/** The mark belongs to the first number in "9,99 € 2", and to the second in "2 € 9,99". */
function findSuffix(textAfter: string, isMarkExpected: boolean): RegExpExecArray | null {
  const suffix = SUFFIX_PATTERN.exec(textAfter);
  const isBeforeAmount = /^ ?\p{Sc}?\d+[.,]\d/u.test(textAfter.slice(suffix?.[0].length));
  return isBeforeAmount && !isMarkExpected ? null : suffix;
}

/** Finds numbers that have a currency mark or exactly two decimals, in any local form. */
export function findAmounts(text: string): PrintedAmount[] {
  const amounts: PrintedAmount[] = [];
  for (const numberMatch of text.matchAll(NUMBER_PATTERN)) {
    const amount = readAmount(text, numberMatch, amounts.at(-1)?.endIndex ?? 0);
    if (amount) {
      amounts.push(amount);
    }
  }
  return amounts;
}

/** Returns the magnitude, or null when `amount` is in another currency or too large to store. */
export function convertToMinor({ digits, mark }: PrintedAmount, currency: string): number | null {
  if (mark !== null && !listCurrencies(mark).includes(currency)) {
    return null;
  }
  const lastGroup = /[.,](\d+)$/.exec(digits)?.[1] ?? '';
  const isThousandsGroup = lastGroup.length === 3 && getMinorUnitDigits(currency) < 3;
  const fraction = isThousandsGroup ? '' : lastGroup;
  const integer = digits.slice(0, digits.length - fraction.length).replace(/\D/g, '');
  const amountMinor = convertDecimalToMinor(`${integer}.${fraction}`, currency);
  return amountMinor !== null && amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : null;
}

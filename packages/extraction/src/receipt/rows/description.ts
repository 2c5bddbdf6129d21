import { createKey } from '../../labels/phraseSet';
import { findLabelledQuantity } from '../../tokens/quantities';
import { CODE_LABELS, COLUMN_WORDS, PACKAGING_UNITS, QUANTITY_LABELS } from '../vocabulary';
import { parseDecimal } from './rowAmounts';

/** A quantity, or an amount in major units. */
type Column = { value: number; hasCents: boolean };

/** A label's parts: "2 0041235 DESK LAMP 12.50" has a count, a code, a name, a column. */
export type Description = {
  name: string;
  /** False when `name` is empty or only a code, such as "WH1000/B". */
  hasName: boolean;
  hasLeadingCode: boolean;
  /** A quantity, a position or a part of the name. */
  leadingNumber: number | null;
  /** The quantity in "Qty: 2" or "2 x Mug". */
  statedQuantity: number | null;
  /** The numbers between the name and the closing amount. */
  columns: Column[];
};

const MAX_COLUMN_COUNT = 8;
const MIN_CODE_DIGIT_COUNT = 5;
const MIN_CODE_DIGIT_FRACTION = 0.7;
const MULTIPLIED_NAME_PATTERN = /^(\d{1,3}) ?(?:[x×*]|pcs?|stk?\.?|ea|qty)(?: (?!\d+(?: |$))|$)/i;
/** In "2 units 70.00", the word follows the quantity and is not the label of the next number. */
const COUNTED_UNIT_PATTERN = /\d ?(?:units|stk|stück|unidades|uds)\.? \d/i;
const LEADING_NUMBER_PATTERN = /^\d{1,2}(?:[.,]0{1,3}|[.)])?$/;
const MEASURE_UNIT_PATTERN = /^(?:in|inch|ft|oz|lb|qt|gal|pk|pack|ct|[mc]?m|m?l|k?g|[vw]|gb)\.?$/i;
const COLUMN_NUMBER_PATTERN = /^(?:[\p{Sc}@(*-]|RM|Rs\.?){0,2}(\d[\d.,]*)[\p{Sc})x*]?$/iu;
/** A unit price, which may follow a quantity and its unit. */
const PRICE_COLUMNS_PATTERN = /^(?:\d+ (?:\p{L}+ )?)?\S*\d[.,]\d\d/u;
const NAME_WORD_PATTERN = /(?:^| )[^\d ]*\p{L}{3}[^\d ]*(?: |$)|\p{L}{5}|\p{Lo}{2}/u;

function isPunctuation(word: string): boolean {
  return !/[\p{L}\d]/u.test(word);
}

function isProductCode(word: string): boolean {
  const digitCount = word.replace(/\D/g, '').length;
  return (
    digitCount >= MIN_CODE_DIGIT_COUNT &&
    digitCount >= word.length * MIN_CODE_DIGIT_FRACTION &&
    !/\dx\d|^[^.]*\.\d\d$|,\d\d$/i.test(word)
  );
}

function isLeadingCode(word: string): boolean {
  return isProductCode(word) || /^\d{4}$/.test(word);
}

/** Codes, counts and tax flags can precede a name. */
function isPrefix(word: string, nextWord: string): boolean {
  const isCount = LEADING_NUMBER_PATTERN.test(word) && !MEASURE_UNIT_PATTERN.test(nextWord);
  const isFlag = word.length === 1 ? isLeadingCode(nextWord) : /^[A-Z]{2}:$/.test(word);
  return isFlag || isLeadingCode(word) || isCount || isPunctuation(word);
}

function isNeverName(word: string): boolean {
  return isPunctuation(word) || word.endsWith('%') || isProductCode(word);
}

/** Returns true for the "BOX" of "2 BOX 8.80" and the "EAN" of "EAN 4006381333931". */
function describesNumber(word: string, previousWord = '', nextWord = ''): boolean {
  const isBetweenNumbers = /^[\d.]+$/.test(previousWord) && /\d[.,]\d\d$/.test(nextWord);
  return (
    (isBetweenNumbers && PACKAGING_UNITS.matchesWhole(createKey(word))) ||
    (isProductCode(nextWord) && CODE_LABELS.matchesWhole(createKey(word)))
  );
}

/** A number or a unit may end the name, as in "Surface Pro 6", unless it starts a cell. */
function findColumnsIndex(words: string[], cellStarts: Set<string>): number {
  const isTaxFlag = (word: string, index: number): boolean =>
    word.length === 1 ||
    (word.length === 2 && index > 0 && index === words.length - 1 && cellStarts.has(word));
  const mayBeColumn = (word: string, index: number): boolean =>
    isNeverName(word) ||
    isTaxFlag(word, index) ||
    describesNumber(word, words[index - 1], words[index + 1]) ||
    COLUMN_NUMBER_PATTERN.test(word) ||
    COLUMN_WORDS.matchesWhole(createKey(word));
  const startsColumns = (word: string, index: number): boolean =>
    cellStarts.has(word) ||
    isNeverName(word) ||
    PRICE_COLUMNS_PATTERN.test(words.slice(index).join(' '));
  const minIndex = words.findLastIndex((word, index) => !mayBeColumn(word, index)) + 1;
  const columnsIndex = words.findIndex(
    (word, index) => index >= minIndex && (index === 0 || startsColumns(word, index)),
  );
  return columnsIndex === -1 ? words.length : columnsIndex;
}

/** @param cellStarts - The first word of each of the row's cells. */
export function parseDescription(label: string, cellStarts: Set<string>): Description {
  // Few rows have such a label, and testing for it is much faster than the search.
  const hasQuantityLabel =
    QUANTITY_LABELS.matchesPart(createKey(label).replace(/\d/g, ' ')) &&
    !COUNTED_UNIT_PATTERN.test(label);
  const labelledQuantity = hasQuantityLabel ? findLabelledQuantity(label) : null;
  const multipliedNameMatch = MULTIPLIED_NAME_PATTERN.exec(label);
  const words = (labelledQuantity?.rest ?? label.slice(multipliedNameMatch?.[0].length))
    .split(' ')
    .filter(Boolean);
  const columnsIndex = findColumnsIndex(words, cellStarts);
  const nameIndex = words.findIndex(
    (word, index) => index >= columnsIndex || !isPrefix(word, words[index + 1] ?? ''),
  );
  const leadingWords = words.slice(0, Math.max(nameIndex, 0));
  const leadingNumber = leadingWords.findLast((word) => LEADING_NUMBER_PATTERN.test(word));
  const name = words.slice(leadingWords.length, columnsIndex).join(' ');
  return {
    name,
    hasName: NAME_WORD_PATTERN.test(name),
    hasLeadingCode: leadingWords.some(isLeadingCode),
    leadingNumber: leadingNumber === undefined ? null : parseInt(leadingNumber, 10),
    statedQuantity:
      labelledQuantity?.quantity ?? (multipliedNameMatch && Number(multipliedNameMatch[1])),
    columns: words
      .slice(columnsIndex)
      .filter((word) => !isProductCode(word))
      .flatMap((word) => COLUMN_NUMBER_PATTERN.exec(word)?.[1] ?? [])
      .slice(-MAX_COLUMN_COUNT)
      .map((digits) => ({ value: parseDecimal(digits), hasCents: /[.,]\d\d$/.test(digits) })),
  };
}

import { createKey } from '../../labels/phraseSet';
import { findLabelledQuantity } from '../../tokens/quantities';
import { COLUMN_WORDS } from '../vocabulary';
import { parseDecimal } from './rowAmounts';

/** The parts of a row's label: "2 0041235 DESK LAMP 12.50" has a count, a code, a name, a column. */
export type Description = {
  name: string;
  /** False when `name` is empty or only a code, such as "WH1000/B". */
  hasName: boolean;
  hasLeadingCode: boolean;
  /** A quantity, a position or a part of the name. */
  leadingNumber: number | null;
  /** The quantity in "Qty: 2" or "2 x Mug". */
  statedQuantity: number | null;
  /** The numbers between the name and the closing amount, in major units. */
  columns: number[];
};

const MIN_CODE_DIGIT_COUNT = 5;
const MIN_CODE_DIGIT_FRACTION = 0.7;
const MULTIPLIED_NAME_PATTERN = /^(\d{1,3}) ?(?:[x×*]|pcs?|stk?\.?|ea|qty)(?: (?!\d+(?: |$))|$)/i;
/** In "2 units 70.00", the word follows the quantity and is not the label of the next number. */
const COUNTED_UNIT_PATTERN = /\d ?(?:units|stk|stück|unidades|uds)\.? \d/i;
const LEADING_NUMBER_PATTERN = /^\d{1,2}(?:[.,]0{1,3}|[.)])?$/;
const MEASURE_UNIT_PATTERN = /^(?:in|inch|ft|oz|lb|qt|gal|pk|pack|ct|[mc]?m|m?l|k?g|[vw]|gb)\.?$/i;
const COLUMN_NUMBER_PATTERN = /^(?:[\p{Sc}@(*-]|RM|Rs\.?){0,2}(\d[\d.,]*)[\p{Sc})x*]?$/iu;
const NAME_WORD_PATTERN = /(?:^| )[^\d ]*\p{L}{3}[^\d ]*(?: |$)|\p{L}{5}|\p{Lo}{2}/u;

function isProductCode(word: string): boolean {
  const digitCount = word.replace(/\D/g, '').length;
  return (
    digitCount >= MIN_CODE_DIGIT_COUNT &&
    digitCount >= word.length * MIN_CODE_DIGIT_FRACTION &&
    !/\dx\d|^[^.]*\.\d\d$|,\d\d$/i.test(word)
  );
}

function isFiller(word: string): boolean {
  const key = createKey(word);
  return key === '' || word.endsWith('%') || isProductCode(word) || COLUMN_WORDS.matchesWhole(key);
}

function isLeadingCode(word: string): boolean {
  return isProductCode(word) || /^\d{4}$/.test(word);
}

/** Codes, counts and tax flags can precede a name. */
function isPrefix(word: string, nextWord: string): boolean {
  const isCount = LEADING_NUMBER_PATTERN.test(word) && !MEASURE_UNIT_PATTERN.test(nextWord);
  const isFlag = word.length === 1 ? isLeadingCode(nextWord) : /^[A-Z]{2}:$/.test(word);
  return isFlag || isLeadingCode(word) || isCount || createKey(word) === '';
}

/** A whole number or a letter may end the name, as in "Surface Pro 6", unless it starts a cell. */
function findColumnsIndex(words: string[], cellStarts: Set<string>): number {
  const mayBeColumn = (word: string): boolean =>
    /^(?:.|[A-Z]{2})$/.test(word) || COLUMN_NUMBER_PATTERN.test(word) || isFiller(word);
  const minIndex = words.findLastIndex((word) => !mayBeColumn(word)) + 1;
  const columnsIndex = words.findIndex(
    (word, index) =>
      index >= minIndex &&
      (index === 0 ||
        cellStarts.has(word) ||
        isFiller(word) ||
        /^\S*\d[.,]\d\d|^\d+ (?:\p{L}+ )?\S*\d[.,]\d\d/u.test(words.slice(index).join(' '))),
  );
  return columnsIndex === -1 ? words.length : columnsIndex;
}

/** @param cellStarts - The first word of each of the row's cells. */
export function parseDescription(label: string, cellStarts: Set<string>): Description {
  const labelled = COUNTED_UNIT_PATTERN.test(label) ? null : findLabelledQuantity(label);
  const multiplied = MULTIPLIED_NAME_PATTERN.exec(label);
  const words = (labelled?.rest ?? label.slice(multiplied?.[0].length)).split(' ').filter(Boolean);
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
    statedQuantity: labelled?.quantity ?? (multiplied && Number(multiplied[1])),
    columns: words
      .slice(columnsIndex)
      .filter((word) => !isProductCode(word))
      .flatMap((word) => COLUMN_NUMBER_PATTERN.exec(word)?.[1] ?? [])
      .map(parseDecimal),
  };
}

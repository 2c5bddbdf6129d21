import { categorizeItem, findBrand, type OcrLine } from '@inventory/core';

import { countWords, createKey } from '../labels/phraseSet';
import { capitalizeName } from '../receipt/capitalization';
import { extendLabels } from '../receipt/vocabulary';

type PrintedName = {
  brand: string | undefined;
  /** The largest line that names a known kind of product. */
  productName: string | undefined;
  /** The largest line of words, which on a price tag is the product's name. */
  headline: string | undefined;
};

const SMALL_PRINT_WORDS = extendLabels(
  ['pronoun', 'priceLabel', 'formerPriceLabel', 'productCode'],
  `made in, compatible, works with, model, serial, input, output, warning, caution, www,
  com, patent*, ingredients, recycl*, visit`,
);
const MAX_NAME_WORD_COUNT = 8;
const MIN_DISTINCT_BRAND_LENGTH = 4;
const NAME_PATTERN = /^[\p{L}\d][\p{L}\d &'’.,%"+-]*$/u;
const BATCH_CODE_PATTERN = /^\d{3}[A-Z\d]{2,}\d /;
const SENTENCE_PATTERN = / \p{Ll}.* \p{Ll}/u;
const CAPITALIZED_WORD_PATTERN = /\p{Lu}(?:\p{Lu}{3}|\p{Ll}{3})/u;

/** Inside a longer line, a brand such as "GE" is more often a fragment of another word. */
function findPrintedBrand(text: string): string | null {
  const brand = findBrand(text.replace(/\bfor .*/i, ''));
  const isDistinct =
    brand !== null &&
    (brand.length >= MIN_DISTINCT_BRAND_LENGTH || createKey(text).startsWith(createKey(brand)));
  return isDistinct ? brand : null;
}

function isNameText(text: string): boolean {
  return (
    NAME_PATTERN.test(text) &&
    CAPITALIZED_WORD_PATTERN.test(text) &&
    countWords(text) <= MAX_NAME_WORD_COUNT &&
    !SENTENCE_PATTERN.test(text) &&
    !BATCH_CODE_PATTERN.test(text)
  );
}

function hasProductTerm(text: string): boolean {
  const name = createKey(text).replace(createKey(findBrand(text) ?? ''), '');
  return categorizeItem({ name }).isMatched;
}

export function readPrintedName(boxes: OcrLine[]): PrintedName {
  const texts = boxes
    .toSorted((first, second) => second.height - first.height)
    .map(({ text }) => text.replace(/[®™*|]/g, '').trim())
    .filter((text) => !SMALL_PRINT_WORDS.matchesPart(createKey(text)));
  const names = texts.filter(isNameText).map(capitalizeName);
  return {
    brand: texts.map(findPrintedBrand).find((brand) => brand !== null),
    productName: names.find(hasProductTerm),
    headline: names[0],
  };
}

import type { Money, OcrLine } from '@inventory/core';

import { convertToMinor, type PrintedAmount } from '../amounts/amounts';
import { resolveCurrency } from '../amounts/currency';
import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';
import { createLine, type Line } from '../normalize/line';
import { getCenterY, getRightX } from '../receipt/boxes';
import { extendLabels } from '../receipt/vocabulary';
import { normalizeCountryPrices } from './countryPrices';
import { hasIsbn } from './identifiers';
import { joinSuperscriptCents, splitShelfPrice } from './superscriptCents';
import { isMostlyTexture } from './texture';

type Candidate = Money & { height: number };

/** The text on either side of an amount, up to the next amount. */
type AmountContext = { textBefore: string; textAfter: string };

const PRICE_LABELS = compileLabels('priceLabel');
const OTHER_AMOUNT_LABELS = extendLabels(
  ['formerPriceLabel', 'discount'],
  'unit price, per, kg, pr, deposit, pfand, au kilo, le litre',
);
const OTHER_AMOUNT_SUFFIX_PATTERN = /^ ?(?:(?:\/|per |pro )(?! ?(?:ea|st|pc))|off\b|a month)/i;
const BARCODE_PATTERN = /\d{7}|\d{5} \d{5}/;
const UNIT_PRICE_PATTERN = /(?:\/ ?|\b(?:per|pro|pr\.?) )(?:kg|lb|oz|l|ltr|stk)\b|\bunit price\b/i;
const SEPARATOR_PATTERN = /[.,]\d{2,3}$/;
/** "EUR 42" is a shoe size, and "$2499" and "$7" can be prices whose small cents were misread. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[A-Z]{3}|^[$€£](?:\d|\d{4,})$/;
/** As a multiple of the text's height. */
const MAX_WORD_GAP = 3;
const MIN_PROMINENT_HEIGHT_FRACTION = 0.7;

/** OCR returns "WAS" and its amount as separate boxes. */
function joinAdjacentWords(box: OcrLine, wordBoxes: OcrLine[]): string {
  const rowBoxes = wordBoxes.filter(
    (other) =>
      Math.abs(getCenterY(other) - getCenterY(box)) < box.height / 2 &&
      other.height > box.height / 2,
  );
  const isNear = (firstX: number, secondX: number): boolean =>
    Math.abs(firstX - secondX) < box.height * MAX_WORD_GAP;
  const left = rowBoxes.find((other) => isNear(getRightX(other), box.x));
  const right = rowBoxes.find((other) => isNear(other.x, getRightX(box)));
  return `${left?.text ?? ''} ${box.text} ${right?.text ?? ''}`;
}

function isSellingPrice(
  { mark, digits }: PrintedAmount,
  { textBefore, textAfter }: AmountContext,
  isPriceTag: boolean,
): boolean {
  const labelKey = createKey(textBefore);
  if (OTHER_AMOUNT_LABELS.matchesPart(labelKey) || OTHER_AMOUNT_SUFFIX_PATTERN.test(textAfter)) {
    return false;
  }
  const hasSeparator = SEPARATOR_PATTERN.test(digits);
  if (mark !== null && hasSeparator) {
    return true;
  }
  // OCR reads textures as digits and symbols, so an amount without a mark or cents needs context.
  const hasContext =
    PRICE_LABELS.matchesEnd(labelKey) || (isPriceTag && !hasLetter(textBefore + textAfter));
  return hasContext && !AMBIGUOUS_AMOUNT_PATTERN.test(`${mark ?? ''}${digits}`);
}

function listPrices(line: Line, homeCurrency: string, isPriceTag: boolean): Money[] {
  const { text, amounts } = line;
  return amounts.flatMap((amount, index) => {
    const textBefore = text.slice(amounts[index - 1]?.endIndex, amount.startIndex);
    const textAfter = text.slice(amount.endIndex, amounts[index + 1]?.startIndex);
    const currency = resolveCurrency([{ ...line, amounts: [amount] }], { homeCurrency });
    const amountMinor = convertToMinor(amount, currency);
    return amountMinor && isSellingPrice(amount, { textBefore, textAfter }, isPriceTag)
      ? { amountMinor, currency }
      : [];
  });
}

function listCandidates(boxes: OcrLine[], homeCurrency: string): Candidate[] {
  const legibleTexts = isMostlyTexture(boxes) ? [] : boxes.map(({ text }) => text);
  const isShelfTag = legibleTexts.some((text) => UNIT_PRICE_PATTERN.test(text));
  const isPriceTag = isShelfTag || legibleTexts.some((text) => BARCODE_PATTERN.test(text));
  const joinedBoxes = legibleTexts.length > 0 ? joinSuperscriptCents(boxes) : boxes;
  const wordBoxes = boxes.filter(({ text }) => !/\d/.test(text));
  return (isShelfTag ? splitShelfPrice(joinedBoxes) : joinedBoxes)
    .filter(({ text }) => /\d/.test(text))
    .flatMap((box, rowIndex) => {
      const text = normalizeCountryPrices(joinAdjacentWords(box, wordBoxes));
      const line = createLine(text, { rowIndex, cellIndex: rowIndex });
      return listPrices(line, homeCurrency, isPriceTag).map((price) => ({
        ...price,
        height: box.height,
      }));
    });
}

/** A book has a price for each country. The Canadian one applies only to a Canadian user. */
function listBookPrices(candidates: Candidate[], homeCurrency: string): Candidate[] {
  return candidates.filter(({ currency }) => currency === homeCurrency || currency !== 'CAD');
}

function listLargestPrices(candidates: Candidate[]): Candidate[] {
  const maxHeight = Math.max(...candidates.map(({ height }) => height));
  return candidates.filter(({ height }) => height >= maxHeight * MIN_PROMINENT_HEIGHT_FRACTION);
}

/** Returns the selling price, in `homeCurrency` if printed, and never a former or a unit price. */
export function findPrintedPrice(boxes: OcrLine[], homeCurrency: string): Money | null {
  const candidates = listCandidates(boxes, homeCurrency);
  const prices = boxes.some(({ text }) => hasIsbn(text))
    ? listBookPrices(candidates, homeCurrency)
    : listLargestPrices(candidates);
  const price = prices.find(({ currency }) => currency === homeCurrency) ?? prices[0];
  return price ? { amountMinor: price.amountMinor, currency: price.currency } : null;
}

import type { Money, OcrLine } from '@inventory/core';

import { convertToMinor, type PrintedAmount } from '../amounts/amounts';
import { resolveCurrency } from '../amounts/currency';
import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';
import { createLine, type Line } from '../normalize/line';
import { getCenterY, getRightX } from '../receipt/boxes';
import { extendLabels } from '../receipt/vocabulary';
import { joinSuperscriptCents } from './superscriptCents';

type Candidate = Money & { height: number };

/** The text on either side of an amount, up to the next amount. */
type Surroundings = { before: string; after: string };

const PRICE_LABELS = compileLabels('priceLabel');
const OTHER_AMOUNT_LABELS = extendLabels(
  ['formerPriceLabel', 'discount'],
  'unit price, per, kg, pr, deposit, pfand, au kilo, le litre',
);
const OTHER_AMOUNT_SUFFIX_PATTERN = /^ ?(?:(?:\/|per |pro )(?! ?(?:ea|st|pc))|off\b|a month)/i;
/** A barcode's digits or a unit price show that the photo is of a price tag. */
const PRICE_TAG_PATTERN = /\d{7}|\/ ?(?:kg|lb|oz|stk)\b/i;
const SEPARATOR_PATTERN = /[.,]\d{2,3}$/;
/** "EUR 42" is a shoe size, and "$2499" and "$7" can be prices whose small cents were misread. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[A-Z]{3}|^[$€£](?:\d|\d{4,})$/;
const CODE_BY_COUNTRY: Record<string, string> = { US: 'USD', USA: 'USD', CAN: 'CAD', CDN: 'CAD' };
const MIN_PROMINENT_HEIGHT_FRACTION = 0.7;

/** Books print one price for each country, as in "$20.00 US $27.00 CAN". */
function replaceCountries(text: string): string {
  return text.replace(/\b[A-Z]{2,3}\b(?!\$)/g, (word) => CODE_BY_COUNTRY[word] ?? word);
}

/** OCR returns "WAS" and its amount as separate boxes. */
function joinAdjacentWords(box: OcrLine, wordBoxes: OcrLine[]): string {
  const rowBoxes = wordBoxes.filter(
    (other) =>
      Math.abs(getCenterY(other) - getCenterY(box)) < box.height / 2 &&
      other.height > box.height / 2,
  );
  const isNear = (firstX: number, secondX: number): boolean =>
    Math.abs(firstX - secondX) < box.height * 2;
  const left = rowBoxes.find((other) => isNear(getRightX(other), box.x));
  const right = rowBoxes.find((other) => isNear(other.x, getRightX(box)));
  return `${left?.text ?? ''} ${box.text} ${right?.text ?? ''}`;
}

function isSellingPrice(
  { mark, digits }: PrintedAmount,
  { before, after }: Surroundings,
  isPriceTag: boolean,
): boolean {
  const labelKey = createKey(before);
  if (OTHER_AMOUNT_LABELS.matchesPart(labelKey) || OTHER_AMOUNT_SUFFIX_PATTERN.test(after)) {
    return false;
  }
  const hasSeparator = SEPARATOR_PATTERN.test(digits);
  if (mark !== null && hasSeparator) {
    return true;
  }
  // OCR reads textures as digits and symbols, so an amount without a mark or cents needs context.
  const hasContext =
    PRICE_LABELS.matchesEnd(labelKey) || (isPriceTag && !hasLetter(before + after));
  return hasContext && !AMBIGUOUS_AMOUNT_PATTERN.test(`${mark ?? ''}${digits}`);
}

function listPrices(line: Line, homeCurrency: string, isPriceTag: boolean): Money[] {
  const { text, amounts } = line;
  return amounts.flatMap((amount, index) => {
    const before = text.slice(amounts[index - 1]?.endIndex, amount.startIndex);
    const after = text.slice(amount.endIndex, amounts[index + 1]?.startIndex);
    const currency = resolveCurrency([{ ...line, amounts: [amount] }], { homeCurrency });
    const amountMinor = convertToMinor(amount, currency);
    return amountMinor && isSellingPrice(amount, { before, after }, isPriceTag)
      ? { amountMinor, currency }
      : [];
  });
}

/** Returns the selling price in the largest print, and never a former or a unit price. */
export function findPrintedPrice(boxes: OcrLine[], homeCurrency: string): Money | null {
  const isPriceTag = boxes.some(({ text }) => PRICE_TAG_PATTERN.test(text));
  const wordBoxes = boxes.filter(({ text }) => !/\d/.test(text));
  const candidates = joinSuperscriptCents(boxes)
    .filter(({ text }) => /\d/.test(text))
    .flatMap((box, rowIndex): Candidate[] => {
      const text = replaceCountries(joinAdjacentWords(box, wordBoxes));
      const line = createLine(text, { rowIndex, cellIndex: rowIndex });
      return listPrices(line, homeCurrency, isPriceTag).map((price) => ({
        ...price,
        height: box.height,
      }));
    });
  const minHeight =
    Math.max(...candidates.map(({ height }) => height)) * MIN_PROMINENT_HEIGHT_FRACTION;
  const prominent = candidates.filter(({ height }) => height >= minHeight);
  const price = prominent.find(({ currency }) => currency === homeCurrency) ?? prominent[0];
  return price ? { amountMinor: price.amountMinor, currency: price.currency } : null;
}

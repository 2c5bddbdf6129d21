import { convertToMinor, findAmounts, type PrintedAmount } from '../amounts/amounts';
import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import type { Token } from './token';

export type AmountFormat = {
  currency: string;
  /** True when the document prints prices without a currency mark. */
  hasBareAmounts: boolean;
};

type AmountInText = { amount: PrintedAmount; textBefore: string; textAfter: string };

const PRICE_VOCABULARY = compileLabels(
  'priceLabel',
  'unitPriceLabel',
  'lineTotalLabel',
  'formerPriceLabel',
  'priceQualifier',
  'quantityUnit',
  'inclusion',
  'tax',
);
const UNIT_PRICE_LABELS = compileLabels('unitPriceLabel');
const FORMER_PRICE_LABELS = compileLabels('formerPriceLabel');

/** Returns true when `text` has only words that accompany a price, such as "each" or "now". */
export function isPriceWording(text: string): boolean {
  return !hasLetter(PRICE_VOCABULARY.removePhrases(createKey(text)));
}

function isUnitPrice({ textBefore, textAfter }: AmountInText): boolean {
  return (
    /(?:@|\d ?[x×à*]) ?$/.test(textBefore) ||
    /^ ?[x×] ?\d/.test(textAfter) ||
    UNIT_PRICE_LABELS.matchesStart(createKey(textAfter)) ||
    (textBefore.includes(':') && UNIT_PRICE_LABELS.matchesEnd(createKey(textBefore)))
  );
}

/** Reads the 2 in "$4.00 x 2", and in the text row "$4.00 2 $8.00". */
function tokenizeCountAfterPrice(textAfter: string, line: Line): Token[] {
  const [, multiplier, number] =
    /^ ?[x×] ?([1-9]\d{0,2})\b|^ ([1-9]\d{0,2}) $/.exec(textAfter) ?? [];
  if (multiplier) {
    return [{ kind: 'quantity', quantity: Number(multiplier), line }];
  }
  return number ? [{ kind: 'number', quantity: Number(number), line }] : [];
}

function createTokens(amountInText: AmountInText, line: Line, currency: string): Token[] {
  const { amount, textBefore, textAfter } = amountInText;
  const amountMinor = convertToMinor(amount, currency);
  const isFormerPrice = FORMER_PRICE_LABELS.matchesWhole(createKey(textBefore));
  if (amountMinor === null || isFormerPrice) {
    return [];
  }
  if (amount.isNegative || (textBefore === '(' && textAfter === ')')) {
    return [{ kind: 'summary', summaryKind: 'discount', amountMinor, line }];
  }
  const basis = isUnitPrice(amountInText) ? 'unit' : null;
  return [{ kind: 'price', amountMinor, basis, line }, ...tokenizeCountAfterPrice(textAfter, line)];
}

/**
 * Splits the prices off the end of `text`. An amount that other words follow stays in `rest`,
 * because it belongs to a sentence or a name.
 */
export function splitTrailingPrices(
  text: string,
  line: Line,
  { currency, hasBareAmounts }: AmountFormat,
): { rest: string; tokens: Token[] } {
  const amounts = text === line.text ? line.amounts : findAmounts(text);
  const tokens: Token[] = [];
  let rest = text;
  for (const [index, amount] of [...amounts.entries()].reverse()) {
    const textBefore = text.slice(amounts[index - 1]?.endIndex ?? 0, amount.startIndex);
    const textAfter = rest.slice(amount.endIndex);
    const isMeasurement = amount.mark === null && !hasBareAmounts && !isPriceWording(textBefore);
    if (isMeasurement || textAfter === '.' || !isPriceWording(textAfter)) {
      break;
    }
    tokens.unshift(...createTokens({ amount, textBefore, textAfter }, line, currency));
    rest = text.slice(0, amount.startIndex);
  }
  return { rest: rest.trim(), tokens };
}

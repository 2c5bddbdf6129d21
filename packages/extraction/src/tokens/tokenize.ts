import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import { countWords } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { splitTrailingPrices, type AmountFormat } from './priceTokens';
import { findLabelledQuantity, parseCount } from './quantities';
import { findSummaryToken } from './summaryToken';
import { tokenizeText } from './textTokens';
import type { Token } from './token';
import { convertUnknownCharges } from './unknownCharges';

const MIN_BARE_AMOUNT_FRACTION = 1 / 3;
const PRICE_REMARK_PATTERN = /^ (?:\+|or |with |via |\(\p{L})/u;
const MAX_FIELD_LABEL_WORD_COUNT = 2;

const FREE_WORDS = compileLabels('free');
const HEADINGS = compileLabels('itemsHeading', 'sectionHeading', 'nameLabel');
const GREETINGS = compileLabels('greeting');
const OFFERS = compileLabels('offer');
const ORDER_LABELS = compileLabels('orderId');

function isHeadingOrSalutation({ text, key }: Line): boolean {
  return HEADINGS.matchesWhole(key) || (GREETINGS.matchesStart(key) && /[,.!:]$/.test(text));
}

function isOrderFieldOrColumnHeader({ text, key, amounts }: Line): boolean {
  const isOrderField =
    ORDER_LABELS.matchesStart(key) &&
    amounts.length === 0 &&
    (countWords(key) <= MAX_FIELD_LABEL_WORD_COUNT || /[:#]|\d{3}/.test(text));
  return isOrderField || findColumnKind(key) === 'lineTotalLabel';
}

/** Matches "Get $20" and "Add assembly for $69", but not the product in "Get Well Card $4". */
function isOffer({ text, key, amounts: [amount] }: Line): boolean {
  return (
    amount !== undefined &&
    OFFERS.matchesStart(key) &&
    /(?:^\p{L}+| \p{Ll}+) $/u.test(text.slice(0, amount.startIndex))
  );
}

/** Shortens "$899.00 or $75.00 a month" and "$9.00 + free shipping" to the price. */
function removePriceRemark({ text, amounts: [amount] }: Line): string {
  const hasRemark =
    amount?.startIndex === 0 && PRICE_REMARK_PATTERN.test(text.slice(amount.endIndex));
  return hasRemark ? text.slice(0, amount.endIndex) : text;
}

function tokenizeItemLine(line: Line, amountFormat: AmountFormat): Token[] {
  if (FREE_WORDS.matchesWhole(line.key)) {
    return [{ kind: 'price', amountMinor: 0, basis: null, line }];
  }
  // The "3,00" of "3,00 pcs" is not a price.
  if (parseCount(line.text)?.isMarked) {
    return tokenizeText(line.text, line);
  }
  const labelledQuantity = findLabelledQuantity(line.text);
  const quantityTokens: Token[] = labelledQuantity
    ? [{ kind: 'quantity', quantity: labelledQuantity.quantity, line }]
    : [];
  const prices = splitTrailingPrices(
    labelledQuantity?.rest ?? removePriceRemark(line),
    line,
    amountFormat,
  );
  // The one word before a negative amount is a coupon code.
  const isCouponCode = prices.tokens[0]?.kind === 'summary' && /^\S+(?: \()?$/.test(prices.rest);
  const textTokens = isCouponCode ? [] : tokenizeText(prices.rest, line);
  return [...textTokens, ...quantityTokens, ...prices.tokens];
}

function tokenizeLine(line: Line, amountFormat: AmountFormat): Token[] {
  if (line.style === 'image') {
    return [{ kind: 'image', line }];
  }
  if (isHeadingOrSalutation(line)) {
    return [{ kind: 'boundary', isWeak: false, line }];
  }
  if (isOrderFieldOrColumnHeader(line)) {
    return [{ kind: 'boundary', isWeak: true, line }];
  }
  if (isOffer(line)) {
    return [];
  }
  const summaryToken = findSummaryToken(line, amountFormat.currency);
  return summaryToken ? [summaryToken] : tokenizeItemLine(line, amountFormat);
}

/** Gives each line its meaning. Attributes, remarks and buttons produce no token. */
export function tokenizeLines(lines: Line[], currency: string): Token[] {
  const amounts = lines.flatMap((line) => line.amounts);
  const bareAmountCount = amounts.filter(({ mark }) => mark === null).length;
  const hasBareAmounts = bareAmountCount >= amounts.length * MIN_BARE_AMOUNT_FRACTION;
  return convertUnknownCharges(
    lines.flatMap((line) => tokenizeLine(line, { currency, hasBareAmounts })),
  );
}

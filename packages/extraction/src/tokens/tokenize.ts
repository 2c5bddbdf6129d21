import { convertToMinor } from '../amounts/amounts';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import { createKey } from '../labels/phraseSet';
import { findChargeKind, findSummaryKind } from '../labels/summaryLabel';
import type { Line } from '../normalize/line';
import { isPriceWording, splitTrailingPrices, type AmountFormat } from './priceTokens';
import { findLabelledQuantity, parseMultipliedName } from './quantities';
import { tokenizeText } from './textTokens';
import type { Token } from './token';
import { convertUnknownCharges } from './unknownCharges';

const MIN_BARE_AMOUNT_FRACTION = 1 / 3;

const FREE_WORDS = compileLabels('free');
const HEADINGS = compileLabels('sectionHeading', 'nameLabel');
const GREETINGS = compileLabels('greeting');
const ORDER_LABELS = compileLabels('orderId');

function isInParentheses(text: string, index: number): boolean {
  const openingIndex = text.lastIndexOf('(', index);
  return openingIndex > text.lastIndexOf(')', index);
}

function findSummaryToken(line: Line, currency: string): Token | null {
  const { text, amounts } = line;
  const amount = amounts.find(({ startIndex }) => !isInParentheses(text, startIndex)) ?? amounts[0];
  if (!amount) {
    return null;
  }
  const label = text.slice(0, amount.startIndex).replace(/\($/, '').trim();
  const isNamedCharge =
    isPriceWording(text.slice(amount.endIndex)) &&
    !parseMultipliedName(label) &&
    !findLabelledQuantity(label);
  const summaryKind = findSummaryKind(label) ?? (isNamedCharge ? findChargeKind(label) : undefined);
  const amountMinor = convertToMinor(amount, currency);
  if (summaryKind === undefined || amountMinor === null) {
    return null;
  }
  // "Shipping: $5.00 Free" shows the waived charge.
  const isWaived = FREE_WORDS.matchesWhole(createKey(text.slice(amount.endIndex)));
  return {
    kind: 'summary',
    summaryKind: amount.isNegative ? 'discount' : summaryKind,
    amountMinor: isWaived ? 0 : amountMinor,
    line,
  };
}

function isBoundary({ text, key, amounts }: Line): boolean {
  const isSalutation = GREETINGS.matchesStart(key) && /[,.!:]$/.test(text);
  const isOrderField = ORDER_LABELS.matchesStart(key) && amounts.length === 0;
  return (
    isSalutation ||
    isOrderField ||
    HEADINGS.matchesWhole(key) ||
    findColumnKind(key) === 'lineTotalLabel'
  );
}

function tokenizeItemLine(line: Line, amountFormat: AmountFormat): Token[] {
  if (FREE_WORDS.matchesWhole(line.key)) {
    return [{ kind: 'price', amountMinor: 0, basis: null, line }];
  }
  const labelled = findLabelledQuantity(line.text);
  const quantityTokens: Token[] = labelled
    ? [{ kind: 'quantity', quantity: labelled.quantity, line }]
    : [];
  const prices = splitTrailingPrices(labelled?.rest ?? line.text, line, amountFormat);
  return [...tokenizeText(prices.rest, line), ...quantityTokens, ...prices.tokens];
}

function tokenizeLine(line: Line, amountFormat: AmountFormat): Token[] {
  if (line.style === 'image') {
    return [{ kind: 'image', line }];
  }
  if (isBoundary(line)) {
    return [{ kind: 'boundary', line }];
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

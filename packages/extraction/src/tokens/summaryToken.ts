import { convertToMinor, type PrintedAmount } from '../amounts/amounts';
import { compileLabels } from '../labels/labels';
import { createKey } from '../labels/phraseSet';
import { findChargeKind, findSummaryKind, type SummaryKind } from '../labels/summaryLabel';
import type { Line } from '../normalize/line';
import { isPriceWording } from './priceTokens';
import { findLabelledQuantity, parseMultipliedName } from './quantities';
import type { Token } from './token';

const FREE_WORDS = compileLabels('free');
const PAYMENT_STATEMENTS = compileLabels('paymentStatement');

function isInParentheses(text: string, index: number): boolean {
  const openingIndex = text.lastIndexOf('(', index);
  return openingIndex > text.lastIndexOf(')', index);
}

function findKindOfAmount({ text, key }: Line, amount: PrintedAmount): SummaryKind | undefined {
  const label = text.slice(0, amount.startIndex).replace(/\($/, '').trim();
  const summaryKind = findSummaryKind(label);
  if (summaryKind !== undefined || parseMultipliedName(label) || findLabelledQuantity(label)) {
    return summaryKind;
  }
  if (isPriceWording(text.slice(amount.endIndex))) {
    return findChargeKind(label);
  }
  return PAYMENT_STATEMENTS.matchesPart(key) ? 'payment' : undefined;
}

/** Reads a line of the totals block. Returns null for any other line. */
export function findSummaryToken(line: Line, currency: string): Token | null {
  const { text, amounts } = line;
  const amount = amounts.find(({ startIndex }) => !isInParentheses(text, startIndex)) ?? amounts[0];
  if (!amount) {
    return null;
  }
  const summaryKind = findKindOfAmount(line, amount);
  const amountMinor = convertToMinor(amount, currency);
  if (summaryKind === undefined || amountMinor === null) {
    return null;
  }
  // "Shipping: $5.00 Free" shows the waived charge.
  const isWaived = FREE_WORDS.matchesWhole(createKey(text.slice(amount.endIndex)));
  return {
    kind: 'summary',
    summaryKind: amount.isNegative && summaryKind !== 'payment' ? 'discount' : summaryKind,
    amountMinor: isWaived ? 0 : amountMinor,
    line,
  };
}

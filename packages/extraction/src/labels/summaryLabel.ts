import { categorizeItem } from '@inventory/core';

import { CURRENCY_CODES } from '../amounts/currencyMarks';
import { compileLabels } from './labels';
import { countWords, createKey, createPhraseSet, hasLetter } from './phraseSet';

/** In order of precedence: "total savings" is a discount, and "shipping tax" is a tax. */
const SUMMARY_KINDS = [
  'discount',
  'subtotal',
  'tax',
  'shipping',
  'fee',
  'grandTotal',
  'total',
  'payment',
] as const;

export type SummaryKind = (typeof SUMMARY_KINDS)[number];

const CHARGE_KINDS: readonly SummaryKind[] = ['discount', 'tax', 'shipping', 'fee', 'payment'];
const MAX_LABEL_WORD_COUNT = 8;
const MASKED_CARD_PATTERN = /(?:[*•·x]{2}[ -]?|\bx ?-)\d{4}\)?:?$/i;

const LABELS_BY_KIND = SUMMARY_KINDS.map((kind) => ({ kind, labels: compileLabels(kind) }));
const SUMMARY_VOCABULARY = compileLabels(...SUMMARY_KINDS, 'summaryQualifier');
const TOTAL_LABELS = compileLabels('grandTotal', 'total');
const SUBTOTAL_LABELS = compileLabels('subtotal');
const INCLUSIONS = compileLabels('inclusion');
const CURRENCY_WORDS = createPhraseSet(...CURRENCY_CODES);

/** Drops the remarks in "Total (2 items)" and "Total incl. VAT", but not in "Total (net)". */
function createLabelKey(text: string): string {
  const [label = ''] = text
    .replace(/\([^()]{2,}\)/g, (remark) =>
      SUBTOTAL_LABELS.matchesWhole(createKey(remark)) ? remark : ' ',
    )
    .split(':');
  return INCLUSIONS.splitKey(createKey(label)).find(hasLetter) ?? '';
}

function removeKnownWords(key: string): string {
  return CURRENCY_WORDS.removePhrases(SUMMARY_VOCABULARY.removePhrases(key));
}

function findKind(key: string): SummaryKind | undefined {
  if (countWords(key) > MAX_LABEL_WORD_COUNT) {
    return undefined;
  }
  const match =
    LABELS_BY_KIND.find(({ labels }) => labels.matchesWhole(key)) ??
    LABELS_BY_KIND.find(({ labels }) => labels.matchesPart(key));
  return match?.kind;
}

/** Recognizes a label of the totals block whose words are all known, unlike "Total Gym XLS". */
export function findSummaryKind(text: string): SummaryKind | undefined {
  const key = createLabelKey(text);
  const kind = findKind(key);
  return kind !== undefined && !hasLetter(removeKnownWords(key)) ? kind : undefined;
}

/** Returns true for text such as "Standard ground", which has only words of the totals block. */
export function isSummaryWording(text: string): boolean {
  return hasLetter(text) && !hasLetter(removeKnownWords(createKey(text)));
}

export function isMaskedCardNumber(text: string): boolean {
  return MASKED_CARD_PATTERN.test(text);
}

function findLooseKind(text: string, key: string): SummaryKind | undefined {
  const kind = findKind(key);
  if (kind !== undefined && CHARGE_KINDS.includes(kind)) {
    return kind;
  }
  // A qualified total, such as "Total debited from account", is as weak as a payment line.
  return isMaskedCardNumber(text) || TOTAL_LABELS.matchesStart(key) ? 'payment' : undefined;
}

/** Recognizes a charge with unknown words ("UPS shipping"), unless they name a product. */
export function findChargeKind(text: string): SummaryKind | undefined {
  const key = createLabelKey(text);
  const kind = findLooseKind(text, key);
  if (kind === undefined) {
    return undefined;
  }
  const unknownWords = removeKnownWords(key).split(' ');
  const name = unknownWords.filter((word) => word.length > 1 && !/\d/.test(word)).join(' ');
  return categorizeItem({ name }).isMatched ? undefined : kind;
}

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

const LABELS_BY_KIND = SUMMARY_KINDS.map((kind) => ({ kind, labels: compileLabels(kind) }));
const SUMMARY_VOCABULARY = compileLabels(...SUMMARY_KINDS, 'summaryQualifier');
const INCLUSIONS = compileLabels('inclusion');
const CURRENCY_WORDS = createPhraseSet(...CURRENCY_CODES);

/** Drops remarks: "Total (2 items)", "Total incl. VAT" and "Total: by card" all give "total". */
function createLabelKey(text: string): string {
  const [label = ''] = text.replace(/\([^()]{2,}\)/g, ' ').split(':');
  return INCLUSIONS.splitKey(createKey(label)).find(hasLetter) ?? '';
}

function findKind(key: string): SummaryKind | undefined {
  if (countWords(key) > MAX_LABEL_WORD_COUNT) {
    return undefined;
  }
  return LABELS_BY_KIND.find(({ labels }) => labels.matchesPart(key))?.kind;
}

/** Recognizes a label of the totals block whose words are all known, unlike "Total Gym XLS". */
export function findSummaryKind(text: string): SummaryKind | undefined {
  const key = createLabelKey(text);
  const unknownWords = CURRENCY_WORDS.removePhrases(SUMMARY_VOCABULARY.removePhrases(key));
  return hasLetter(unknownWords) ? undefined : findKind(key);
}

/** Recognizes a charge that has a name, such as "UPS Ground shipping", unless it is a product. */
export function findChargeKind(text: string): SummaryKind | undefined {
  const key = createLabelKey(text);
  const kind = findKind(key);
  if (kind === undefined || !CHARGE_KINDS.includes(kind)) {
    return undefined;
  }
  const isProduct = categorizeItem({ name: SUMMARY_VOCABULARY.removePhrases(key) }).isMatched;
  return isProduct ? undefined : kind;
}

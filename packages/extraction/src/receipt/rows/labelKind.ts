import { categorizeItem } from '@inventory/core';

import { compileLabels } from '../../labels/labels';
import { createKey, hasLetter, type PhraseSet } from '../../labels/phraseSet';
import { correctLabelSpelling } from '../spelling';
import * as vocabulary from '../vocabulary';

/** A `remark` is an item's attribute or an amount that was not charged. `text` may name an item. */
export type LabelKind =
  'subtotal' | 'total' | 'tax' | 'rounding' | 'payment' | 'change' | 'discount' | 'remark' | 'text';

/** In order of precedence: "total savings" is a discount, and "total tax" is a tax. */
const LABELS_BY_KIND: [LabelKind, PhraseSet][] = [
  ['text', vocabulary.GIFT_CARD_LABELS],
  ['change', vocabulary.CHANGE_LABELS],
  ['total', vocabulary.AMOUNT_DUE_LABELS],
  ['payment', vocabulary.PREPAYMENT_LABELS],
  ['rounding', vocabulary.ROUNDING_LABELS],
  ['discount', vocabulary.DISCOUNT_LABELS],
  ['remark', vocabulary.REMARK_LABELS],
  ['subtotal', vocabulary.SUBTOTAL_LABELS],
  ['tax', vocabulary.TAX_LABELS],
  ['payment', vocabulary.PAYMENT_LABELS],
  ['total', vocabulary.TOTAL_LABELS],
  ['payment', vocabulary.AMOUNT_LABELS],
];
/** Their labels can follow unknown words, as in "member savings". "Magnum bar" is no payment. */
const QUALIFIED_KINDS: LabelKind[] = ['text', 'discount', 'tax', 'total', 'rounding'];

const INCLUSIONS = compileLabels('inclusion');
const QUALIFIERS = vocabulary.extendLabels(
  ['summaryQualifier', 'inclusion'],
  'amt, adj, ex, excl*, per, us, type, acct',
);
const KNOWN_PHRASES = [
  ...LABELS_BY_KIND.map(([, labels]) => labels),
  QUALIFIERS,
  vocabulary.COLUMN_WORDS,
];
const PRODUCT_CODE_PATTERN = /^(?:\w )?\d{6}|\b\d{12}/;

export function listWords(key: string): string[] {
  return key.match(/\p{L}{3,}/gu) ?? [];
}

/** "Colgate Total" and "cash box" contain a label, but their other words name a product. */
function isLabel(key: string, kind: LabelKind, labels: PhraseSet): boolean {
  const unknownKey = [labels, ...KNOWN_PHRASES].reduce(
    (rest, phrases) => phrases.removePhrases(rest),
    key,
  );
  if (!/\p{L}{2}/u.test(unknownKey)) {
    return true;
  }
  const isProminent =
    labels.matchesStart(key.replace(/^[\d ]+/, '')) ||
    (QUALIFIED_KINDS.includes(kind) && listWords(unknownKey).length <= 2);
  const hasProductCode = kind !== 'discount' && PRODUCT_CODE_PATTERN.test(key);
  return isProminent && !hasProductCode && !categorizeItem({ name: unknownKey }).isMatched;
}

export function findLabelKind(label: string): LabelKind | undefined {
  const key = correctLabelSpelling(createKey(label));
  const [kind, labels] = LABELS_BY_KIND.find(([, phrases]) => phrases.matchesPart(key)) ?? [];
  if (!kind || !labels) {
    return undefined;
  }
  const [headKey = '', includedKey] = INCLUSIONS.splitKey(key);
  // "Total incl. VAT" is a total.
  if (kind === 'tax' && includedKey !== undefined && hasLetter(headKey)) {
    return findLabelKind(headKey) ?? kind;
  }
  return isLabel(key, kind, labels) ? kind : undefined;
}

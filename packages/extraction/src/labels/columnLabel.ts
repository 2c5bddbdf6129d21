import { CURRENCY_CODES } from '../amounts/currencyMarks';
import { compileLabels } from './labels';
import { createPhraseSet } from './phraseSet';

/** In order of precedence: "item total" is a line total, and "item number" a product code. */
const COLUMN_KINDS = [
  'unitPriceLabel',
  'lineTotalLabel',
  'priceLabel',
  'quantityLabel',
  'productCode',
  'attribute',
  'nameLabel',
  'tax',
  'discount',
] as const;

export type ColumnKind = (typeof COLUMN_KINDS)[number];

const MAX_LABEL_LENGTH = 50;

const LABELS_BY_KIND = COLUMN_KINDS.map((kind) => ({ kind, labels: compileLabels(kind) }));
const COLUMN_VOCABULARY = compileLabels(...COLUMN_KINDS, 'inclusion', 'priceQualifier');
const CURRENCY_WORDS = createPhraseSet(...CURRENCY_CODES);

/** Recognizes the label of a column or of an item's field, such as "unit price incl vat". */
export function findColumnKind(key: string): ColumnKind | undefined {
  const isLabel =
    key.length <= MAX_LABEL_LENGTH &&
    CURRENCY_WORDS.removePhrases(COLUMN_VOCABULARY.removePhrases(key)) === '';
  return isLabel ? LABELS_BY_KIND.find(({ labels }) => labels.matchesPart(key))?.kind : undefined;
}

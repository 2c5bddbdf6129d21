import { findDate } from '../../dates/dates';
import type { Line } from '../../normalize/line';
import { correctLabelSpelling } from '../spelling';
import * as vocabulary from '../vocabulary';
import { findLabelKind, listWords, type LabelKind } from './labelKind';
import type { PrintedRow } from './printedRows';
import type { RowAmounts } from './rowAmounts';

/** `metadata` is an address, a date, a labelled field or a column header. */
export type RowKind = LabelKind | 'void' | 'department' | 'metadata';

const UNPRICED_KIND_BY_LABEL_KIND: Partial<Record<RowKind, RowKind>> = {
  text: 'text',
  tax: 'metadata',
};
const SIGNED_KINDS: RowKind[] = ['change', 'rounding', 'payment', 'total', 'subtotal'];

/** Unlike "items" or "net", these are labels of a sum even when their amount is illegible. */
const SUM_LABELS = vocabulary.extendLabels(
  ['grandTotal', 'total'],
  'subtotal, sub total, balance due, amount due, zu zahlen',
);
const ATTRIBUTE_LABELS = vocabulary.extendLabels(
  ['attribute', 'productCode', 'quantityLabel'],
  'art, article, artikel, serial, imei, seriennr',
);
const COLUMN_HEADERS = vocabulary.extendLabels(
  ['nameLabel', 'quantityLabel', 'priceLabel', 'unitPriceLabel', 'lineTotalLabel', 'tax'],
  'desc, amt, disc, code, hsn, mrp, pos',
);

/** Other words of three letters are currency codes. */
const LABEL_CELL_PATTERN = /\p{L}{4}|\b(?:TAX|BAL|TOT)$/u;
const TIME_RANGE_PATTERN = /\d[.:][03]0 ?(?:-|to|bis) ?\d\d?[.:][03]0/;
/** A time, a telephone number or an email address. */
const CONTACT_PATTERN = /\d:\d\d|\d{3}\)?[ .-]\d{3}[.-]\d{4}\b|\S@\p{L}/u;
/** American, British, and between a house number and a town. "S3 8GB" is a product's size. */
const POSTCODE_PATTERNS = [
  /\b[A-Z]{2},? \d{5}(?:-\d{4})?$/,
  /\b[A-Z]{1,2}\d[A-Z\d]? \d(?!GB|TB|FT|LB)[ABD-HJLNP-UW-Z]{2}$/,
  /\d, \d{4,5} \p{Lu}\p{L}{2}/u,
];

function hasDate(text: string): boolean {
  return findDate(text, { referenceDate: null, isMonthFirst: false }) !== null;
}

function isLabelledField({ text, key }: Line): boolean {
  const [, value] = /^[\p{L} ./-]{2,20}:(.*)/u.exec(text) ?? [];
  if (!vocabulary.FIELD_LABELS.matchesStart(key)) {
    return value !== undefined && listWords(value).length === 0;
  }
  const hasOnlyCodes = listWords(vocabulary.FIELD_LABELS.removePhrases(key)).length === 0;
  return value !== undefined || text.includes('#') || hasOnlyCodes;
}

function isDepartment({ key }: Line): boolean {
  const { FOOD_DEPARTMENTS, OTHER_DEPARTMENTS } = vocabulary;
  return key !== '' && FOOD_DEPARTMENTS.removePhrases(OTHER_DEPARTMENTS.removePhrases(key)) === '';
}

function isColumnHeader({ key }: Line): boolean {
  return listWords(COLUMN_HEADERS.removePhrases(key)).length < listWords(key).length / 2;
}

export function isAddress({ text, key }: Line): boolean {
  const isStreet = /\d/.test(key) && vocabulary.STREET_WORDS.matchesPart(key);
  return (
    isStreet ||
    CONTACT_PATTERN.test(text) ||
    POSTCODE_PATTERNS.some((pattern) => pattern.test(text))
  );
}

function classifyUnpricedRow(line: Line): RowKind {
  const { text, key } = line;
  if (isDepartment(line)) {
    return 'department';
  }
  const labelKey = vocabulary.COLUMN_WORDS.removePhrases(listWords(key).join(' '));
  if (
    SUM_LABELS.matchesWhole(correctLabelSpelling(labelKey)) &&
    !vocabulary.QUANTITY_LABELS.matchesPart(key)
  ) {
    return findLabelKind(labelKey) ?? 'total';
  }
  if (ATTRIBUTE_LABELS.matchesStart(key) && isLabelledField(line)) {
    return 'remark';
  }
  const isMetadata =
    vocabulary.HEADER_WORDS.matchesPart(key) ||
    [isAddress, isLabelledField, isColumnHeader].some((predicate) => predicate(line)) ||
    hasDate(text);
  if (isMetadata) {
    return 'metadata';
  }
  return UNPRICED_KIND_BY_LABEL_KIND[findLabelKind(text) ?? 'text'] ?? 'remark';
}

/** A note or the tax can be printed to the left of the total. */
function endsWithTotalCell(cells: PrintedRow): boolean {
  const labelCells = cells.filter(({ text }) => LABEL_CELL_PATTERN.test(text));
  return labelCells.length > 1 && findLabelKind(labelCells.at(-1)?.text ?? '') === 'total';
}

export function classifyRow(line: Line, amounts: RowAmounts, cells: PrintedRow): RowKind {
  const { label, amountMinor, isNegative, multiplier } = amounts;
  if (vocabulary.VOID_LABELS.matchesPart(line.key)) {
    return 'void';
  }
  if (amountMinor === null && multiplier === null) {
    return classifyUnpricedRow(line);
  }
  const kind = endsWithTotalCell(cells) ? 'total' : (findLabelKind(label) ?? 'text');
  if (TIME_RANGE_PATTERN.test(line.text) || (kind === 'text' && hasDate(line.text))) {
    return 'metadata';
  }
  const isReduction = isNegative || /[%\d] ?off\b/i.test(label);
  return isReduction && !SIGNED_KINDS.includes(kind) ? 'discount' : kind;
}

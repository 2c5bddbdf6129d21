import { findDate } from '../dates/dates';
import { findColumnKind } from '../labels/columnLabel';
import { compileLabels } from '../labels/labels';
import { countWords, createKey, hasLetter } from '../labels/phraseSet';
import { findSummaryKind } from '../labels/summaryLabel';
import type { Line } from '../normalize/line';
import { isPriceWording } from './priceTokens';
import { parseCount, parseMultipliedName } from './quantities';
import type { Token } from './token';

const NAME_LABELS = compileLabels('nameLabel');
const ATTRIBUTE_LABELS = compileLabels('attribute', 'productCode', 'sectionHeading', 'orderDate');
const PRODUCT_CODE_LABELS = compileLabels('productCode', 'nameLabel');
const DATE_LABELS = compileLabels('orderDate', 'otherDate');
const REMARKS = compileLabels('remark');
const NON_PHYSICAL_PRODUCTS = compileLabels('nonPhysicalProduct');
const PRICE_CONNECTORS = compileLabels('priceQualifier', 'priceLabel', 'unitPriceLabel');

const LABELLED_TEXT_PATTERN = /^(?<label>[^:#]{1,30})(?<separator>[:#]) ?(?<value>.*)$/;
const MAX_ATTRIBUTE_WORD_COUNT = 2;
const CODE_PATTERN = /^[^\s\d]*\d\S*$/;
/** Item names are stored and addresses must not be: email, street, and US, UK and EU postcodes. */
const ADDRESS_PATTERNS = [
  /\w@[\w-]+\.\w/,
  /^\d{1,5} (?:\w+ ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Lane|Blvd)\b/,
  /, [A-Z]{2},? \d{5}\b/,
  /(?:^|, )[A-Z]{1,2}\d\w? \d[A-Z]{2}$/,
  /^\d{5} \p{Lu}\p{Ll}+$/u,
];

function isDateField(text: string): boolean {
  const labelKey = findDate(text, { referenceDate: null, isMonthFirst: false })?.precedingKey;
  return labelKey !== undefined && (labelKey === '' || DATE_LABELS.matchesStart(labelKey));
}

/** Matches "Art. No. 10442", which has no colon after its label. */
function isCodeAfterLabel(text: string): boolean {
  const label = /^(\D{2,20}) [A-Z-]{0,10}\d{3}\S*$/.exec(text)?.[1];
  return label !== undefined && PRODUCT_CODE_LABELS.matchesWhole(createKey(label));
}

function isNeverName(text: string): boolean {
  const key = createKey(text);
  const isLabel = findColumnKind(key) !== undefined || findSummaryKind(text) !== undefined;
  return (
    // "Gift card" is both a product and a label of the totals block.
    (isLabel && !NON_PHYSICAL_PRODUCTS.matchesPart(key)) ||
    isPriceWording(text) ||
    isDateField(text) ||
    REMARKS.matchesStart(key) ||
    ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) ||
    /^\([^()]*\)$|^\+ /.test(text)
  );
}

/** Removes the word that led to the price in "Mug × 2 for" or "Mug, Price:". */
function removePriceConnector(text: string): string {
  const [connector = ''] = /(?<=[\d,;-] )\p{L}+:?$/u.exec(text) ?? [];
  const isConnector = connector.length > 1 && PRICE_CONNECTORS.matchesWhole(createKey(connector));
  return isConnector ? text.slice(0, -connector.length).trim() : text;
}

function createNameToken(text: string, line: Line, isLabelled: boolean): Token {
  const name = (line.amounts.length > 0 ? removePriceConnector(text) : text).replace(/ [-–]$/, '');
  return { kind: 'name', name, isLabelled, multiplied: parseMultipliedName(name), line };
}

/** Interprets what remains of a line without its prices: a count, a possible name, or nothing. */
export function tokenizeText(text: string, line: Line): Token[] {
  const count = parseCount(text);
  if (count) {
    return [{ kind: count.isMarked ? 'quantity' : 'number', quantity: count.quantity, line }];
  }
  const { label = '', separator, value = '' } = LABELLED_TEXT_PATTERN.exec(text)?.groups ?? {};
  const labelKey = createKey(label);
  if (NAME_LABELS.matchesWhole(labelKey) && separator === ':' && !CODE_PATTERN.test(value)) {
    return hasLetter(value) ? [createNameToken(value, line, true)] : [];
  }
  if (PRODUCT_CODE_LABELS.matchesWhole(labelKey) || isCodeAfterLabel(text)) {
    return [{ kind: 'productCode', line }];
  }
  const isAttribute =
    ATTRIBUTE_LABELS.matchesEnd(labelKey) &&
    countWords(labelKey) <= MAX_ATTRIBUTE_WORD_COUNT &&
    !label.includes(' - ');
  return hasLetter(text) && !isAttribute && !isNeverName(text)
    ? [createNameToken(text, line, false)]
    : [];
}

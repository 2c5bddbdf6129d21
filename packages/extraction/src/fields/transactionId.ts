import { findAmounts } from '../amounts/amounts';
import { findDate } from '../dates/dates';
import { compileLabels } from '../labels/labels';
import { createKey, type PhraseSet } from '../labels/phraseSet';

const ORDER_LABELS = compileLabels('orderId');
const RECEIPT_LABELS = compileLabels('receiptId');
const TRACKING_LABELS = compileLabels('trackingId');
const STATUS_WORDS = compileLabels('purchaseSubject', 'reversalSubject', 'otherSubject');
const ID_QUALIFIERS = compileLabels('idQualifier');

const ID_WITH_DIGIT = String.raw`(?<![\p{L}\d\p{Sc}])(?=[A-Za-z_./-]{0,12}\d)[^\W_](?:[\w./-]{0,48}[^\W_])?`;
// Capital letters alone are an ID only where they cannot be the next word of a heading.
const ID_OF_CAPITALS = String.raw`(?<=#|# |\p{Ll} ?: )[A-Z]{6,12}\b`;
const ID_PATTERN = new RegExp(`${ID_WITH_DIGIT}|${ID_OF_CAPITALS}`, 'gu');
const ABBREVIATED_QUALIFIER_PATTERN = /\b(n[or]\.)(?=\w)/gi;
const SUBJECT_ID_PATTERN = /(?:^|[ ([])#([A-Z\d-]{0,20}\d{3}[A-Z\d-]{0,20})[)\]]?$/;
const STANDALONE_ID_PATTERN = /^(?:#|ID: )(?=\D*\d)([A-Za-z\d-]{4,40})$/;
const UPS_TRACKING_ID_PATTERN = /\b1Z[A-Z\d]{16}\b/;
const MAX_LABEL_LENGTH = 50;
/** A shorter ID needs a colon or a number sign, unlike the count in "Order 1 of 2". */
const MIN_UNMARKED_ID_LENGTH = 3;

function isDateOrAmount(text: string): boolean {
  return (
    findAmounts(text)[0]?.startIndex === 0 ||
    findDate(text, { referenceDate: null, isMonthFirst: false })?.precedingKey === ''
  );
}

function findLabelledId(rawText: string, previousText: string, labels: PhraseSet): string | null {
  const text = rawText.replace(ABBREVIATED_QUALIFIER_PATTERN, '$1 ');
  // "Thanks for your order!" is not the label of the next line.
  const previousLabel = /[!?]$/.test(previousText) ? '' : previousText;
  for (const { 0: id, index } of text.matchAll(ID_PATTERN)) {
    const labelKey =
      createKey(text.slice(0, index).slice(-MAX_LABEL_LENGTH)) ||
      createKey(previousLabel.slice(-MAX_LABEL_LENGTH));
    const isLabelled =
      labels.matchesEnd(labelKey) || labels.matchesEnd(ID_QUALIFIERS.removePhrases(labelKey));
    const isId =
      id.length >= MIN_UNMARKED_ID_LENGTH || text.endsWith(`: ${id}`) || text[index - 1] === '#';
    if (
      isLabelled &&
      isId &&
      !STATUS_WORDS.matchesWhole(createKey(id)) &&
      !isDateOrAmount(text.slice(index))
    ) {
      return id;
    }
  }
  return null;
}

/** Finds an order number in `text`, whose label may be the end of `previousText`. */
export function findOrderId(text: string, previousText: string): string | null {
  return findLabelledId(text, previousText, ORDER_LABELS);
}

export function findFirstId(texts: string[], labels: PhraseSet): string | null {
  for (const [index, text] of texts.entries()) {
    const id = findLabelledId(text, texts[index - 1] ?? '', labels);
    if (id !== null) {
      return id;
    }
  }
  return null;
}

function findUnlabelledId([subject = '', ...lineTexts]: string[]): string | null {
  const match =
    SUBJECT_ID_PATTERN.exec(subject) ??
    lineTexts.map((text) => STANDALONE_ID_PATTERN.exec(text)).find(Boolean);
  return match?.[1] ?? null;
}

export function hasTrackingId(texts: string[]): boolean {
  return (
    findFirstId(texts, TRACKING_LABELS) !== null ||
    texts.some((text) => UPS_TRACKING_ID_PATTERN.test(text))
  );
}

/**
 * Returns the number that the issuer's later emails repeat: a shop's order number, or a payment
 * service's transaction number.
 * @param texts - The subject, followed by the document's lines.
 */
export function findTransactionId(texts: string[], isFromPaymentService = false): string | null {
  const [preferredLabels, otherLabels] = isFromPaymentService
    ? [RECEIPT_LABELS, ORDER_LABELS]
    : [ORDER_LABELS, RECEIPT_LABELS];
  return (
    findFirstId(texts, preferredLabels) ??
    findFirstId(texts, otherLabels) ??
    findUnlabelledId(texts)
  );
}

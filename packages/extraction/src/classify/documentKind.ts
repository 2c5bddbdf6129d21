import { hasTrackingId } from '../fields/transactionId';
import { compileLabels } from '../labels/labels';
import { createKey, type PhraseSet } from '../labels/phraseSet';
import { isTextLine, type Line } from '../normalize/line';

/** `other` is shipping, review, marketing and account mail, which may repeat a whole order. */
export type DocumentKind = 'purchase' | 'reversal' | 'other' | 'unknown';

type Rule = { kind: DocumentKind; phrases: PhraseSet };

const REVERSAL_RULE: Rule = { kind: 'reversal', phrases: compileLabels('reversalStatement') };
const OTHER_RULE: Rule = { kind: 'other', phrases: compileLabels('otherStatement', 'otherTitle') };
const PURCHASE_RULE: Rule = { kind: 'purchase', phrases: compileLabels('purchaseStatement') };

// Within one clause the first matching rule wins: "Your receipt for a refund" is a reversal.
const SUBJECT_RULES: Rule[] = [
  { kind: 'reversal', phrases: compileLabels('reversalStatement', 'reversalSubject') },
  OTHER_RULE,
  PURCHASE_RULE,
  { kind: 'other', phrases: compileLabels('otherSubject') },
  { kind: 'purchase', phrases: compileLabels('purchaseSubject') },
];
const BODY_RULES: Rule[] = [REVERSAL_RULE, OTHER_RULE, PURCHASE_RULE];
const LATER_EVENT_RULES: Rule[] = [
  REVERSAL_RULE,
  { kind: 'other', phrases: compileLabels('otherStatement') },
];
const UPDATE_SUBJECTS = compileLabels('updateSubject');
const TRACKING_LINKS = compileLabels('trackingLink');
const ADVERBS = compileLabels('adverb');
const CONDITIONS = compileLabels('condition');

/** A message states its purpose at the top; policies and links further down mention every kind. */
const OPENING_LINE_COUNT = 40;
const HEADLINE_LINE_COUNT = 10;
const STATEMENT_LINE_COUNT = 3;
const QUOTED_NAME_PATTERN = /["“„«][^"“”»]*["“”»]/g;

/** "Order 1042 has just shipped" becomes "order has shipped". */
function createClauseKey(clause: string): string {
  const words = clause.split(' ').filter((word) => !/\d/.test(word));
  return ADVERBS.removePhrases(createKey(words.join(' ')));
}

function isStated(clause: string, { kind, phrases }: Rule): boolean {
  const [textBefore = '', textAfter] = phrases.splitKey(clause);
  // "We will write when it has shipped" is part of a confirmation.
  return textAfter !== undefined && (kind === 'purchase' || !CONDITIONS.matchesPart(textBefore));
}

/** A leading condition governs its whole sentence: "Once it is packed, it is on its way". */
function splitIntoClauses(sentence: string): string[] {
  return CONDITIONS.matchesStart(createKey(sentence)) ? [sentence] : sentence.split(', ');
}

function listStatedKinds(text: string, rules: Rule[]): DocumentKind[] {
  return text
    .split(/[.!?:;] /)
    .flatMap(splitIntoClauses)
    .map(createClauseKey)
    .flatMap((clause) => rules.find((rule) => isStated(clause, rule))?.kind ?? []);
}

function classifyBody(lines: Line[]): DocumentKind {
  const texts = lines.slice(0, OPENING_LINE_COUNT).map(({ text }) => text);
  const kindsByLine = texts.map((text) => listStatedKinds(text, BODY_RULES));
  const firstIndex = kindsByLine.findIndex((kinds) => kinds.length > 0);
  const firstKind = kindsByLine[firstIndex]?.[0] ?? 'unknown';
  if (firstKind !== 'purchase') {
    return firstKind;
  }
  // A shipping notice may thank for the order before it says that the order has shipped.
  const [laterKind = 'purchase'] = texts
    .slice(firstIndex, firstIndex + STATEMENT_LINE_COUNT)
    .flatMap((text) => listStatedKinds(text, LATER_EVENT_RULES));
  return laterKind;
}

/** The headline is above the first amount, where no return policy is printed. */
function classifyHeadline(lines: Line[]): DocumentKind {
  const topLines = lines.slice(0, HEADLINE_LINE_COUNT);
  const amountIndex = topLines.findIndex(({ amounts }) => amounts.length > 0);
  return classifyBody(amountIndex === -1 ? topLines : topLines.slice(0, amountIndex + 1));
}

function hasTrackingNumber(lines: Line[]): boolean {
  return hasTrackingId(lines.map(({ text }) => text));
}

/** Refund and shipping notices can have the subject of a purchase, such as "Your receipt". */
function verifyPurchaseSubject(subject: string, lines: Line[]): DocumentKind {
  const kind = classifyHeadline(lines);
  if (kind === 'reversal' || (kind === 'other' && hasTrackingNumber(lines))) {
    return kind;
  }
  // A word such as "Confirmation" does not outweigh the headline, as "Order confirmed" does.
  const isStatedPurchase = listStatedKinds(subject, BODY_RULES).includes('purchase');
  return kind === 'other' && !isStatedPurchase ? 'unknown' : 'purchase';
}

function resemblesUpdate(subject: string, lines: Line[]): boolean {
  return (
    subject.endsWith('?') ||
    UPDATE_SUBJECTS.matchesPart(createKey(subject)) ||
    lines.some(({ key }) => TRACKING_LINKS.matchesWhole(key))
  );
}

/** A tracking number shows a shipment. Other signs of an update put a stated purchase in doubt. */
function verifyBodyKind(kind: DocumentKind, subject: string, lines: Line[]): DocumentKind {
  if (kind === 'reversal') {
    return kind;
  }
  if (hasTrackingNumber(lines)) {
    return 'other';
  }
  if (resemblesUpdate(subject, lines)) {
    return kind === 'purchase' ? 'unknown' : 'other';
  }
  return kind;
}

/** Classifies by the first statement in the subject or, failing that, in the opening lines. */
export function classifyDocument(subject: string, documentLines: Line[]): DocumentKind {
  const lines = documentLines.filter(isTextLine);
  const [subjectKind] = listStatedKinds(subject.replace(QUOTED_NAME_PATTERN, ' '), SUBJECT_RULES);
  if (subjectKind) {
    return subjectKind === 'purchase' ? verifyPurchaseSubject(subject, lines) : subjectKind;
  }
  return verifyBodyKind(classifyBody(lines), subject, lines);
}

import { compileLabels } from '../labels/labels';
import { createKey, type PhraseSet } from '../labels/phraseSet';
import { isTextLine, type Line } from '../normalize/line';

/** `other` is shipping, review, marketing and account mail, which may repeat a whole order. */
export type DocumentKind = 'purchase' | 'reversal' | 'other' | 'unknown';

type Rule = { kind: DocumentKind; phrases: PhraseSet };

// Within one clause the first matching rule wins: "Your receipt for a refund" is a reversal.
const SUBJECT_RULES: Rule[] = [
  { kind: 'reversal', phrases: compileLabels('reversalStatement', 'reversalSubject') },
  { kind: 'other', phrases: compileLabels('otherStatement') },
  { kind: 'purchase', phrases: compileLabels('purchaseStatement') },
  { kind: 'other', phrases: compileLabels('otherSubject') },
  { kind: 'purchase', phrases: compileLabels('purchaseSubject') },
];
const BODY_RULES: Rule[] = [
  { kind: 'reversal', phrases: compileLabels('reversalStatement') },
  { kind: 'other', phrases: compileLabels('otherStatement') },
  { kind: 'purchase', phrases: compileLabels('purchaseStatement') },
];
const CONDITIONS = compileLabels('condition');

/** A message states its purpose at the top; policies and links further down mention every kind. */
const OPENING_LINE_COUNT = 40;
const QUOTED_NAME_PATTERN = /["“„«][^"“”»]*["“”»]/g;

function listStatedKinds(text: string, rules: Rule[]): DocumentKind[] {
  return text
    .split(/[.!?:] /)
    .map(createKey)
    .flatMap((clause) => {
      const isConditional = CONDITIONS.matchesPart(clause);
      // "We will write when it has shipped" is part of a confirmation.
      const rule = rules.find(
        ({ kind, phrases }) =>
          (kind === 'purchase' || !isConditional) && phrases.matchesPart(clause),
      );
      return rule?.kind ?? [];
    });
}

/** Classifies by the first statement in the subject or, failing that, in the opening lines. */
export function classifyDocument(subject: string, lines: Line[]): DocumentKind {
  const [subjectKind] = listStatedKinds(subject.replace(QUOTED_NAME_PATTERN, ' '), SUBJECT_RULES);
  if (subjectKind) {
    return subjectKind;
  }
  const openingLines = lines.filter(isTextLine).slice(0, OPENING_LINE_COUNT);
  const [bodyKind] = openingLines.flatMap(({ text }) => listStatedKinds(text, BODY_RULES));
  return bodyKind ?? 'unknown';
}

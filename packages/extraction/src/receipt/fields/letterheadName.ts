import { findMaximum } from '../../collections';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import type { ReceiptRow } from '../rows/receiptRow';
import { correctCapitals } from '../spelling';
import { extendLabels } from '../vocabulary';

export const INTRODUCTIONS = extendLabels(
  ['merchantIntroduction'],
  'sold by, welcome to, willkommen bei, bienvenue chez, bienvenido a, benvenuti da, welkom bij',
);
const OWNER_LABELS = createPhraseSet('inh, inhaber*, proprietor, owned by');
const DOCUMENT_TITLES = extendLabels(['receiptId'], 'tax invoice, sales receipt');
const TRADE_WORDS = createPhraseSet(
  `market, supermarket, wholesale, warehouse, store, shop, outlet, pharmacy, hardware, enterprise,
  trading, marketing, centre, center`,
);

const LEGAL_FORM = String.raw`(?:s\wn\.? ?)?bhd|s/b|gmbh|(?:(?:pty|pte|pvt)\.? )?ltd|limited|llc|inc|plc|ltda|s\.a\. de|sp\. z`;
// These are also ordinary abbreviations, so they count only at the end of a name.
const SHORT_LEGAL_FORM = String.raw`ag|kg|se|e\.k|b\.?v|s\.?[al]\.?[su]?|sarl|s\.?r\.?l|s\.p\.a|ohg|oy|ab|a[./]?s|aps|s\.r\.o|corp`;
const LEGAL_FORM_PATTERN = new RegExp(
  String.raw`[ ,]+(?:\([\w .]{1,20}\) ?)?(?:${LEGAL_FORM}|(?:${SHORT_LEGAL_FORM})(?=\W*$| &))\b.*`,
  'i',
);
const BRANCH_NUMBER_PATTERN = / [-#(] ?\S*\d{3}.*/;
const DECORATION_PATTERN = /^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu;
const WORD_OR_INITIALS_PATTERN = /\p{L}{3}|\p{Lu}\W\p{Lu}/u;
const SLOGAN_PATTERN = / \p{Ll}+ \p{Ll}+\.$/u;
/** OCR reads a logo as lowercase fragments, or with capitals inside short words. */
const NOISE_PATTERN = /(?:^| )\p{Ll}{1,3} \p{L}{1,2}(?: |$)|\b\p{Ll}{1,2}\p{Lu}{2}/u;
const MIN_LETTER_FRACTION = 0.7;

export function hasLegalForm({ line }: ReceiptRow): boolean {
  return LEGAL_FORM_PATTERN.test(line.text);
}

function removeIntroduction(text: string): string {
  const words = text.split(' ');
  const nameIndex = words.findIndex((_, index) =>
    INTRODUCTIONS.matchesEnd(createKey(words.slice(0, index).join(' '))),
  );
  return words.slice(Math.max(nameIndex, 0)).join(' ');
}

function isPlausibleName(name: string): boolean {
  return (
    WORD_OR_INITIALS_PATTERN.test(name) &&
    !NOISE_PATTERN.test(name) &&
    !SLOGAN_PATTERN.test(name) &&
    !INTRODUCTIONS.matchesEnd(createKey(name)) &&
    TRADE_WORDS.removePhrases(createKey(name)) !== '' &&
    name.replace(/[^\p{L} .&']/gu, '').length >= name.length * MIN_LETTER_FRACTION
  );
}

function isField(row: ReceiptRow): boolean {
  const { key } = row.line;
  return (
    OWNER_LABELS.matchesStart(key) ||
    (row.kind === 'metadata' && !hasLegalForm(row) && !INTRODUCTIONS.matchesPart(key))
  );
}

/** Returns the shop name that `row` could be, without a greeting, legal form or branch number. */
export function readLetterheadName(row: ReceiptRow): string | null {
  const cells = row.cells.filter(({ text }) => !DOCUMENT_TITLES.matchesWhole(createKey(text)));
  const isBesideTitle = row.line.rowIndex === 0 && cells.length < row.cells.length;
  const longestText = findMaximum(cells, ({ text }) => text.length)?.text ?? '';
  const name = removeIntroduction(correctCapitals(longestText))
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(BRANCH_NUMBER_PATTERN, '')
    .replace(DECORATION_PATTERN, '');
  return (isBesideTitle || !isField(row)) && isPlausibleName(name) ? name : null;
}

import { compileLabels } from '../labels/labels';
import { countWords, createKey, createPhraseSet, type PhraseSet } from '../labels/phraseSet';
import { isTextLine, type Line } from '../normalize/line';
import { isPlausibleName, removeSenderRoles } from './merchantName';

const GENERIC_IMAGE_WORDS = createPhraseSet(`image, photo, icon, banner, header, hero, spacer,
  facebook, instagram, twitter, youtube, pinterest, tiktok, linkedin, rss`);
const PAYEE_LABELS = compileLabels('payee');
const INTRODUCTIONS = compileLabels('merchantIntroduction');
const NON_NAME_WORDS = compileLabels('pronoun', 'greeting', 'orderId', 'receiptId', 'total');

const MAX_NAME_WORD_COUNT = 5;
const LETTERHEAD_LINE_COUNT = 4;
const PROPER_NAME_PATTERN =
  /^\p{Ll}?[\p{Lu}\d][^\s!:]*(?:(?<!\w{4}\.) (?:& )?\p{Lu}[^\s!:]*){0,4}/u;
const COPYRIGHT_PATTERN = /(?:©|\(c\)|copyright)[\s©\d,–-]*(.*)/i;
const LEGAL_NAME_PATTERN =
  /^(?:[\p{Lu}&][^\s]* ){1,4}(?:Inc|Co(?=\.)|LLC|Ltd|Limited|GmbH|AG|B\.?V|SAS)\b\.?/u;
const SIGNATURE_PATTERN = /^The (.{1,40}) Team$/i;
const PAYEE_AFTER_AMOUNT_PATTERN = /^ (?:to|an|à|a|aan) ([^(]+)/;

function findNameAfter(phrases: PhraseSet, text: string): string | undefined {
  if (!phrases.matchesPart(createKey(text))) {
    return undefined;
  }
  const words = text.split(' ');
  const nameIndex = words.findIndex((_, index) =>
    phrases.matchesEnd(createKey(words.slice(0, index).slice(-MAX_NAME_WORD_COUNT).join(' '))),
  );
  return nameIndex > 0
    ? PROPER_NAME_PATTERN.exec(words.slice(nameIndex).join(' '))?.[0]
    : undefined;
}

/** Finds whom a payment service paid. */
export function findPayee(subject: string, lines: Line[]): string | undefined {
  return [
    ...lines.map(({ key }, index) =>
      PAYEE_LABELS.matchesWhole(key) ? lines[index + 1]?.text : '',
    ),
    ...lines.map(({ text }) => {
      const [label = '', value] = text.split(': ');
      return value && PAYEE_LABELS.matchesWhole(createKey(label)) ? value : '';
    }),
    ...lines.map(
      ({ text, amounts }) => PAYEE_AFTER_AMOUNT_PATTERN.exec(text.slice(amounts[0]?.endIndex))?.[1],
    ),
    findNameAfter(PAYEE_LABELS, subject),
    findNameAfter(INTRODUCTIONS, subject),
  ].find(isPlausibleName);
}

function isLetterhead({ key, amounts }: Line): boolean {
  return (
    amounts.length === 0 &&
    countWords(key) <= MAX_NAME_WORD_COUNT &&
    !NON_NAME_WORDS.matchesPart(key) &&
    !GENERIC_IMAGE_WORDS.matchesPart(key)
  );
}

/** Tries the logo, a sentence, the copyright, a legal name, the signature and the first lines. */
export function findPrintedName(subject: string, lines: Line[]): string | undefined {
  const letterhead = lines.slice(0, LETTERHEAD_LINE_COUNT).filter(isLetterhead);
  const texts = [subject, ...lines.map(({ text }) => text)];
  return [
    ...letterhead.filter((line) => !isTextLine(line)).map(({ text }) => removeSenderRoles(text)),
    ...texts.map((text) => findNameAfter(INTRODUCTIONS, text)),
    ...texts.map((text) => {
      const owner = COPYRIGHT_PATTERN.exec(text)?.[1]?.replace(/ all rights.*/i, '');
      return PROPER_NAME_PATTERN.exec(owner ?? '')?.[0];
    }),
    ...texts.map((text) => LEGAL_NAME_PATTERN.exec(text)?.[0]),
    ...texts.map((text) => SIGNATURE_PATTERN.exec(text)?.[1]),
    ...letterhead.filter(isTextLine).map(({ text }) => text),
  ].find(isPlausibleName);
}

import { MAX_SHORT_TEXT_LENGTH } from '@inventory/core';
import { getDomain } from 'tldts';

import { compileLabels } from '../labels/labels';
import { countWords, createKey, createPhraseSet, type PhraseSet } from '../labels/phraseSet';
import { isTextLine, type Line } from '../normalize/line';

/** `name` is the display name. Either field is empty when the header lacks it. */
export type Sender = { name: string; address: string };

export type MerchantEvidence = { sender: Sender | null; subject: string; lines: Line[] };

/** `isPayee` is true when a payment service issued the document and `name` is whom it paid. */
export type Merchant = { name: string; isPayee: boolean };

const PAYMENT_SERVICES = createPhraseSet('paypal, klarna, afterpay, clearpay, affirm, amazon pay');
/** Domains from which many shops, or people, send. */
const SHARED_DOMAINS = createPhraseSet(`shopify*, myshopify, squarespace*, squareup, stripe, wix*,
  bigcommerce, bigcartel, ecwid, sumup, sendgrid, amazonses, gmail, googlemail, outlook, hotmail,
  yahoo, icloud, appleid`);
const GENERIC_IMAGE_WORDS = createPhraseSet(`image, photo, icon, banner, header, hero, spacer,
  facebook, instagram, twitter, youtube, pinterest, tiktok, linkedin, rss`);

const SENDER_ROLES = compileLabels('senderRole');
const PAYEE_LABELS = compileLabels('payee');
const INTRODUCTIONS = compileLabels('merchantIntroduction');
const NON_NAME_WORDS = compileLabels('pronoun', 'greeting', 'orderId', 'receiptId', 'total');

const MAX_NAME_WORD_COUNT = 5;
const LETTERHEAD_LINE_COUNT = 4;
const PROPER_NAME_PATTERN =
  /^\p{Ll}?[\p{Lu}\d][^\s!:]*(?:(?<!\w{4}\.) (?:& )?\p{Lu}[^\s!:]*){0,4}/u;
const COPYRIGHT_PATTERN = /(?:©|\(c\)|copyright)[\s©\d,–-]*(.*)/i;
const LEGAL_NAME_PATTERN =
  /^(?:[\p{Lu}&][^\s]* ){1,4}(?:Inc|LLC|Ltd|Limited|GmbH|AG|B\.?V|SAS)\b\.?/u;
const PAYEE_AFTER_AMOUNT_PATTERN = /^ (?:to|an|à|a|aan) ([^(]+)/;

function trimName(text: string): string {
  return text.replace(/^[\s"'|:,@–-]+|[\s"'|:,!@–-]+$/g, '').replace(/(?<=\p{Ll}{4})\.$/u, '');
}

function isPlausibleName(name: string | null | undefined): name is string {
  return !!name && /\p{L}/u.test(name) && !/\S@\S/.test(name);
}

/** Removes role words at either end: "The Acme Team" and "Orders | Acme" name the same shop. */
function removeSenderRoles(name: string): string {
  const words = name.replace(/ (?:via|\(via) .*/, '').split(' ');
  const isRole = (roleWords: string[]): boolean =>
    SENDER_ROLES.removePhrases(createKey(roleWords.join(' '))) === '';
  const endIndex = words.findIndex((_, index) => isRole(words.slice(index)));
  const startIndex = words.findLastIndex((_, index) => isRole(words.slice(0, index)));
  const shopWords = words.slice(startIndex, endIndex === -1 ? undefined : endIndex);
  return trimName(shopWords.join(' ').replace(/^(?:\S+ )?(?:at|from) /, ''));
}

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

function findPayee({ subject, lines }: MerchantEvidence): string | undefined {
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

function findDomainName(address: string): string | undefined {
  const domain = getDomain(address.slice(address.indexOf('@') + 1));
  if (domain === null || SHARED_DOMAINS.matchesStart(createKey(domain))) {
    return undefined;
  }
  return domain.charAt(0).toUpperCase() + domain.slice(1);
}

function isLetterhead({ key, amounts }: Line): boolean {
  return (
    amounts.length === 0 &&
    countWords(key) <= MAX_NAME_WORD_COUNT &&
    !NON_NAME_WORDS.matchesPart(key) &&
    !GENERIC_IMAGE_WORDS.matchesPart(key)
  );
}

function findPrintedName({ subject, lines }: MerchantEvidence): string | undefined {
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
    ...letterhead.filter(isTextLine).map(({ text }) => text),
  ].find(isPlausibleName);
}

/** Returns the sender's name, else its domain, else a name printed in the document. */
export function findMerchant(evidence: MerchantEvidence): Merchant | null {
  const { name = '', address = '' } = evidence.sender ?? {};
  const issuer =
    [removeSenderRoles(name), findDomainName(address)].find(isPlausibleName) ??
    findPrintedName(evidence);
  if (issuer === undefined) {
    return null;
  }
  const payee = PAYMENT_SERVICES.matchesPart(createKey(issuer)) ? findPayee(evidence) : undefined;
  return {
    name: trimName(payee ?? issuer).slice(0, MAX_SHORT_TEXT_LENGTH),
    isPayee: payee !== undefined,
  };
}

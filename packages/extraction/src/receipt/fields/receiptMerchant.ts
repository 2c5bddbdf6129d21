import { MAX_SHORT_TEXT_LENGTH } from '@inventory/core';

import { findMaximum } from '../../collections';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import { calculateMedian } from '../boxes';
import { capitalizeName } from '../capitalization';
import type { ReceiptRow } from '../rows/receiptRow';
import { isAddress } from '../rows/rowKind';

import type { Sections } from '../sections';
import { extendLabels } from '../vocabulary';
import { createCompactKey, findEmbeddedRetailer, findKnownRetailer } from './knownRetailer';

const INTRODUCTIONS = extendLabels(
  ['merchantIntroduction'],
  'sold by, welcome to, willkommen bei, bienvenue chez, bienvenido a, benvenuti da, welkom bij',
);
const TRADE_WORDS = createPhraseSet(
  `market, supermarket, wholesale, warehouse, store, shop, outlet, pharmacy, hardware, enterprise,
  trading, marketing, centre, center`,
);
const LEGAL_FORM_PATTERN =
  /[ ,]+(?:\([\w .]{1,20}\) ?)?(?:s\wn\.? ?bhd|s\/b|gmbh|(?:pty|pte|pvt)\.? ltd|ltd|limited|llc|inc|plc|(?:ag|kg|se|e\.k|b\.?v|s\.?a\.?[su]?|s\.?l\.?u?|sarl|s\.?r\.?l|s\.p\.a)(?=\W*$| &))\b.*/i;
const DOMAIN_PATTERN = /([a-z][a-z\d-]{1,40}) ?\. ?(?:com?|de|fr|es|it|nl|ca|ch|at|be|net)\b/gi;

const LETTERHEAD_ROW_COUNT = 8;
const MIN_LETTER_FRACTION = 0.7;
const LARGE_TEXT_RATIO = 1.4;
const ADDRESS_START_PATTERN = /^\d{4,5} \p{L}|\p{Ll} \d{1,3}$|[Aa]dd?res|\b(?:Bill|Ship) [Tt]o\b/u;
const SLOGAN_PATTERN = / \p{Ll}+ \p{Ll}+\.$/u;
/** What OCR makes of a logo: lowercase fragments, or capitals inside short words. */
const NOISE_PATTERN = /(?:^| )\p{Ll}{1,3} \p{L}{1,2}(?: |$)|\b\p{Ll}{1,2}\p{Lu}{2}/u;

/** Returns the keys of web addresses, and of what follows "Thank you for shopping at". */
function listMentions(rows: ReceiptRow[]): string[] {
  return rows.flatMap(({ line }) => [
    ...INTRODUCTIONS.splitKey(line.key).slice(1),
    ...Array.from(line.text.matchAll(DOMAIN_PATTERN), ([, domain = '']) => createKey(domain)),
  ]);
}

function readName({ cells }: ReceiptRow): string {
  const words = (findMaximum(cells, ({ text }) => text.length)?.text ?? '').split(' ');
  const nameIndex = words.findIndex((_, index) =>
    INTRODUCTIONS.matchesEnd(createKey(words.slice(0, index).join(' '))),
  );
  return words
    .slice(Math.max(nameIndex, 0))
    .join(' ')
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(/ [-#(] ?\S*\d{3}.*/, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
}

function isPlausibleName(row: ReceiptRow): boolean {
  const name = readName(row);
  const isIntroduced =
    LEGAL_FORM_PATTERN.test(row.line.text) || INTRODUCTIONS.matchesPart(row.line.key);
  return (
    (isIntroduced || (row.kind !== 'metadata' && !isAddress(row.line))) &&
    /\p{L}{3}|\p{Lu}\W\p{Lu}/u.test(name) &&
    !NOISE_PATTERN.test(name) &&
    !SLOGAN_PATTERN.test(name) &&
    TRADE_WORDS.removePhrases(createKey(name)) !== '' &&
    name.replace(/[^\p{L} .&']/gu, '').length >= name.length * MIN_LETTER_FRACTION
  );
}

function getTextHeight({ cells }: ReceiptRow): number {
  return calculateMedian(cells.map(({ height }) => height));
}

/** The name is near the top, and is often large, followed by a legal form, or repeated below. */
function findLetterheadName(rows: ReceiptRow[], header: ReceiptRow[]): string | undefined {
  const mentions = listMentions(rows).map(createCompactKey);
  const textHeight = calculateMedian(rows.map(getTextHeight));
  const candidates = header.filter(isPlausibleName);
  const bestRow = findMaximum(candidates, (row, index) => {
    const key = createCompactKey(readName(row));
    const isMentioned = mentions.some((mention) => mention.includes(key));
    const hasLegalForm = LEGAL_FORM_PATTERN.test(row.line.text);
    const isLarge = getTextHeight(row) > textHeight * LARGE_TEXT_RATIO;
    const isWord = /\p{Lu}\p{L}{3}/u.test(row.line.text);
    return (
      4 * Number(isMentioned) +
      2.5 * Number(hasLegalForm) +
      2 * Number(isWord) +
      Number(isLarge) -
      index
    );
  });
  return bestRow && capitalizeName(readName(bestRow)).slice(0, MAX_SHORT_TEXT_LENGTH);
}

function findWebsiteName(rows: ReceiptRow[]): string | undefined {
  const domain = rows
    .map(({ line }) => /www ?\. ?([a-z-]{3,40}) ?\./i.exec(line.text)?.[1])
    .find(Boolean);
  return domain && capitalizeName(domain.replaceAll('-', ' ').toUpperCase());
}

/** A logo is often illegible, so the footer is searched too. */
export function findReceiptMerchant({ header, body, summary }: Sections): string | null {
  const rows = [...header, ...body, ...summary];
  const letterhead = header.slice(0, LETTERHEAD_ROW_COUNT);
  const addressIndex = letterhead.findIndex(
    ({ line }) => isAddress(line) || ADDRESS_START_PATTERN.test(line.text),
  );
  const companyRows = header.filter(({ line }) => LEGAL_FORM_PATTERN.test(line.text));
  return (
    findKnownRetailer(letterhead, listMentions(rows)) ??
    findLetterheadName(
      rows,
      addressIndex === -1 ? letterhead : letterhead.slice(0, addressIndex),
    ) ??
    findLetterheadName(rows, companyRows) ??
    findEmbeddedRetailer(summary) ??
    findWebsiteName(rows) ??
    null
  );
}

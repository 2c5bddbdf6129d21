import { MAX_SHORT_TEXT_LENGTH } from '@inventory/core';

import { findMaximum } from '../../collections';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import { calculateMedian } from '../boxes';
import { capitalizeName } from '../capitalization';
import type { ReceiptRow } from '../rows/receiptRow';
import { isAddress } from '../rows/rowKind';
import { isWithinOneEdit } from '../spelling';
import { extendLabels } from '../vocabulary';
import { AMBIGUOUS_RETAILERS, DISTINCTIVE_RETAILERS } from './retailers';

const INTRODUCTIONS = extendLabels(
  ['merchantIntroduction'],
  'welcome to, willkommen bei, bienvenue chez, bienvenido a, benvenuti da, welkom bij',
);
const STORE_WORDS = createPhraseSet('the, store, stores, uk, ltd, inc, gmbh, drogerie, markt, com');
const LEGAL_FORM_PATTERN =
  /[ ,]+(?:\(\w{1,3}\) ?)*(?:sdn\.? ?bhd|s\/b|gmbh|(?:pty|pte|pvt)\.? ltd|ltd|limited|llc|inc|plc|(?:ag|kg|se|e\.k|b\.?v|s\.?a\.?[su]?|s\.?l\.?u?|sarl|s\.?r\.?l|s\.p\.a)(?=\W*$| &))\b.*/i;
const DOMAIN_PATTERN = /([a-z][a-z\d-]{1,40}) ?\. ?(?:com?|de|fr|es|it|nl|ca|ch|at|be|net)\b/gi;

const LETTERHEAD_ROW_COUNT = 8;
const MAX_NAME_WORD_COUNT = 4;
const MIN_FUZZY_KEY_LENGTH = 6;
const MIN_LETTER_FRACTION = 0.7;

function createCompactKey(text: string): string {
  return createKey(text).replace(/^the /, '').replaceAll(' ', '');
}

function indexNames(names: string[]): Map<string, string> {
  return new Map(names.map((name) => [createCompactKey(name), name]));
}

const DISTINCTIVE_NAME_BY_KEY = indexNames(DISTINCTIVE_RETAILERS);
const AMBIGUOUS_NAME_BY_KEY = indexNames(AMBIGUOUS_RETAILERS);

function findRetailerAtStart(key: string): string | undefined {
  const words = key.replace(/^the /, '').split(' ', MAX_NAME_WORD_COUNT);
  const prefixes = words.map((_, index) => words.slice(0, words.length - index).join(''));
  return (
    prefixes.map((prefix) => DISTINCTIVE_NAME_BY_KEY.get(prefix)).find(Boolean) ??
    AMBIGUOUS_NAME_BY_KEY.get(STORE_WORDS.removePhrases(key).replace(/[\d ]/g, ''))
  );
}

function findMisreadRetailer(key: string): string | undefined {
  const compactKey = key.replaceAll(' ', '');
  return [...DISTINCTIVE_NAME_BY_KEY].find(
    ([nameKey]) => nameKey.length >= MIN_FUZZY_KEY_LENGTH && isWithinOneEdit(nameKey, compactKey),
  )?.[1];
}

/** Returns the keys of web addresses, and of what follows "Thank you for shopping at". */
function listMentions(rows: ReceiptRow[]): string[] {
  return rows.flatMap(({ line }) => [
    ...INTRODUCTIONS.splitKey(line.key).slice(1),
    ...Array.from(line.text.matchAll(DOMAIN_PATTERN), ([, domain = '']) => createKey(domain)),
  ]);
}

/** A logo is often illegible, so the rest of the receipt is searched too. */
export function findKnownRetailer(rows: ReceiptRow[], header: ReceiptRow[]): string | undefined {
  const cells = header.slice(0, LETTERHEAD_ROW_COUNT).flatMap((row) => row.cells);
  const keys = [...cells.map(({ text }) => createKey(text)), ...listMentions(rows)];
  const twoRowKeys = cells.map((_, index) => keys.slice(index, index + 2).join(' '));
  return (
    [...keys, ...twoRowKeys].map(findRetailerAtStart).find(Boolean) ??
    keys.map(findMisreadRetailer).find(Boolean)
  );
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
  const candidates = header.slice(0, LETTERHEAD_ROW_COUNT).filter(isPlausibleName);
  const bestRow = findMaximum(candidates, (row, index) => {
    const key = createCompactKey(readName(row));
    const isMentioned = mentions.some((mention) => mention.includes(key));
    const hasLegalForm = LEGAL_FORM_PATTERN.test(row.line.text);
    const isLarge = getTextHeight(row) > textHeight * 1.4;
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

export function findReceiptMerchant(rows: ReceiptRow[], header: ReceiptRow[]): string | null {
  // Text below the address is a slogan or a cashier's name.
  const addressIndex = header.findIndex(
    ({ line }) => isAddress(line) || /^\d{4,5} \p{L}|\p{Ll} \d{1,3}$/u.test(line.text),
  );
  const letterhead = header.filter(
    ({ line }, index) =>
      addressIndex === -1 || index < addressIndex || LEGAL_FORM_PATTERN.test(line.text),
  );
  return (
    findKnownRetailer(rows, header) ??
    findLetterheadName(rows, letterhead) ??
    findWebsiteName(rows) ??
    findLetterheadName(rows, header) ??
    null
  );
}

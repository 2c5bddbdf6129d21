import { createKey, createPhraseSet } from '../../labels/phraseSet';
import type { ReceiptRow } from '../rows/receiptRow';
import { isWithinOneEdit } from '../spelling';
import { AMBIGUOUS_RETAILERS, DISTINCTIVE_RETAILERS, RETAILER_BY_ALIAS } from './retailers';

const STORE_WORDS = createPhraseSet(
  'the, store, stores, factory, outlet, uk, limited, ltd, inc, gmbh, drogerie, markt, com',
);
const MAX_NAME_WORD_COUNT = 4;
/** "CA 94112" does not start with the chain C&A. */
const MIN_PREFIX_LENGTH = 3;
/** A shorter name resembles, or is part of, too many other words. */
const MIN_INEXACT_KEY_LENGTH = 6;

export function createCompactKey(text: string): string {
  return createKey(text).replace(/^the /, '').replaceAll(' ', '');
}

function indexNames(names: string[]): Map<string, string> {
  return new Map(names.map((name) => [createCompactKey(name), RETAILER_BY_ALIAS[name] ?? name]));
}

const DISTINCTIVE_NAME_BY_KEY = indexNames([
  ...DISTINCTIVE_RETAILERS,
  ...Object.keys(RETAILER_BY_ALIAS),
]);
const AMBIGUOUS_NAME_BY_KEY = indexNames(AMBIGUOUS_RETAILERS);
const LONG_NAMES = [...DISTINCTIVE_NAME_BY_KEY, ...AMBIGUOUS_NAME_BY_KEY].filter(
  ([key]) => key.length >= MIN_INEXACT_KEY_LENGTH,
);

function findRetailerAtStart(key: string): string | undefined {
  const words = key.replace(/^the /, '').split(' ', MAX_NAME_WORD_COUNT);
  const prefixes = words.map((_, index) => words.slice(0, words.length - index).join(''));
  return (
    prefixes
      .filter((prefix, index) => index === 0 || prefix.length >= MIN_PREFIX_LENGTH)
      .map((prefix) => DISTINCTIVE_NAME_BY_KEY.get(prefix))
      .find(Boolean) ??
    AMBIGUOUS_NAME_BY_KEY.get(STORE_WORDS.removePhrases(key).replace(/[\d ]/g, ''))
  );
}

function findMisreadRetailer(key: string): string | undefined {
  const compactKey = key.replace(/ \d+$| /g, '');
  return LONG_NAMES.find(([nameKey]) => isWithinOneEdit(nameKey, compactKey))?.[1];
}

/** @param mentions - Keys of other text that starts with the shop's name. */
export function findKnownRetailer(
  letterhead: ReceiptRow[],
  mentions: string[],
): string | undefined {
  const cellKeys = letterhead.flatMap(({ cells }) => cells.map(({ text }) => createKey(text)));
  const twoCellKeys = cellKeys.map((_, index) => cellKeys.slice(index, index + 2).join(' '));
  return (
    [...cellKeys, ...twoCellKeys, ...mentions].map(findRetailerAtStart).find(Boolean) ??
    [...cellKeys, ...mentions].map(findMisreadRetailer).find(Boolean)
  );
}

/** Finds a chain's name inside a word, such as the address of its customer survey. */
export function findEmbeddedRetailer(rows: ReceiptRow[]): string | undefined {
  const text = rows.map(({ line }) => line.key).join(' ');
  return LONG_NAMES.find(([key]) => text.includes(key))?.[1];
}

import { normalizeText } from '@inventory/core';

/** Matches phrases as whole words. Every `key` is a result of `createKey`. */
export type PhraseSet = {
  matchesWhole: (key: string) => boolean;
  matchesStart: (key: string) => boolean;
  matchesEnd: (key: string) => boolean;
  matchesPart: (key: string) => boolean;
  /** Returns the text before, between and after the phrases. */
  splitKey: (key: string) => string[];
  removePhrases: (key: string) => string;
};

const WILDCARD = '*';

/** Reduces `text` to lowercase words without accents or punctuation: "Qté :" becomes "qte". */
export function createKey(text: string): string {
  return normalizeText(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

export function countWords(key: string): number {
  return key === '' ? 0 : key.split(' ').length;
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

function convertPhraseToPattern(phrase: string): string {
  return phrase
    .split(' ')
    .map((word) => word.split(WILDCARD).map(createKey).join('[^ ]*'))
    .filter((wordPattern) => wordPattern !== '')
    .join(' ');
}

/** @param phraseLists - Comma-separated phrases, in the notation of `Language`. */
export function createPhraseSet(...phraseLists: string[]): PhraseSet {
  const alternatives = phraseLists
    .flatMap((phraseList) => phraseList.split(','))
    .map((phrase) => phrase.trim())
    // The longest phrase is tried first, so that "unit price" is removed as one phrase.
    .sort((first, second) => second.length - first.length)
    .map(convertPhraseToPattern)
    .join('|');
  const wholePattern = new RegExp(`^(?:${alternatives})$`);
  const startPattern = new RegExp(`^(?:${alternatives})(?= |$)`);
  const endPattern = new RegExp(`(?:^| )(?:${alternatives})$`);
  const partPattern = new RegExp(`(?:^| )(?:${alternatives})(?= |$)`);
  return {
    matchesWhole: (key) => wholePattern.test(key),
    matchesStart: (key) => startPattern.test(key),
    matchesEnd: (key) => endPattern.test(key),
    matchesPart: (key) => partPattern.test(key),
    splitKey: (key) => key.split(partPattern).map((part) => part.trim()),
    removePhrases: (key) => key.split(partPattern).join('').trim(),
  };
}

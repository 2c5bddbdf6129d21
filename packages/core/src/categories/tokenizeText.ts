import { normalizeText } from '../text';

// A word, a number ("16oz" is two tokens, "ps5" is one), or punctuation that ends a clause.
const TOKEN_PATTERN = /[a-z][a-z0-9]*|\d+|[,;:|()[\]–—]| - /g;

/** Splits text into tokens without case, accents or apostrophes. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).replaceAll("'", '').match(TOKEN_PATTERN) ?? [];
}

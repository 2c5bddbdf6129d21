import { LEXICON_BY_TOPIC, TERM_KINDS, type TermKind, type Topic } from './lexicon';
import { tokenizeText } from './tokenizeText';

/** `key` is the tokens of `spelling`, joined by spaces. */
export type Term = { key: string; spelling: string; topic: Topic; kind: TermKind };

type TermIndex = { termByKey: Map<string, Term>; keyPrefixes: Set<string> };

const ES_PLURAL_PATTERN = /(ch|sh|s|x|o)es$/;

let cachedIndex: TermIndex | undefined;

export function listTerms(): Term[] {
  return [...LEXICON_BY_TOPIC].flatMap(([topic, lexicon]) =>
    TERM_KINDS.flatMap((kind) =>
      (lexicon[kind]?.split(',') ?? []).map((entry) => {
        const spelling = entry.trim();
        return { key: tokenizeText(spelling).join(' '), spelling, topic, kind };
      }),
    ),
  );
}

/** Returns the term whose key is `phrase` or, if there is none, the singular of `phrase`. */
export function findTerm(phrase: string): Term | undefined {
  const { termByKey } = getTermIndex();
  const term = termByKey.get(phrase);
  if (term || !phrase.endsWith('s')) {
    return term;
  }
  return (
    termByKey.get(phrase.slice(0, -1)) ??
    termByKey.get(phrase.replace(ES_PLURAL_PATTERN, '$1').replace(/ies$/, 'y'))
  );
}

/** Returns true when a term with more tokens starts with `phrase`. */
export function isTermPrefix(phrase: string): boolean {
  return getTermIndex().keyPrefixes.has(phrase);
}

/** The index is built on first use, so importing the package does not delay the app's launch. */
function getTermIndex(): TermIndex {
  cachedIndex ??= buildTermIndex();
  return cachedIndex;
}

function buildTermIndex(): TermIndex {
  const termByKey = new Map<string, Term>();
  const keyPrefixes = new Set<string>();
  for (const term of listTerms()) {
    termByKey.set(term.key, term);
    const tokens = term.key.split(' ');
    for (let tokenCount = 1; tokenCount < tokens.length; tokenCount += 1) {
      keyPrefixes.add(tokens.slice(0, tokenCount).join(' '));
    }
  }
  return { termByKey, keyPrefixes };
}

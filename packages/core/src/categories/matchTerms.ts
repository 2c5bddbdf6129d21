import { findTerm, isTermPrefix, type Term } from './termIndex';
import { tokenizeText } from './tokenizeText';

/** The terms between two separators. `isPurpose` is true after "for" or a translation of it. */
export type Clause = { terms: Term[]; isPurpose: boolean };

type PhraseMatch = { term: Term; tokenCount: number };

const PURPOSE_PREPOSITIONS = new Set(['for', 'fits', 'fur', 'voor', 'pour', 'para', 'per']);
const CLAUSE_SEPARATORS = new Set([
  ...PURPOSE_PREPOSITIONS,
  ...['with', 'w', 'includes', 'including', 'by', 'mit', 'met', 'avec', 'con'],
  ...[',', ';', ':', '|', '(', ')', '[', ']', ' - ', '–', '—'],
]);

const MAX_COMPOUND_LENGTH = 40;
const MIN_COMPOUND_PREFIX_LENGTH = 3;
const MIN_COMPOUND_SUFFIX_LENGTH = 4;

/** Finds the lexicon's terms in `text`, in order, preferring the longest phrase at each token. */
export function matchTerms(text: string): Clause[] {
  const tokens = tokenizeText(text);
  let clause: Clause = { terms: [], isPurpose: false };
  const clauses = [clause];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const token = tokens[tokenIndex] ?? '';
    const match = matchLongestPhrase(tokens, tokenIndex);
    if (match) {
      clause.terms.push(match.term);
    } else if (CLAUSE_SEPARATORS.has(token)) {
      clause = { terms: [], isPurpose: PURPOSE_PREPOSITIONS.has(token) };
      clauses.push(clause);
    } else if (token.length <= MAX_COMPOUND_LENGTH) {
      clause.terms.push(...matchCompound(token));
    }
    tokenIndex += match?.tokenCount ?? 1;
  }
  return clauses;
}

/** Returns each term of `clauses` once, in order, so that a repeated word adds no evidence. */
export function listDistinctTerms(clauses: Clause[]): Term[] {
  const terms = new Set<Term>();
  for (const clause of clauses) {
    clause.terms.forEach((term) => terms.add(term));
  }
  return [...terms];
}

function matchLongestPhrase(tokens: string[], startIndex: number): PhraseMatch | undefined {
  let longestMatch: PhraseMatch | undefined;
  let phrase = '';
  for (let tokenIndex = startIndex; tokenIndex < tokens.length; tokenIndex += 1) {
    const token = tokens[tokenIndex] ?? '';
    phrase = phrase ? `${phrase} ${token}` : token;
    const term = findTerm(phrase);
    if (term) {
      longestMatch = { term, tokenCount: tokenIndex - startIndex + 1 };
    }
    if (!isTermPrefix(phrase)) {
      break;
    }
  }
  return longestMatch;
}

/** Splits a German or Dutch compound: "hundebett" is the qualifier "hunde" and the noun "bett". */
function matchCompound(word: string): Term[] {
  const lastSplitIndex = word.length - MIN_COMPOUND_SUFFIX_LENGTH;
  for (let splitIndex = MIN_COMPOUND_PREFIX_LENGTH; splitIndex <= lastSplitIndex; splitIndex += 1) {
    const suffixTerm = findTerm(word.slice(splitIndex));
    if (suffixTerm?.kind === 'germanicProducts') {
      const prefixTerm = findTerm(word.slice(0, splitIndex));
      return prefixTerm?.kind === 'qualifiers' ? [prefixTerm, suffixTerm] : [suffixTerm];
    }
  }
  return [];
}

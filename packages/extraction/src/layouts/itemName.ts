import { categorizeItem } from '@inventory/core';

import { findMaximum, sumValues } from '../collections';
import { compileLabels } from '../labels/labels';
import { countWords, createKey } from '../labels/phraseSet';
import { filterTokens, type Token, type TokenOfKind } from '../tokens/token';

export type NameToken = TokenOfKind<'name'>;

/** `card` is the tokens around one item, of which `candidate` is one. */
type NameSignal = { weight: number; isPresent: (candidate: NameToken, card: Token[]) => boolean };

const PRONOUNS = compileLabels('pronoun');
const PREPOSITIONS = compileLabels('preposition');
const INCLUSIONS = compileLabels('inclusion');
const VARIANT_WORDS = compileLabels('variantWord');
const ATTRIBUTE_LABELS = compileLabels('attribute', 'nameLabel');

const VARIANT_PATTERN = /^(?:[^:]{1,20}:|.{1,20} \/|by) /;
const COMPARED_PREFIX_LENGTH = 20;
const WEIGHT_PER_WORD = 0.4;
const MAX_WEIGHTED_WORD_COUNT = 5;
const WEIGHT_PER_LATER_CANDIDATE = -0.3;
const MIN_CERTAIN_SCORE = 3;

function repeatsImageText({ line }: NameToken, card: Token[]): boolean {
  const prefix = line.key.slice(0, COMPARED_PREFIX_LENGTH);
  return filterTokens(card, 'image').some(
    (image) => image.line.key.slice(0, COMPARED_PREFIX_LENGTH) === prefix,
  );
}

function followsImage(candidate: NameToken, card: Token[]): boolean {
  return card[card.indexOf(candidate) - 1]?.kind === 'image';
}

function sharesRowWithPrice({ line }: NameToken, card: Token[]): boolean {
  return filterTokens(card, 'price').some((price) => price.line.rowIndex === line.rowIndex);
}

function isFirstInRow(candidate: NameToken, card: Token[]): boolean {
  const { rowIndex } = candidate.line;
  return filterTokens(card, 'name').find(({ line }) => line.rowIndex === rowIndex) === candidate;
}

function isTruncated({ name }: NameToken): boolean {
  return name.endsWith('...') || name.endsWith('…');
}

function isSentence({ name, line }: NameToken): boolean {
  const leadsToPrice = / \p{Ll}+$/u.test(name) && PREPOSITIONS.matchesEnd(createKey(name));
  return leadsToPrice || PRONOUNS.matchesPart(line.key) || /(?:\p{L}{4}\.|[!?:])$/u.test(name);
}

/** Matches "Finish: matte", "Oak / 80 cm", "by Ann Lee", "Size 10" and "Dark grey". */
export function isVariant({ name, line }: NameToken): boolean {
  const otherWordCount = countWords(VARIANT_WORDS.removePhrases(line.key));
  return (
    VARIANT_PATTERN.test(name) ||
    ATTRIBUTE_LABELS.matchesStart(line.key) ||
    otherWordCount < countWords(line.key) / 2
  );
}

/** Matches "Batteries included" and "Includes a download", which are notes below a name. */
export function isInclusionNote({ name, line }: NameToken): boolean {
  const hasOnePart = !/[,(]| - /.test(name);
  return hasOnePart && (INCLUSIONS.matchesStart(line.key) || INCLUSIONS.matchesEnd(line.key));
}

export function isCode({ name }: NameToken): boolean {
  return !name.includes(' ') && /\d/.test(name);
}

export function isKnownProductName(candidate: NameToken): boolean {
  return !isSentence(candidate) && categorizeItem({ name: candidate.name }).isMatched;
}

const NAME_SIGNALS: NameSignal[] = [
  { weight: 6, isPresent: ({ isLabelled }) => isLabelled },
  { weight: 5, isPresent: ({ multiplied }) => multiplied !== null },
  { weight: 4, isPresent: repeatsImageText },
  { weight: 2, isPresent: isKnownProductName },
  { weight: 2, isPresent: isTruncated },
  { weight: 2, isPresent: sharesRowWithPrice },
  { weight: 1.5, isPresent: isFirstInRow },
  { weight: 1.5, isPresent: ({ line }) => line.style === 'emphasized' },
  { weight: 1.5, isPresent: followsImage },
  { weight: -3.5, isPresent: isVariant },
  { weight: -3, isPresent: isCode },
  { weight: -4, isPresent: isInclusionNote },
  { weight: -4, isPresent: isSentence },
];

function scoreName(candidate: NameToken, card: Token[]): number {
  const signals = NAME_SIGNALS.filter(({ isPresent }) => isPresent(candidate, card));
  const wordCount = Math.min(countWords(createKey(candidate.name)), MAX_WEIGHTED_WORD_COUNT);
  return sumValues(signals.map(({ weight }) => weight)) + wordCount * WEIGHT_PER_WORD;
}

/** Selects the product name among the lines near it: brands, variants, headings and notes. */
export function selectName(candidates: NameToken[], card: Token[]): NameToken | undefined {
  if (candidates.length <= 1) {
    return candidates[0];
  }
  return findMaximum(candidates, (candidate, index) => {
    const laterCandidateCount = candidates.length - 1 - index;
    return scoreName(candidate, card) + laterCandidateCount * WEIGHT_PER_LATER_CANDIDATE;
  });
}

/** Returns true for a name that reads more like a note, a variant or a code than like a product. */
export function isDoubtfulName(selected: NameToken, card: Token[]): boolean {
  const hasNegativeSignal = NAME_SIGNALS.some(
    ({ weight, isPresent }) => weight < 0 && isPresent(selected, card),
  );
  return hasNegativeSignal && scoreName(selected, card) < MIN_CERTAIN_SCORE;
}

import { findBestTopic } from './findBestTopic';
import { findTerm } from './termIndex';
import { tokenizeText } from './tokenizeText';

// Callers skip food, so a lone hint or a noun that is also a color ("X200, Orange") must not count.
const MIN_FOOD_SCORE = 2.5;

/** Returns true for food and drink for people: groceries and restaurant dishes. */
export function isFoodName(name: string): boolean {
  const best = findBestTopic(name);
  return best?.topic === 'food' && (best.score >= MIN_FOOD_SCORE || isSingleNoun(name));
}

function isSingleNoun(name: string): boolean {
  return findTerm(tokenizeText(name).join(' '))?.kind === 'genericProducts';
}

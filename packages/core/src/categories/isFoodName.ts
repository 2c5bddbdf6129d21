import { findBestTopic } from './scoreTopics';
import { findTerm } from './termIndex';
import { tokenizeText } from './tokenizeText';

// Callers skip food, so one word that is also a color or an attribute ("X200, Orange") is too little.
const MIN_FOOD_SCORE = 2.5;

/** Returns true for food and drink for people: groceries and restaurant dishes. */
export function isFoodName(name: string): boolean {
  const best = findBestTopic(name);
  return best?.topic === 'food' && (best.score >= MIN_FOOD_SCORE || isSingleNoun(name));
}

function isSingleNoun(name: string): boolean {
  return findTerm(tokenizeText(name).join(' '))?.kind === 'genericProducts';
}

import { rankTopics } from './rankTopics';
import { findTerm } from './termIndex';
import { tokenizeText } from './tokenizeText';

// Callers skip food, so a lone hint or a noun that is also a color ("X200, Orange") must not count.
const MIN_FOOD_SCORE = 2.5;
// Beside a brand of other goods, or as much other evidence, food is a color, a scent or a theme.
const MIN_COMPETING_SCORE = 3.5;
const MIN_SCORE_RATIO = 2;

/** Returns true for food and drink for people: groceries and restaurant dishes. */
export function isFoodName(name: string): boolean {
  const [best, second] = rankTopics(name);
  if (best?.topic !== 'food') {
    return false;
  }
  const otherScore = second?.score ?? 0;
  const isAmbiguous =
    otherScore >= MIN_COMPETING_SCORE && best.score < otherScore * MIN_SCORE_RATIO;
  return !isAmbiguous && (best.score >= MIN_FOOD_SCORE || isSingleNoun(name));
}

function isSingleNoun(name: string): boolean {
  return findTerm(tokenizeText(name).join(' '))?.kind === 'genericProducts';
}

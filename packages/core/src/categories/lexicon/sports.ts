import type { CategoryLexicon } from './categoryLexicon';

export const SPORTS_LEXICON: CategoryLexicon = {
  products: `bike, tent, dumbbell, yoga mat, racket`,
  brands: `Shimano`,
};

import type { CategoryLexicon } from './categoryLexicon';

export const TOYS_LEXICON: CategoryLexicon = {
  products: `toy, doll, puzzle, board game`,
  brands: `LEGO`,
};

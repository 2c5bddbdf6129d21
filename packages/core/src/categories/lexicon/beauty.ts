import type { CategoryLexicon } from './categoryLexicon';

export const BEAUTY_LEXICON: CategoryLexicon = {
  products: `shampoo, lipstick, perfume, serum`,
  brands: `Nivea`,
};

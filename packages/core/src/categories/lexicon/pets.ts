import type { CategoryLexicon } from './categoryLexicon';

export const PETS_LEXICON: CategoryLexicon = {
  products: `dog bed, dog food, leash, cat tree`,
  brands: `Purina`,
};

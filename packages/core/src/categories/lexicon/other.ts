import type { CategoryLexicon } from './categoryLexicon';

export const OTHER_LEXICON: CategoryLexicon = {
  products: `guitar, coffee, coffee bean, milk, bread, banana, pizza, chocolate`,
  brands: `Fender`,
};

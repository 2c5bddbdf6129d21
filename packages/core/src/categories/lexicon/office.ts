import type { CategoryLexicon } from './categoryLexicon';

export const OFFICE_LEXICON: CategoryLexicon = {
  products: `pen, pencil, stapler, notebook, paper`,
  brands: `Sharpie`,
};

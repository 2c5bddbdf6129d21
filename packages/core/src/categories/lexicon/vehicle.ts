import type { CategoryLexicon } from './categoryLexicon';

export const VEHICLE_LEXICON: CategoryLexicon = {
  products: `tire, brake pad, wiper`,
  brands: `Michelin`,
};

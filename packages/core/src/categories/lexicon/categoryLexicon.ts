/** Terms separated by commas or line breaks. Case, accents, hyphens and plurals are ignored. */
export type TermList = string;

export type CategoryLexicon = {
  /** Nouns that name a product, in English. */
  products: TermList;
  /** Brands in their display spelling. */
  brands: TermList;
};

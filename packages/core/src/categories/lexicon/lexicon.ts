import type { Category } from '../category';

/** Food has its own lexicon so that it can be recognized; its category is 'other'. */
export type Topic = Category | 'food';

export const TERM_KINDS = [
  // English nouns that name a product: "laptop", "brake pad".
  'products',
  // Nouns that several topics use, listed under the most likely one: "case", "stand", "cream".
  'genericProducts',
  // German and Dutch nouns, which also match as the suffix of a compound: "Esszimmerstuhl".
  'germanicProducts',
  // French, Spanish and Italian nouns, which precede their modifiers: "mochila portátil".
  'romanceProducts',
  // Words that move a product into their own topic: "dog bed", "vacuum for car".
  'qualifiers',
  // Materials, units, attributes and other weak evidence: "bluetooth", "sterling".
  'hints',
  // Brands, in their display spelling.
  'brands',
  // Brands that make goods of one topic only, whatever their nouns say: "Playmobil kitchen".
  'specialistBrands',
  // Shops that specialize in the topic. They are evidence in a merchant's name only.
  'merchants',
] as const;

export type TermKind = (typeof TERM_KINDS)[number];

/**
 * Comma-separated terms of each kind. Matching ignores case, accents and punctuation. A singular
 * term also matches its plural; a plural term ("shorts") does not match its singular.
 */
export type Lexicon = Partial<Record<TermKind, string>>;

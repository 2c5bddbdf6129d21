import type { CategoryLexicon } from './categoryLexicon';

export const JEWELRY_LEXICON: CategoryLexicon = {
  products: `ring, necklace, earring, bracelet, watch`,
  brands: `Seiko`,
};

import type { CategoryLexicon } from './categoryLexicon';

export const CLOTHING_LEXICON: CategoryLexicon = {
  products: `shirt, tee, hoodie, jacket, jeans, dress, shoe, boot, sock, backpack, hat`,
  brands: `Nike, Patagonia`,
};

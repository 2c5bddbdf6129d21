import type { CategoryLexicon } from './categoryLexicon';

export const ELECTRONICS_LEXICON: CategoryLexicon = {
  products: `laptop, phone, iphone, ipad, macbook, tv, monitor, camera, headphone, earbud, speaker, charger, cable, keyboard, mouse, tablet`,
  brands: `Sony, Apple, Samsung, Bose, Canon, Dell, Anker`,
};

import type { CategoryLexicon } from './categoryLexicon';

export const HOME_LEXICON: CategoryLexicon = {
  products: `sofa, chair, table, lamp, rug, bed, mug, kettle, blender, grinder, vacuum, towel, pan, drill`,
  brands: `IKEA, Dyson, KitchenAid`,
};

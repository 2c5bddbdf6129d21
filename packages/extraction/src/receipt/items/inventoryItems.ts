import {
  categorizeItem,
  groupBy,
  isFoodName,
  MAX_QUANTITY,
  type ExtractedItem,
} from '@inventory/core';

import { createExtractedItems } from '../../items/extractedItems';
import type { OrderContext } from '../../items/orderNature';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import type { PricedItem, Reconciliation } from '../../reconcile/reconcile';
import { capitalizeName } from '../capitalization';
import { GROCERS } from '../fields/retailers';
import { createShapeKey } from '../spelling';

const TILL_CHARGES = createPhraseSet(
  `deposit, crv, redemp*, redmp, bag fee, bag charge, carrier bag, checkout bag, bag for life, levy,
  eco fee, recycl* fee, service charge, cashback, cash back, lottery, kitten food, puppy food`,
  '*pfand, leergut, tragetasche, consigne, eco part*, ecotaxe, statiegeld',
);
/** Goods of a supermarket's household aisles, which the category lexicon does not cover. */
const HOUSEHOLD_GOODS = createPhraseSet(
  `foil, cling film, bin liner*, bin bag*, trash bag*, tissue*, toilet, paper towel*, kitchen roll*,
  napkin*, wipes, detergent, bleach, softener, dish, sponge*, cleaner, andrex, charmin, kleenex,
  palmolive, persil, ariel, tide, clorox, lysol, ziploc`,
);
const RESTAURANT_WORDS = createPhraseSet(
  'restaurant, restoran, ristorante, cafe, bistro, dine in, take away, takeaway, guests, gratuity, tisch',
);
const MIN_GROCERY_FOOD_FRACTION = 0.4;

function cleanName(name: string): string {
  // A tax flag, read as "x" or "*", can be attached to a name in capitals.
  return capitalizeName(name.replace(/(?<=\p{Lu}{3})x$| <\w>|[ .,:;*+-]+$/gu, ''));
}

/** A till prints one row for each scan, and OCR can read the rows differently. */
function mergeRepeatedItems(items: PricedItem[]): PricedItem[] {
  const groups = groupBy(items, ({ name, unitPriceMinor }) =>
    [createShapeKey(createKey(name)), unitPriceMinor].join(),
  );
  return [...groups.values()].map((group) =>
    group.reduce((merged, { quantity }) => ({
      ...merged,
      quantity: Math.min(merged.quantity + quantity, MAX_QUANTITY),
    })),
  );
}

function sellsMostlyFood(items: PricedItem[], { merchant, lines }: OrderContext): boolean {
  const foodCount = items.filter(({ name }) => isFoodName(name)).length;
  return (
    GROCERS.includes(merchant ?? '') ||
    lines.some(({ key, amounts }) => amounts.length === 0 && RESTAURANT_WORDS.matchesPart(key)) ||
    (foodCount > 1 && foodCount >= items.length * MIN_GROCERY_FOOD_FRACTION)
  );
}

/** Tills abbreviate names, so among groceries an unknown name is food too. */
function isPhysicalGood({ name, isPhysical }: ExtractedItem, isAmongFood: boolean): boolean {
  const key = createKey(name);
  if (TILL_CHARGES.matchesPart(key)) {
    return false;
  }
  if (HOUSEHOLD_GOODS.matchesPart(key) && !isFoodName(name)) {
    return true;
  }
  return isPhysical && (!isAmongFood || categorizeItem({ name }).isMatched);
}

/** Gives the items readable names and categories, and marks food and charges as not physical. */
export function createInventoryItems(
  { items, agreement }: Reconciliation,
  context: OrderContext,
): ExtractedItem[] {
  const namedItems = mergeRepeatedItems(
    items.map((item) => ({ ...item, name: cleanName(item.name) })),
  );
  const isAmongFood = sellsMostlyFood(namedItems, context);
  return createExtractedItems({ items: namedItems, agreement }, context).map((item) => ({
    ...item,
    isPhysical: isPhysicalGood(item, isAmongFood),
  }));
}

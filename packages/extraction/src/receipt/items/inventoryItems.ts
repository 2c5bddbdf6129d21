import {
  categorizeItem,
  groupBy,
  isFoodName,
  MAX_QUANTITY,
  type ExtractedItem,
} from '@inventory/core';

import { createExtractedItems } from '../../items/extractedItems';
import type { OrderContext } from '../../items/orderNature';
import { isPhysicalItem } from '../../items/physicalItems';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import type { PricedItem } from '../../reconcile/reconcile';
import { capitalizeName } from '../capitalization';
import { GROCERS } from '../fields/retailers';
import { createShapeKey } from '../spelling';
import type { FoodMark } from './foodMarks';
import type { ReceiptItems } from './receiptItems';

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

const FOOD_ABBREVIATIONS = createPhraseSet(
  `ckn, chkn, chk, chs, chse, ched, choc, ckie*, crkr*, yog, ygrt, brd, mlk, bev, drnk, jce, wtr,
  veg, frz, frzn, saus, sndwch, sweets, food`,
);

function cleanName(name: string): string {
  const printedName = name
    // A tax flag, read as "x" or "*", can be attached to a name in capitals.
    .replace(/(?<=\p{Lu}{3})x$| <\w>|[ .,:;*+-]+$/gu, '')
    .replace(/\b[A-Z]+0[A-Z0]*[A-Z]\b/g, (word) => word.replaceAll('0', 'O'));
  return capitalizeName(printedName);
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

function isFoodShop({ merchant, lines }: OrderContext): boolean {
  return (
    GROCERS.includes(merchant ?? '') ||
    lines.some(({ key, amounts }) => amounts.length === 0 && RESTAURANT_WORDS.matchesPart(key))
  );
}

/** Tills abbreviate names, so where food is likely, only a known product is not food. */
function isPhysicalGood(item: ExtractedItem, foodMark: FoodMark): boolean {
  const { name, unitPriceMinor } = item;
  const key = createKey(name);
  if (foodMark === 'food' || unitPriceMinor === 0 || TILL_CHARGES.matchesPart(key)) {
    return false;
  }
  if (foodMark === 'nonFood' || HOUSEHOLD_GOODS.matchesPart(key)) {
    return isFoodName(name) || isPhysicalItem(name, 'shippedGoods');
  }
  const isKnownProduct = categorizeItem({ name }).isMatched && !FOOD_ABBREVIATIONS.matchesPart(key);
  return item.isPhysical && (foodMark === 'none' || isKnownProduct);
}

/** Gives the items readable names and categories, and marks food and charges as not physical. */
export function createInventoryItems(
  { items, agreement, foodMarkByName }: ReceiptItems,
  context: OrderContext,
): ExtractedItem[] {
  const foodCount = items.filter(
    ({ name }) => foodMarkByName.get(name) === 'food' || isFoodName(name),
  ).length;
  const isMostlyFood = foodCount > 1 && foodCount >= items.length * MIN_GROCERY_FOOD_FRACTION;
  const defaultMark = isMostlyFood || isFoodShop(context) ? 'likelyFood' : 'none';
  const markByCleanName = new Map<string, FoodMark>(
    [...foodMarkByName].map(([name, mark]) => [
      cleanName(name),
      mark === 'none' ? defaultMark : mark,
    ]),
  );
  const namedItems = mergeRepeatedItems(
    items.map((item) => ({ ...item, name: cleanName(item.name) })),
  );
  return createExtractedItems({ items: namedItems, agreement }, context).map((item) => ({
    ...item,
    isPhysical: isPhysicalGood(item, markByCleanName.get(item.name) ?? defaultMark),
  }));
}

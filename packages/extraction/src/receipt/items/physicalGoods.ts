import { categorizeItem, isFoodName, type ExtractedItem } from '@inventory/core';

import type { OrderContext } from '../../items/orderNature';
import { isPhysicalItem } from '../../items/physicalItems';
import { createKey, createPhraseSet } from '../../labels/phraseSet';
import { calculateMedian } from '../boxes';
import { GROCERS, NON_FOOD_RETAILERS } from '../fields/retailers';
import type { FoodMark } from './foodMarks';

type MarkedItem = { item: ExtractedItem; foodMark: FoodMark };

const TILL_CHARGES = createPhraseSet(
  `deposit, crv, redemp*, redmp, bag fee, bag charge, carrier bag, checkout bag, bag for life,
  levy, eco fee, recycl* fee, service charge, cashback, cash back, lottery, kitten food,
  puppy food, labor, labour, year protection, yr protection, geek squad, core charge`,
  `*pfand, leergut, tragetasche, plusgarantie, consigne, eco part*, ecotaxe, extension garantie,
  statiegeld`,
);
/** Goods of a supermarket's household aisles, which the category lexicon does not cover. */
const HOUSEHOLD_GOODS = createPhraseSet(
  `foil, cling film, bin liner*, bin bag*, trash bag*, tissue*, toilet, paper towel*,
  kitchen roll*, napkin*, wipes, detergent, bleach, softener, dish, sponge*, cleaner, andrex,
  charmin, kleenex, palmolive, persil, ariel, tide, clorox, lysol, ziploc`,
);
const RESTAURANT_WORDS = createPhraseSet(
  `restaurant, restoran, ristorante, cafe, bistro, dine in, take away, takeaway, guests,
  gratuity, tisch`,
);
const FOOD_ABBREVIATIONS = createPhraseSet(
  `ckn, chkn, chk, chs, chse, ched, choc, ckie*, crkr*, yog, ygrt, brd, mlk, bev, drnk, jce, wtr,
  veg, frz, frzn, saus, sndwch, sweets, food`,
);

const MIN_GROCERY_FOOD_FRACTION = 0.4;
/** As a multiple of the median price. Above it, an unknown name is not assumed to be food. */
const MAX_FOOD_PRICE_RATIO = 5;

/** Returns the mark of the items that have none of their own. */
function findDefaultMark(markedItems: MarkedItem[], { merchant, lines }: OrderContext): FoodMark {
  const foodCount = markedItems.filter(
    ({ item, foodMark }) => ['food', 'likelyFood'].includes(foodMark) || isFoodName(item.name),
  ).length;
  if (foodCount === 0) {
    return 'none';
  }
  if (lines.some(({ key, amounts }) => amounts.length === 0 && RESTAURANT_WORDS.matchesPart(key))) {
    return 'food';
  }
  const isMostlyFood = foodCount > 1 && foodCount >= markedItems.length * MIN_GROCERY_FOOD_FRACTION;
  return isMostlyFood || GROCERS.includes(merchant ?? '') ? 'likelyFood' : 'none';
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

/** Decides `isPhysical` from each item's name, its mark and the rest of the receipt. */
export function markPhysicalGoods(
  markedItems: MarkedItem[],
  context: OrderContext,
): ExtractedItem[] {
  const defaultMark = findDefaultMark(markedItems, context);
  const medianPriceMinor = calculateMedian(markedItems.map(({ item }) => item.unitPriceMinor ?? 0));
  const sellsNoFood = NON_FOOD_RETAILERS.includes(context.merchant ?? '') && markedItems.length > 1;
  const inferMark = ({ name, unitPriceMinor }: ExtractedItem): FoodMark => {
    const priceRatio = (unitPriceMinor ?? 0) / medianPriceMinor;
    // Such a shop's only food is a cheap snack, so "espresso" or "cherry" is a model or a colour.
    if (sellsNoFood && defaultMark === 'none' && priceRatio >= 1 && isFoodName(name)) {
      return 'nonFood';
    }
    return defaultMark === 'likelyFood' && priceRatio > MAX_FOOD_PRICE_RATIO && !isFoodName(name)
      ? 'nonFood'
      : defaultMark;
  };
  return markedItems.map(({ item, foodMark }) => ({
    ...item,
    isPhysical: isPhysicalGood(item, foodMark === 'none' ? inferMark(item) : foodMark),
  }));
}

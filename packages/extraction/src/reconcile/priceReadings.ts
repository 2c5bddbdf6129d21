import { findMaximum } from '../collections';
import type { ItemRow } from '../layouts/itemRow';
import type { Price, PriceBasis } from '../tokens/token';

/** One way to interpret the amounts of a list. A shop uses the same one for all its rows. */
export type PriceReading = {
  /** Selects the amount that was paid among list prices, unit prices and line totals. */
  selectPrice: (prices: Price[]) => Price | undefined;
  /** Applies to an amount whose row does not show what it stands for. */
  defaultBasis: PriceBasis;
  isDiscountSubtracted: boolean;
};

const PRICE_SELECTORS: PriceReading['selectPrice'][] = [
  (prices) => prices.at(-1),
  (prices) => prices[0],
  (prices) => findMaximum(prices, ({ amountMinor }) => -amountMinor),
  (prices) => prices.at(-2) ?? prices[0],
];
const PRICE_BASES: PriceBasis[] = ['unit', 'lineTotal'];

/** Every reading, the most common first. */
export const PRICE_READINGS: PriceReading[] = [false, true].flatMap((isDiscountSubtracted) =>
  PRICE_SELECTORS.flatMap((selectPrice) =>
    PRICE_BASES.map((defaultBasis) => ({ selectPrice, defaultBasis, isDiscountSubtracted })),
  ),
);

/** Returns the basis that the row itself shows, by a label or as unit price x quantity = total. */
function findBasis(price: Price, { prices, quantity }: ItemRow): PriceBasis | null {
  if (quantity === null || quantity === 1) {
    return 'lineTotal';
  }
  // A unit price is rounded, so the product can differ by half a minor unit for each unit.
  const isProduct = (unit: Price, total: Price): boolean =>
    Math.abs(unit.amountMinor * quantity - total.amountMinor) <= quantity / 2;
  if (prices.some((unit) => isProduct(unit, price))) {
    return 'lineTotal';
  }
  return prices.some((total) => isProduct(price, total)) ? 'unit' : price.basis;
}

/** Returns null for a row without a price. */
export function calculateLineTotal(row: ItemRow, reading: PriceReading): number | null {
  const price = reading.selectPrice(row.prices);
  if (!price) {
    return null;
  }
  const basis = findBasis(price, row) ?? reading.defaultBasis;
  const lineTotalMinor = price.amountMinor * (basis === 'unit' ? (row.quantity ?? 1) : 1);
  const isDiscounted = reading.isDiscountSubtracted && row.discountMinor <= lineTotalMinor;
  return isDiscounted ? lineTotalMinor - row.discountMinor : lineTotalMinor;
}

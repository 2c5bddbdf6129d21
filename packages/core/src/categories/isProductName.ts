import { rankTopics } from './rankTopics';

// A head noun reaches this score. A brand, a generic noun or the form of a title does not by itself.
const MIN_PRODUCT_SCORE = 4.5;

/** Returns true when the name alone shows a product, and does not merely suggest a category. */
export function isProductName(name: string): boolean {
  return (rankTopics(name)[0]?.score ?? 0) >= MIN_PRODUCT_SCORE;
}

import { rankTopics } from './rankTopics';

// A head noun or a specialist brand reaches this score. Another brand or a generic noun does not.
const MIN_PRODUCT_SCORE = 4.5;

/** Returns true when the name alone shows a product, and does not merely suggest a category. */
export function isProductName(name: string): boolean {
  return (rankTopics(name)[0]?.score ?? 0) >= MIN_PRODUCT_SCORE;
}

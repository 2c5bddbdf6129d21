import { createNameKey } from '../text';
import type { Category } from './category';
import { rankTopics } from './rankTopics';

export type CategorizableItem = { name: string; merchant?: string | null | undefined };

/** `isMatched` is false when there is no evidence for any category; `category` is then 'other'. */
export type CategoryResult = { category: Category; isMatched: boolean };

export function categorizeItem({ name, merchant }: CategorizableItem): CategoryResult {
  const topic = rankTopics(name, merchant ?? '')[0]?.topic;
  if (!topic) {
    return { category: 'other', isMatched: false };
  }
  return { category: topic === 'food' ? 'other' : topic, isMatched: true };
}

/**
 * Like `categorizeItem`, but a category that the user selected for the same name takes precedence.
 * @param categoryByNameKey - The user's corrections, keyed by `createNameKey(name)`.
 */
export function suggestCategory(
  item: CategorizableItem,
  categoryByNameKey: ReadonlyMap<string, Category>,
): CategoryResult {
  const category = categoryByNameKey.get(createNameKey(item.name));
  return category ? { category, isMatched: true } : categorizeItem(item);
}

import { createNameKey, groupBy, suggestCategory, type Category } from '@inventory/core';
import type { AssetFormValues } from './assetFormValues';

/** Returns the distinct `entries`, most frequent first. Case and accents do not distinguish them. */
export function rankEntries(entries: readonly (string | null)[]): string[] {
  const presentEntries = entries.filter((entry) => entry !== null);
  const spellings = [...groupBy(presentEntries, (entry) => entry)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([spelling]) => spelling);
  return [...groupBy(spellings, createNameKey).values()].flatMap((group) => group.slice(0, 1));
}

/** An extracted category is retained until the name changes, because it can use other evidence. */
export function selectSuggestedCategory(
  item: Pick<AssetFormValues, 'name' | 'merchant'>,
  initialValues: Pick<AssetFormValues, 'name' | 'category'>,
  categoryByNameKey: ReadonlyMap<string, Category>,
): Category {
  if (item.name === initialValues.name && initialValues.category !== 'other') {
    return initialValues.category;
  }
  const { category, isMatched } = suggestCategory(item, categoryByNameKey);
  return isMatched ? category : initialValues.category;
}

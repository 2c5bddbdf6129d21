import { createNameKey, normalizeText } from '../text';
import { CATEGORIES, type Category } from './category';
import { LEXICON_BY_CATEGORY } from './lexicon';

export type CategorizableItem = { name: string; merchant?: string | null | undefined };

/** `isMatched` is false when there is no evidence for any category; `category` is then 'other'. */
export type CategoryResult = { category: Category; isMatched: boolean };

const FOOD_TERMS = 'coffee, coffee bean, milk, bread, banana, pizza, chocolate, egg, cheese';

function findTerm(text: string, termList: string): string | undefined {
  const normalizedText = normalizeText(text);
  return termList
    .split(', ')
    .find((term) => new RegExp(`\\b${term}s?\\b`, 'i').test(normalizedText));
}

export function categorizeItem({ name }: CategorizableItem): CategoryResult {
  const category =
    CATEGORIES.find((candidate) => findTerm(name, LEXICON_BY_CATEGORY[candidate].products)) ??
    CATEGORIES.find((candidate) => findTerm(name, LEXICON_BY_CATEGORY[candidate].brands));
  return { category: category ?? 'other', isMatched: category !== undefined };
}

export function suggestCategory(
  item: CategorizableItem,
  categoryByNameKey: ReadonlyMap<string, Category>,
): CategoryResult {
  const category = categoryByNameKey.get(createNameKey(item.name));
  return category ? { category, isMatched: true } : categorizeItem(item);
}

export function isFoodName(name: string): boolean {
  return categorizeItem({ name }).category === 'other' && findTerm(name, FOOD_TERMS) !== undefined;
}

export function findBrand(text: string): string | null {
  const brands = CATEGORIES.map((category) => LEXICON_BY_CATEGORY[category].brands).join(', ');
  return findTerm(text, brands) ?? null;
}

import type { Category } from '../categories/category';

/** `annualRate` is the fraction of value lost per year; `floorFraction` is the least retained. */
export type CategoryRule = { annualRate: number; floorFraction: number };

const DEFAULT_RULE: CategoryRule = { annualRate: 0.15, floorFraction: 0.1 };

export const CATEGORY_RULES: Record<Category, CategoryRule> = {
  electronics: { annualRate: 0.25, floorFraction: 0.05 },
  home: DEFAULT_RULE,
  vehicle: { annualRate: 0.15, floorFraction: 0.1 },
  clothing: { annualRate: 0.4, floorFraction: 0.05 },
  office: DEFAULT_RULE,
  sports: DEFAULT_RULE,
  toys: DEFAULT_RULE,
  books: { annualRate: 0.2, floorFraction: 0.1 },
  pets: DEFAULT_RULE,
  beauty: DEFAULT_RULE,
  jewelry: { annualRate: 0, floorFraction: 1 },
  other: DEFAULT_RULE,
};

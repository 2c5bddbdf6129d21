export const CATEGORIES = [
  'electronics',
  'home',
  'vehicle',
  'clothing',
  'office',
  'sports',
  'toys',
  'books',
  'pets',
  'beauty',
  'jewelry',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  electronics: 'Electronics',
  home: 'Home',
  vehicle: 'Vehicle',
  clothing: 'Clothing',
  office: 'Office',
  sports: 'Sports',
  toys: 'Toys',
  books: 'Books',
  pets: 'Pets',
  beauty: 'Beauty',
  jewelry: 'Jewelry',
  other: 'Other',
};

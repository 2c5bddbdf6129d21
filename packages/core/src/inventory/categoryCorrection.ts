import type { Category } from '../categories/category';
import { createNameKey } from '../text';

/** A category that the user selected for a name. `id` is `createNameKey(name)`. */
export type CategoryCorrection = { id: string; category: Category };

export function createCategoryCorrection(name: string, category: Category): CategoryCorrection {
  return { id: createNameKey(name), category };
}

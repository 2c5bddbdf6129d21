import {
  CATEGORY_LABELS,
  groupSpending,
  type Asset,
  type Category,
  type CurrencyConversion,
} from '@inventory/core';

const MAX_SLICE_COUNT = 5;

/** `category` is null for the slice that combines the smallest categories. */
type SpendingSlice = { category: Category | null; label: string; amountMinor: number };

/** Returns at most MAX_SLICE_COUNT non-zero amounts in the home currency, largest first. */
export function listSpendingSlices(
  assets: readonly Asset[],
  conversion: CurrencyConversion,
): SpendingSlice[] {
  const slices = groupSpending(assets, ({ category }) => category, conversion)
    .filter(({ total }) => total.amountMinor > 0)
    .map(({ key, total }) => ({
      category: key,
      label: CATEGORY_LABELS[key],
      amountMinor: total.amountMinor,
    }));
  if (slices.length <= MAX_SLICE_COUNT) {
    return slices;
  }
  const smallestSlices = slices.slice(MAX_SLICE_COUNT - 1);
  const combinedSlice = {
    category: null,
    label: `${smallestSlices.length} more`,
    amountMinor: smallestSlices.reduce((sumMinor, { amountMinor }) => sumMinor + amountMinor, 0),
  };
  return [...slices.slice(0, MAX_SLICE_COUNT - 1), combinedSlice];
}

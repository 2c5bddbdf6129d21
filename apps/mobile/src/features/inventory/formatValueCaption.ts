import { CATEGORY_RULES } from '@inventory/core';
import type { Formatters } from '../../formatting';
import type { InventoryEntry } from './inventoryEntries';

// A smaller change would be displayed as 0%.
const MIN_CHANGE_FRACTION = 0.005;

/** Returns the text under a row's value: the value of each unit, or the change since the purchase. */
export function formatValueCaption(
  { asset, value }: InventoryEntry,
  { formatEstimate, formatPercent }: Formatters,
): string | undefined {
  const { quantity, unitPriceMinor, currency, category } = asset;
  if (quantity > 1) {
    return `${quantity} × ${formatEstimate({ amountMinor: value.unitValueMinor, currency })}`;
  }
  if (unitPriceMinor === 0) {
    return undefined;
  }
  const changeFraction = value.unitValueMinor / unitPriceMinor - 1;
  if (Math.abs(changeFraction) >= MIN_CHANGE_FRACTION) {
    return (changeFraction > 0 ? '+' : '') + formatPercent(changeFraction);
  }
  return CATEGORY_RULES[category].annualRate === 0 ? 'Holds value' : 'Full value';
}

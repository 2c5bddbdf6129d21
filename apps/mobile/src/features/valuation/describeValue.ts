import {
  calculateAmountPaid,
  CATEGORY_LABELS,
  CATEGORY_RULES,
  VALUE_BASIS_LABELS,
  type AssetValue,
  type PricedAsset,
} from '@inventory/core';
import type { Formatters } from '../../formatting';

/** A category with a rate of 0 has the basis `depreciation`, but that label would mislead. */
export function describeValueBasis({ category }: PricedAsset, { basis }: AssetValue): string {
  const isConstant = basis === 'depreciation' && CATEGORY_RULES[category].annualRate === 0;
  return isConstant ? 'Holds value' : VALUE_BASIS_LABELS[basis];
}

/** Returns "4 × $66", or null for a quantity of 1. */
export function describeUnitValue(
  { quantity, currency }: PricedAsset,
  value: AssetValue,
  { formatEstimate }: Formatters,
): string | null {
  const unitValue = formatEstimate({ amountMinor: value.unitValueMinor, currency });
  return quantity > 1 ? `${quantity} × ${unitValue}` : null;
}

/** Returns, for the whole quantity, a text such as "$499 less than the $1,999 you paid". */
export function describeDifferenceFromPaid(
  asset: PricedAsset,
  value: AssetValue,
  { formatEstimate }: Formatters,
): string {
  const { currency } = asset;
  const paidMinor = calculateAmountPaid(asset);
  const differenceMinor = value.totalValueMinor - paidMinor;
  if (differenceMinor === 0) {
    return 'The same as you paid';
  }
  const difference = formatEstimate({ amountMinor: Math.abs(differenceMinor), currency });
  const paid = formatEstimate({ amountMinor: paidMinor, currency });
  return `${difference} ${differenceMinor < 0 ? 'less' : 'more'} than the ${paid} you paid`;
}

export function explainValue({ category }: PricedAsset, value: AssetValue): string {
  if (value.basis === 'manual') {
    return 'You set this value. It stays the same until you change or reset it.';
  }
  if (value.basis === 'market_cap') {
    return value.unitValueMinor < value.depreciatedValueMinor
      ? 'It sells for less than its age suggests, so the market price counts.'
      : 'A market price can only lower the estimate. If it’s worth more, set your own value.';
  }
  return CATEGORY_RULES[category].annualRate === 0
    ? `${CATEGORY_LABELS[category]} holds its value, so this is what you paid.`
    : 'Estimated from its price, age and category.';
}

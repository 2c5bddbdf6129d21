import { formatEstimate, formatWholeAmount, getMinorUnitDigits, isSmallEstimate } from '../money';
import type { ValueChange } from '../totals';

export type ValueChangeTexts = Record<
  'startValue' | 'endValue' | 'totalChange' | 'purchases' | 'disposals' | 'revaluation',
  string
>;

/** Formats `change` so that the displayed parts add up to the displayed total. */
export function formatValueChange(change: ValueChange, locale: string): ValueChangeTexts {
  const { endValue, totalChangeMinor, purchasesMinor, disposalsMinor, revaluationMinor } = change;
  const { currency } = endValue;
  const hasDecimals = [totalChangeMinor, purchasesMinor, disposalsMinor, revaluationMinor].every(
    (amountMinor) => isSmallEstimate({ amountMinor, currency }),
  );
  const stepMinor = hasDecimals ? 1 : 10 ** getMinorUnitDigits(currency);
  const formatAmount = hasDecimals ? formatEstimate : formatWholeAmount;

  function roundAmount(amountMinor: number): number {
    return Math.sign(amountMinor) * Math.round(Math.abs(amountMinor) / stepMinor) * stepMinor;
  }

  function formatChange(amountMinor: number): string {
    return (amountMinor > 0 ? '+' : '') + formatAmount({ amountMinor, currency }, locale);
  }

  // Rounding the running sum, not each part, leaves no remainder and changes no part's sign.
  const afterPurchasesMinor = roundAmount(purchasesMinor);
  const afterDisposalsMinor = roundAmount(purchasesMinor + disposalsMinor);
  const roundedTotalMinor = roundAmount(totalChangeMinor);
  const startValueMinor = roundAmount(endValue.amountMinor) - roundedTotalMinor;
  return {
    startValue: formatEstimate({ amountMinor: startValueMinor, currency }, locale),
    endValue: formatEstimate(endValue, locale),
    totalChange: formatChange(roundedTotalMinor),
    purchases: formatChange(afterPurchasesMinor),
    disposals: formatChange(afterDisposalsMinor - afterPurchasesMinor),
    revaluation: formatChange(roundedTotalMinor - afterDisposalsMinor),
  };
}

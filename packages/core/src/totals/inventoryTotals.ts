import { convertToEpochDay, type CalendarDate } from '../dates';
import { isActiveAsset, type Asset, type PricedAsset } from '../inventory';
import { createValueFunction } from '../valuation';
import { sumMoney, type CurrencyConversion, type MoneyTotal } from './moneyTotal';

export type InventoryTotals = { value: MoneyTotal; paid: MoneyTotal; assetCount: number };

/** Returns the price of the whole quantity, in minor units of the asset's currency. */
export function calculateAmountPaid(
  asset: Pick<PricedAsset, 'unitPriceMinor' | 'quantity'>,
): number {
  return asset.unitPriceMinor * asset.quantity;
}

/** Totals the `active` assets among `assets`. */
export function calculateInventoryTotals(
  assets: readonly Asset[],
  valuationDate: CalendarDate,
  conversion: CurrencyConversion,
): InventoryTotals {
  const activeAssets = assets.filter(isActiveAsset);
  const epochDay = convertToEpochDay(valuationDate);
  return {
    value: sumMoney(
      activeAssets,
      (asset) => createValueFunction(asset)(epochDay).totalValueMinor,
      conversion,
    ),
    paid: sumMoney(activeAssets, calculateAmountPaid, conversion),
    assetCount: activeAssets.length,
  };
}

import { isSoldAsset, type Asset, type SoldAsset } from '../inventory';
import { calculateAmountPaid } from './inventoryTotals';
import { sumMoney, type CurrencyConversion, type MoneyTotal } from './moneyTotal';

export type SalesTotals = {
  received: MoneyTotal;
  paid: MoneyTotal;
  gain: MoneyTotal;
  saleCount: number;
};

/** Returns minor units of the asset's currency; a loss is negative. */
export function calculateGain(
  sale: Pick<SoldAsset, 'saleTotalMinor' | 'unitPriceMinor' | 'quantity'>,
): number {
  return sale.saleTotalMinor - calculateAmountPaid(sale);
}

/** Totals the `sold` assets among `assets`. */
export function calculateSalesTotals(
  assets: readonly Asset[],
  conversion: CurrencyConversion,
): SalesTotals {
  const soldAssets = assets.filter(isSoldAsset);
  const received = sumMoney(soldAssets, (asset) => asset.saleTotalMinor, conversion);
  const paid = sumMoney(soldAssets, calculateAmountPaid, conversion);
  // The difference of the two converted sums, so that the three figures agree after rounding.
  const gain = {
    ...sumMoney(soldAssets, calculateGain, conversion),
    amountMinor: received.amountMinor - paid.amountMinor,
  };
  return { received, paid, gain, saleCount: soldAssets.length };
}

import { addDays, convertToEpochDay, type CalendarDate } from '../dates';
import { isAcceptedAsset, type Asset } from '../inventory';
import { convertCurrency, type Money } from '../money';
import {
  calculateAmountPaid,
  calculateValueChange,
  listHoldings,
  type CurrencyConversion,
  type Holding,
  type InventoryHistory,
} from '../totals';
import type { AssetValue, ValueBasis } from '../valuation';
import type { AssetValueChange, Recap, RecapAssetList, RecapWeek } from './recap';

const MAX_LISTED_ASSET_COUNT = 10;
const MAX_LISTED_CHANGE_COUNT = 5;

/**
 * Sorts by absolute amount in the home currency; an amount without an exchange rate is last. Ties
 * are sorted by asset ID, so that the result does not depend on the order of `items`.
 */
function sortByLargestAmount<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => Money & { assetId: string },
  { homeCurrency, exchangeRates }: CurrencyConversion,
): Item[] {
  return items
    .map((item) => {
      const amount = getAmount(item);
      const amountMinor = convertCurrency(amount, homeCurrency, exchangeRates) ?? 0;
      return { item, assetId: amount.assetId, magnitude: Math.abs(amountMinor) };
    })
    .sort(
      (first, second) =>
        second.magnitude - first.magnitude || (first.assetId < second.assetId ? -1 : 1),
    )
    .map(({ item }) => item);
}

function createAssetList(
  holdings: readonly Holding[],
  conversion: CurrencyConversion,
): RecapAssetList {
  const sortedHoldings = sortByLargestAmount(
    holdings,
    ({ asset, currency }) => ({
      assetId: asset.id,
      amountMinor: calculateAmountPaid(asset),
      currency,
    }),
    conversion,
  );
  return {
    assetIds: sortedHoldings.slice(0, MAX_LISTED_ASSET_COUNT).map(({ asset }) => asset.id),
    assetCount: holdings.length,
  };
}

/** A market price above the depreciated value is the basis of a value, but it changes nothing. */
function findChangeCause(startValue: AssetValue, endValue: AssetValue): ValueBasis {
  const overriddenValue = [endValue, startValue].find(
    ({ unitValueMinor, depreciatedValueMinor }) => unitValueMinor !== depreciatedValueMinor,
  );
  return overriddenValue?.basis ?? 'depreciation';
}

function calculateAssetValueChange(
  holding: Holding,
  baselineDay: number,
  endDay: number,
): AssetValueChange {
  const startValue = holding.calculateValue(baselineDay);
  const endValue = holding.calculateValue(endDay);
  return {
    assetId: holding.asset.id,
    currency: holding.currency,
    endValueMinor: endValue.totalValueMinor,
    changeMinor: endValue.totalValueMinor - startValue.totalValueMinor,
    cause: findChangeCause(startValue, endValue),
  };
}

export function calculateRecap(
  history: InventoryHistory,
  { weekStart, weekEnd }: RecapWeek,
  conversion: CurrencyConversion,
): Recap {
  const baselineDate = addDays(weekStart, -1);
  const baselineDay = convertToEpochDay(baselineDate);
  const endDay = convertToEpochDay(weekEnd);
  const isInWeek = (epochDay: number): boolean => baselineDay < epochDay && epochDay <= endDay;
  const holdings = listHoldings(history);

  const purchasedHoldings = holdings.filter(({ purchaseDay }) => isInWeek(purchaseDay));
  const disposedHoldings = holdings.filter(({ disposalDay }) => isInWeek(disposalDay));
  const valueChanges = holdings
    .filter(({ purchaseDay, disposalDay }) => purchaseDay <= baselineDay && endDay < disposalDay)
    .map((holding) => calculateAssetValueChange(holding, baselineDay, endDay))
    .filter(({ changeMinor }) => changeMinor !== 0);

  return {
    id: weekStart,
    weekStart,
    weekEnd,
    change: calculateValueChange(history, { baselineDate, endDate: weekEnd }, conversion),
    purchases: createAssetList(purchasedHoldings, conversion),
    disposals: createAssetList(disposedHoldings, conversion),
    biggestChanges: sortByLargestAmount(
      valueChanges,
      ({ assetId, changeMinor, currency }) => ({ assetId, amountMinor: changeMinor, currency }),
      conversion,
    ).slice(0, MAX_LISTED_CHANGE_COUNT),
  };
}

/** A week that ended before the first purchase has no recap. */
export function hasPurchaseUntil(assets: readonly Asset[], date: CalendarDate): boolean {
  return assets.some((asset) => isAcceptedAsset(asset) && asset.purchaseDate <= date);
}

import { selectTopItems } from '../collections';
import { addDays, convertToEpochDay, type CalendarDate } from '../dates';
import { isAcceptedAsset, type Asset } from '../inventory';
import { convertCurrency } from '../money';
import { compareText } from '../text';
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
 * Returns the `count` items with the largest absolute amounts in the home currency. An amount
 * without an exchange rate is last, and ties are ordered by asset ID.
 */
function selectLargestItems<Item extends { assetId: string; currency: string }>(
  items: readonly Item[],
  count: number,
  getAmountMinor: (item: Item) => number,
  { homeCurrency, exchangeRates }: CurrencyConversion,
): Item[] {
  const candidates = items.map((item) => {
    const amount = { amountMinor: getAmountMinor(item), currency: item.currency };
    return { item, magnitude: Math.abs(convertCurrency(amount, homeCurrency, exchangeRates) ?? 0) };
  });
  return selectTopItems(
    candidates,
    count,
    (first, second) =>
      second.magnitude - first.magnitude || compareText(first.item.assetId, second.item.assetId),
  ).map(({ item }) => item);
}

function createAssetList(
  holdings: readonly Holding[],
  conversion: CurrencyConversion,
): RecapAssetList {
  const largestHoldings = selectLargestItems(
    holdings.map(({ asset, currency }) => ({ assetId: asset.id, currency, asset })),
    MAX_LISTED_ASSET_COUNT,
    ({ asset }) => calculateAmountPaid(asset),
    conversion,
  );
  return { assetIds: largestHoldings.map(({ assetId }) => assetId), assetCount: holdings.length };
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
    change: calculateValueChange(holdings, { baselineDate, endDate: weekEnd }, conversion),
    purchases: createAssetList(purchasedHoldings, conversion),
    disposals: createAssetList(disposedHoldings, conversion),
    biggestChanges: selectLargestItems(
      valueChanges,
      MAX_LISTED_CHANGE_COUNT,
      ({ changeMinor }) => changeMinor,
      conversion,
    ),
  };
}

/** A week that ended before the first purchase has no recap. */
export function hasPurchaseUntil(assets: readonly Asset[], date: CalendarDate): boolean {
  return assets.some((asset) => isAcceptedAsset(asset) && asset.purchaseDate <= date);
}

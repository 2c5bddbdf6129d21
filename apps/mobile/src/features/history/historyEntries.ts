import {
  compareText,
  getIntervalStart,
  groupBy,
  isRemovedAsset,
  isSoldAsset,
  type Asset,
  type CalendarDate,
  type RemovedAsset,
  type SoldAsset,
} from '@inventory/core';

export type DisposedAsset = SoldAsset | RemovedAsset;

type Disposal = { asset: DisposedAsset; date: CalendarDate };

export type HistoryEntry =
  | { type: 'month'; key: string; date: CalendarDate }
  | ({ type: 'asset'; key: string; isFirst: boolean; isLast: boolean } & Disposal);

function compareNewestFirst(first: Disposal, second: Disposal): number {
  return compareText(second.date, first.date) || compareText(first.asset.name, second.asset.name);
}

function listMonthEntries(
  monthStart: CalendarDate,
  disposals: readonly Disposal[],
): HistoryEntry[] {
  const assetEntries = disposals.map(({ asset, date }, index): HistoryEntry => ({
    type: 'asset',
    key: asset.id,
    asset,
    date,
    isFirst: index === 0,
    isLast: index === disposals.length - 1,
  }));
  return [{ type: 'month', key: monthStart, date: monthStart }, ...assetEntries];
}

/** Returns the sold and removed `assets`, newest first, with a heading before each month. */
export function listHistoryEntries(assets: readonly Asset[]): HistoryEntry[] {
  const disposals: Disposal[] = [
    ...assets.filter(isSoldAsset).map((asset) => ({ asset, date: asset.saleDate })),
    ...assets.filter(isRemovedAsset).map((asset) => ({ asset, date: asset.removalDate })),
  ].sort(compareNewestFirst);
  const disposalsByMonth = groupBy(disposals, ({ date }) => getIntervalStart(date, 'month'));
  return [...disposalsByMonth].flatMap(([monthStart, monthDisposals]) =>
    listMonthEntries(monthStart, monthDisposals),
  );
}

import type { CalendarDate } from '../dates';
import type { Asset } from './asset';

/** The valuation inputs of an asset that change over time. */
export type ValueOverrides = Pick<
  Asset,
  'manualValueMinor' | 'marketPriceMinor' | 'marketPriceDate'
>;

/** The overrides of one asset from `date` until its next snapshot. At most one exists per day. */
export type Snapshot = ValueOverrides & { id: string; assetId: string; date: CalendarDate };

export function createSnapshot(
  assetId: string,
  date: CalendarDate,
  overrides: ValueOverrides,
): Snapshot {
  const { manualValueMinor, marketPriceMinor, marketPriceDate } = overrides;
  return {
    id: `${assetId}:${date}`,
    assetId,
    date,
    manualValueMinor,
    marketPriceMinor,
    marketPriceDate,
  };
}

export function hasEqualOverrides(first: ValueOverrides, second: ValueOverrides): boolean {
  return (
    first.manualValueMinor === second.manualValueMinor &&
    first.marketPriceMinor === second.marketPriceMinor &&
    first.marketPriceDate === second.marketPriceDate
  );
}

import { convertToEpochDay } from '../dates';
import type { Snapshot, ValueOverrides } from '../inventory';
import { createValueFunction, type ValuationInput, type ValueFunction } from './assetValue';

const NO_OVERRIDES: ValueOverrides = {
  manualValueMinor: null,
  marketPriceMinor: null,
  marketPriceDate: null,
};

/**
 * Returns a function that values `asset` with the latest snapshot on or before each day.
 * @param snapshots - The snapshots of `asset`, in any order.
 */
export function createHistoricalValueFunction(
  asset: ValuationInput,
  snapshots: readonly Snapshot[] = [],
): ValueFunction {
  const calculateInitialValue = createValueFunction(asset, NO_OVERRIDES);
  if (snapshots.length === 0) {
    return calculateInitialValue;
  }
  const periodsNewestFirst = snapshots
    .map((snapshot) => ({
      startDay: convertToEpochDay(snapshot.date),
      calculateValue: createValueFunction(asset, snapshot),
    }))
    .sort((first, second) => second.startDay - first.startDay);

  return (epochDay) => {
    const period = periodsNewestFirst.find(({ startDay }) => startDay <= epochDay);
    return period ? period.calculateValue(epochDay) : calculateInitialValue(epochDay);
  };
}

import { convertToEpochDay, type CalendarDate } from '../dates';
import { calculateOwnedValue, type Holding } from './holdings';
import { calculateAmountPaid } from './inventoryTotals';
import { sumMoney, type CurrencyConversion, type MoneyTotal } from './moneyTotal';

/** `totalChangeMinor` = `purchasesMinor` + `disposalsMinor` + `revaluationMinor`, in the home currency. */
export type ValueChange = {
  endValue: MoneyTotal;
  totalChangeMinor: number;
  /** The amount paid for assets purchased in the period. */
  purchasesMinor: number;
  /** The negated value of assets sold or removed in the period, each on its disposal date. */
  disposalsMinor: number;
  /** Depreciation, and changes of market prices and manual values. */
  revaluationMinor: number;
};

/** Explains the change in total value from the end of `baselineDate` to the end of `endDate`. */
export function calculateValueChange(
  holdings: readonly Holding[],
  { baselineDate, endDate }: { baselineDate: CalendarDate; endDate: CalendarDate },
  conversion: CurrencyConversion,
): ValueChange {
  const baselineDay = convertToEpochDay(baselineDate);
  const endDay = convertToEpochDay(endDate);
  const isInPeriod = (epochDay: number): boolean => baselineDay < epochDay && epochDay <= endDay;

  const baselineValue = sumMoney(
    holdings,
    (holding) => calculateOwnedValue(holding, baselineDay),
    conversion,
  );
  const endValue = sumMoney(
    holdings,
    (holding) => calculateOwnedValue(holding, endDay),
    conversion,
  );
  const purchases = sumMoney(
    holdings.filter((holding) => isInPeriod(holding.purchaseDay)),
    (holding) => calculateAmountPaid(holding.asset),
    conversion,
  );
  const disposals = sumMoney(
    holdings.filter((holding) => isInPeriod(holding.disposalDay)),
    (holding) => -holding.calculateValue(holding.disposalDay).totalValueMinor,
    conversion,
  );

  const totalChangeMinor = endValue.amountMinor - baselineValue.amountMinor;
  return {
    endValue,
    totalChangeMinor,
    purchasesMinor: purchases.amountMinor,
    disposalsMinor: disposals.amountMinor,
    revaluationMinor: totalChangeMinor - purchases.amountMinor - disposals.amountMinor,
  };
}

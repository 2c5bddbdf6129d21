import { groupBy } from '../collections';
import { convertToEpochDay, type CalendarDate } from '../dates';
import { calculateOwnedValue, listHoldings, type Holding, type InventoryHistory } from './holdings';
import { sumMoney, type CurrencyConversion } from './moneyTotal';

export type ValuePoint = { date: CalendarDate; valueMinor: number };

function sumOwnedValues(holdings: readonly Holding[], epochDay: number): number {
  let sumMinor = 0;
  for (const holding of holdings) {
    sumMinor += calculateOwnedValue(holding, epochDay);
  }
  return sumMinor;
}

/** Returns the value, in the home currency, of everything that was owned on each of `dates`. */
export function calculateValueSeries(
  history: InventoryHistory,
  dates: readonly CalendarDate[],
  conversion: CurrencyConversion,
): ValuePoint[] {
  const holdingsByCurrency = groupBy(listHoldings(history), (holding) => holding.currency);
  const currencyGroups = Array.from(holdingsByCurrency, ([currency, holdings]) => ({
    currency,
    holdings,
  }));
  return dates.map((date) => {
    const epochDay = convertToEpochDay(date);
    const total = sumMoney(
      currencyGroups,
      ({ holdings }) => sumOwnedValues(holdings, epochDay),
      conversion,
    );
    return { date, valueMinor: total.amountMinor };
  });
}

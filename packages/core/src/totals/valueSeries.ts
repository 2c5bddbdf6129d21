import { groupBy } from '../collections';
import { convertToEpochDay, type CalendarDate } from '../dates';
import { sumOwnedValues, type Holding } from './holdings';
import { sumMoney, type CurrencyConversion } from './moneyTotal';

export type ValuePoint = { date: CalendarDate; valueMinor: number };

/** Returns the value, in the home currency, of everything that was owned on each of `dates`. */
export function calculateValueSeries(
  holdings: readonly Holding[],
  dates: readonly CalendarDate[],
  conversion: CurrencyConversion,
): ValuePoint[] {
  const holdingsByCurrency = groupBy(holdings, (holding) => holding.currency);
  const currencyGroups = Array.from(holdingsByCurrency, ([currency, groupHoldings]) => ({
    currency,
    groupHoldings,
  }));
  return dates.map((date) => {
    const epochDay = convertToEpochDay(date);
    const total = sumMoney(
      currencyGroups,
      ({ groupHoldings }) => sumOwnedValues(groupHoldings, epochDay),
      conversion,
    );
    return { date, valueMinor: total.amountMinor };
  });
}

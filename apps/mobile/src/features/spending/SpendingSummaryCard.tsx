import {
  calculateSpendingTimeline,
  sumSpending,
  type CalendarDate,
  type PricedAsset,
  type SpendingFilter,
  type SpendingPeriod,
} from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { BarChart, Card } from '../../components';
import { useFormatters } from '../../formatting';
import { useCurrencyConversion } from '../../sync';
import { formatFilterLabel } from './formatFilterLabel';
import { SpendingTotal } from './SpendingTotal';

type SpendingSummaryCardProps = {
  periodAssets: readonly PricedAsset[];
  period: SpendingPeriod;
  today: CalendarDate;
  onSelect: (filter: SpendingFilter) => void;
};

export function SpendingSummaryCard({
  periodAssets,
  period,
  today,
  onSelect,
}: SpendingSummaryCardProps): ReactElement {
  const formatters = useFormatters();
  const { formatCount, formatDate, formatPrice } = formatters;
  const conversion = useCurrencyConversion();
  const total = useMemo(() => sumSpending(periodAssets, conversion), [periodAssets, conversion]);
  const { unit, intervals } = useMemo(
    () => calculateSpendingTimeline(periodAssets, period, today, conversion),
    [periodAssets, period, today, conversion],
  );

  const bars = intervals.map((interval) => {
    const filter: SpendingFilter = { type: 'interval', unit, startDate: interval.key };
    return {
      filter,
      hasAssets: interval.assets.length > 0,
      label: formatFilterLabel(filter, formatters),
      axisLabel: formatDate(interval.key, period === 12 ? 'narrowMonth' : unit),
      value: interval.total.amountMinor,
      valueText: formatPrice(interval.total),
    };
  });

  function selectBar(index: number): void {
    const bar = bars[index];
    if (bar?.hasAssets) {
      onSelect(bar.filter);
    }
  }

  return (
    <Card>
      <SpendingTotal label={`Spent on ${formatCount(periodAssets.length, 'item')}`} total={total} />
      <BarChart title={`Spending by ${unit}`} bars={bars} onSelect={selectBar} />
    </Card>
  );
}

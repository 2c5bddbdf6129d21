import { sumSpending, type Asset, type CurrencyConversion } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { Card, DonutChart, MoneyTotalNote, SectionHeader } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useAppTheme } from '../../theme';
import { listSpendingSlices } from './spendingSlices';

type SpendingSectionProps = { assets: readonly Asset[]; conversion: CurrencyConversion };

export function SpendingSection({ assets, conversion }: SpendingSectionProps): ReactElement | null {
  const navigation = useRootNavigation();
  const { colors, categoryColors } = useAppTheme();
  const { formatCompactAmount, formatEstimate } = useFormatters();
  const total = useMemo(() => sumSpending(assets, conversion), [assets, conversion]);
  const slices = useMemo(() => listSpendingSlices(assets, conversion), [assets, conversion]);

  if (slices.length === 0 && total.unconverted.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Where your money went"
        action={{ label: 'See all', onPress: () => navigation.navigate('Spending') }}
      />
      <Card>
        <DonutChart
          title="Spending by category"
          slices={slices.map(({ category, label, amountMinor }) => ({
            label,
            value: amountMinor,
            valueText: formatEstimate({ amountMinor, currency: total.currency }),
            hexColor: category ? categoryColors[category] : colors.outlineStrong,
          }))}
          centerValue={formatCompactAmount(total)}
          centerLabel="spent"
        />
        <MoneyTotalNote total={total} />
      </Card>
    </>
  );
}

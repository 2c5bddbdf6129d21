import type { SpendingFilter, SpendingGroup } from '@inventory/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { CategoryTile, IconTile, ItemRow, MoneyTotalNote, ProgressBar } from '../../components';
import { useFormatters } from '../../formatting';
import { useAppTheme } from '../../theme';
import { formatFilterLabel } from './formatFilterLabel';

function FilterTile({ filter }: { filter: SpendingFilter }): ReactElement {
  if (filter.type === 'category') {
    return <CategoryTile category={filter.category} />;
  }
  return <IconTile icon={filter.type === 'merchant' ? Store : Calendar} size="medium" />;
}

type SpendingRowProps = {
  group: SpendingGroup<SpendingFilter>;
  /** The amount that fills the bar. */
  maxAmountMinor: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
};

export function SpendingRow({
  group: { key: filter, total },
  maxAmountMinor,
  ...rowProps
}: SpendingRowProps): ReactElement {
  const { categoryColors } = useAppTheme();
  const formatters = useFormatters();
  const label = formatFilterLabel(filter, formatters);

  return (
    <ItemRow
      {...rowProps}
      leading={<FilterTile filter={filter} />}
      name={label}
      amount={formatters.formatPrice(total)}
      footer={
        <>
          <ProgressBar
            fraction={total.amountMinor / maxAmountMinor}
            hexColor={filter.type === 'category' ? categoryColors[filter.category] : undefined}
            accessibilityLabel={`${label}, compared with the largest amount`}
          />
          <MoneyTotalNote total={total} />
        </>
      }
    />
  );
}

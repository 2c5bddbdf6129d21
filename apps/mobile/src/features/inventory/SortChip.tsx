import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { Chip, OptionSheet, useSheet } from '../../components';
import { SORT_ORDERS, type SortOrder } from './inventorySort';

const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  highest_value: 'Highest value',
  lowest_value: 'Lowest value',
  newest: 'Newest first',
  oldest: 'Oldest first',
  name: 'Name A–Z',
};

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: SORT_ORDER_LABELS[value] }));

type SortChipProps = { value: SortOrder; onChange: (sortOrder: SortOrder) => void };

export function SortChip({ value, onChange }: SortChipProps): ReactElement {
  const sheet = useSheet();
  const label = SORT_ORDER_LABELS[value];
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Sort by, ${label}`}
        icon={ArrowDownUp}
        isSelected
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Sort by"
        options={SORT_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

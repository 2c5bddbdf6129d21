import type { MoneyTotal } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeadlineAmount, MoneyTotalNote, Text } from '../../components';
import { useFormatters } from '../../formatting';

type SpendingTotalProps = { label: string; total: MoneyTotal };

export function SpendingTotal({ label, total }: SpendingTotalProps): ReactElement {
  const { formatPrice } = useFormatters();
  const amountText = formatPrice(total);

  return (
    <View>
      <Text weight="medium" color="textSecondary">
        {label}
      </Text>
      <HeadlineAmount accessibilityLabel={`Total spent, ${amountText}`}>
        {amountText}
      </HeadlineAmount>
      <MoneyTotalNote total={total} />
    </View>
  );
}

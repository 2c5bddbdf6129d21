import { sumSpending, type Asset } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeadlineAmount, MoneyTotalNote, Text } from '../../components';
import { useFormatters } from '../../formatting';
import { useCurrencyConversion } from '../../sync';

type SpendingTotalProps = { label: string; assets: readonly Asset[] };

export function SpendingTotal({ label, assets }: SpendingTotalProps): ReactElement {
  const { formatPrice } = useFormatters();
  const conversion = useCurrencyConversion();
  const total = useMemo(() => sumSpending(assets, conversion), [assets, conversion]);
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

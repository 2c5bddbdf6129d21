import type { SalesTotals } from '@inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountHeading, Card, Divider, MoneyTotalNote } from '../../components';
import { useFormatters } from '../../formatting';
import { GainStats } from '../disposal/GainStats';

export function SalesSummaryCard({ received, paid, gain, saleCount }: SalesTotals): ReactElement {
  const { formatCount, formatPrice } = useFormatters();
  return (
    <Card>
      <View>
        <AmountHeading
          label={`Total from ${formatCount(saleCount, 'sale')}`}
          amount={formatPrice(received)}
        />
        <MoneyTotalNote total={received} />
      </View>
      <Divider />
      <GainStats paid={paid} gain={gain} />
      {paid.unconverted.map((unconvertedPaid) => {
        const { currency } = unconvertedPaid;
        const unconvertedGain = gain.unconverted.find((amount) => amount.currency === currency);
        return (
          unconvertedGain && (
            <GainStats key={currency} paid={unconvertedPaid} gain={unconvertedGain} />
          )
        );
      })}
    </Card>
  );
}

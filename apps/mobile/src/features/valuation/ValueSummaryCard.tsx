import { calculateAssetValue, type CalendarDate, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { Badge, Card, Divider } from '../../components';
import { useFormatters } from '../../formatting';
import { AmountHeading } from '../asset/AmountHeading';
import { explainValue, VALUE_BASIS_LABELS } from './describeValue';
import { ValueStats } from './ValueStats';

type ValueSummaryCardProps = { asset: PricedAsset; today: CalendarDate };

export function ValueSummaryCard({ asset, today }: ValueSummaryCardProps): ReactElement {
  const { formatEstimate } = useFormatters();
  const value = calculateAssetValue(asset, today);
  return (
    <Card>
      <AmountHeading
        label={asset.name}
        badge={<Badge label={VALUE_BASIS_LABELS[value.basis]} />}
        amount={formatEstimate({ amountMinor: value.totalValueMinor, currency: asset.currency })}
        caption={explainValue(asset, value)}
      />
      <Divider />
      <ValueStats asset={asset} today={today} />
    </Card>
  );
}

import { calculateAssetValue, type CalendarDate, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { AmountHeading, Badge, Card, Divider } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { describeUnitValue, describeValueBasis, explainValue } from './describeValue';
import { ValueStats } from './ValueStats';

type ValueSummaryCardProps = { asset: PricedAsset; today: CalendarDate };

export function ValueSummaryCard({ asset, today }: ValueSummaryCardProps): ReactElement {
  const formatters = useFormatters();
  const value = calculateAssetValue(asset, today);
  return (
    <Card>
      <AmountHeading
        label={asset.name}
        badge={<Badge label={describeValueBasis(asset, value)} />}
        amount={formatters.formatEstimate({
          amountMinor: value.totalValueMinor,
          currency: asset.currency,
        })}
        caption={joinDetails(
          describeUnitValue(asset, value, formatters),
          explainValue(asset, value),
        )}
      />
      <Divider />
      <ValueStats asset={asset} today={today} />
    </Card>
  );
}

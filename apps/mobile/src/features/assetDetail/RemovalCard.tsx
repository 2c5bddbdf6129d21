import {
  calculateAmountPaid,
  convertToEpochDay,
  createHistoricalValueFunction,
  REMOVAL_REASON_LABELS,
  type RemovedAsset,
  type Snapshot,
} from '@inventory/core';
import type { ReactElement } from 'react';
import { AmountHeading, Badge, Card, Divider, StatRow } from '../../components';
import { useFormatters } from '../../formatting';
import { ICON_BY_REMOVAL_REASON } from '../disposal/removalIcons';

type RemovalCardProps = { asset: RemovedAsset; snapshots: readonly Snapshot[] };

export function RemovalCard({ asset, snapshots }: RemovalCardProps): ReactElement {
  const { formatDate, formatEstimate, formatPrice } = useFormatters();
  const { currency, removalDate, removalReason } = asset;
  const reasonLabel = REMOVAL_REASON_LABELS[removalReason];
  const calculateValue = createHistoricalValueFunction(asset, snapshots);
  const { totalValueMinor } = calculateValue(convertToEpochDay(removalDate));
  const paidMinor = calculateAmountPaid(asset);

  return (
    <Card>
      <AmountHeading
        label="Worth at the time"
        badge={
          <Badge icon={ICON_BY_REMOVAL_REASON[removalReason]} tone="warning" label={reasonLabel} />
        }
        amount={formatEstimate({ amountMinor: totalValueMinor, currency })}
      />
      <Divider />
      <StatRow
        stats={[
          { label: 'You paid', value: formatPrice({ amountMinor: paidMinor, currency }) },
          { label: `${reasonLabel} on`, value: formatDate(removalDate) },
        ]}
      />
    </Card>
  );
}

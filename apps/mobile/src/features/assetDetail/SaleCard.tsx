import { calculateAmountPaid, calculateGain, type SoldAsset } from '@inventory/core';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { AmountHeading, Badge, Card, DetailRow, Divider, ListGroup } from '../../components';
import { useFormatters } from '../../formatting';
import { GainStats } from '../disposal/GainStats';

export function SaleCard({ asset }: { asset: SoldAsset }): ReactElement {
  const { formatDate, formatPrice } = useFormatters();
  const { currency, quantity, buyerNote } = asset;
  return (
    <>
      <Card>
        <AmountHeading
          label={quantity > 1 ? `Sold ${quantity} for` : 'Sold for'}
          badge={<Badge icon={Tag} tone="positive" label={formatDate(asset.saleDate)} />}
          amount={formatPrice({ amountMinor: asset.saleTotalMinor, currency })}
        />
        <Divider />
        <GainStats
          paid={{ amountMinor: calculateAmountPaid(asset), currency }}
          gain={{ amountMinor: calculateGain(asset), currency }}
        />
      </Card>
      {buyerNote !== null && (
        <ListGroup>
          <DetailRow label="Buyer note" value={buyerNote} />
        </ListGroup>
      )}
    </>
  );
}

import type { Asset, CalendarDate } from '@inventory/core';
import type { ReactElement } from 'react';
import { DetailRow } from '../../components';
import { useFormatters } from '../../formatting';
import { describeRoughAge } from './describeAge';

type PurchaseDateRowProps = { label: string; asset: Asset; today: CalendarDate };

export function PurchaseDateRow({
  label,
  asset,
  today,
}: PurchaseDateRowProps): ReactElement | null {
  const { formatDate } = useFormatters();
  const { purchaseDate } = asset;
  if (purchaseDate === null) {
    return null;
  }
  const value = asset.isPurchaseDateEstimated
    ? describeRoughAge(purchaseDate, today)
    : formatDate(purchaseDate);
  return <DetailRow label={label} value={value} />;
}

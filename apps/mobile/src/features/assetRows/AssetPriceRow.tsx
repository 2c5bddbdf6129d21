import { calculateAmountPaid, REMOVAL_REASON_LABELS, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { useFormatters, type Formatters } from '../../formatting';
import { AssetRow, type AssetRowProps } from './AssetRow';

function formatPriceCaption(asset: PricedAsset, { formatPrice }: Formatters): string | undefined {
  const { status, removalReason, quantity, unitPriceMinor, currency } = asset;
  if (status === 'sold') {
    return 'Sold';
  }
  if (removalReason !== null) {
    return REMOVAL_REASON_LABELS[removalReason];
  }
  if (quantity > 1) {
    return `${quantity} × ${formatPrice({ amountMinor: unitPriceMinor, currency })}`;
  }
  return undefined;
}

/** An AssetRow with the amount that was paid. */
export function AssetPriceRow(props: AssetRowProps): ReactElement {
  const { asset } = props;
  const formatters = useFormatters();
  const amountPaid = { amountMinor: calculateAmountPaid(asset), currency: asset.currency };
  return (
    <AssetRow
      amount={formatters.formatPrice(amountPaid)}
      amountCaption={formatPriceCaption(asset, formatters)}
      {...props}
    />
  );
}

import { VALUE_BASIS_LABELS, type AssetValueChange, type PricedAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { useFormatters } from '../../formatting';
import { AssetRow } from '../assetRows/AssetRow';

type ValueChangeRowProps = { asset: PricedAsset; change: AssetValueChange };

export function ValueChangeRow({ asset, change }: ValueChangeRowProps): ReactElement {
  const { formatEstimate, formatSignedEstimate } = useFormatters();
  const { currency, endValueMinor, changeMinor, cause } = change;
  return (
    <AssetRow
      asset={asset}
      purchase={undefined}
      subtitle={VALUE_BASIS_LABELS[cause]}
      amount={formatEstimate({ amountMinor: endValueMinor, currency })}
      amountCaption={formatSignedEstimate({ amountMinor: changeMinor, currency })}
      amountCaptionColor={changeMinor > 0 ? 'positive' : 'textSecondary'}
    />
  );
}

import type { PricedAsset, Purchase } from '@inventory/core';
import type { ComponentProps, ReactElement } from 'react';
import { ItemRow } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { AssetThumbnail } from './AssetThumbnail';

export type AssetRowProps = Omit<ComponentProps<typeof ItemRow>, 'leading' | 'name'> & {
  asset: PricedAsset;
  /** Undefined while a sync has delivered the asset but not its purchase. */
  purchase: Purchase | undefined;
};

/** An ItemRow that by default shows the shop and the purchase date, and opens the asset. */
export function AssetRow({ asset, purchase, ...rowProps }: AssetRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { formatDate } = useFormatters();
  const dateText = asset.isPurchaseDateEstimated
    ? `About ${formatDate(asset.purchaseDate, 'year')}`
    : formatDate(asset.purchaseDate);

  return (
    <ItemRow
      leading={<AssetThumbnail asset={asset} />}
      name={asset.name}
      subtitle={purchase?.merchant ?? undefined}
      subtitleSuffix={rowProps.subtitle === undefined ? dateText : undefined}
      onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
      {...rowProps}
    />
  );
}

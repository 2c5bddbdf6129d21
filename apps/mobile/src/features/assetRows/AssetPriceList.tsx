import type { PricedAsset, Purchase } from '@inventory/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useListContentStyle } from '../../components';
import { AssetPriceRow } from './AssetPriceRow';

type AssetPriceListProps = {
  assets: readonly PricedAsset[];
  purchaseById: ReadonlyMap<string, Purchase>;
  header: ReactElement;
};

export function AssetPriceList({
  assets,
  purchaseById,
  header,
}: AssetPriceListProps): ReactElement {
  const contentStyle = useListContentStyle();
  return (
    <FlashList
      data={assets}
      keyExtractor={({ id }) => id}
      renderItem={({ item: asset, index }) => (
        <AssetPriceRow
          asset={asset}
          purchase={purchaseById.get(asset.purchaseId)}
          isFirst={index === 0}
          isLast={index === assets.length - 1}
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}

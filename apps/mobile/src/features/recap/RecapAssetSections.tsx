import {
  isAcceptedAsset,
  isRemovedAsset,
  isSoldAsset,
  type Asset,
  type PricedAsset,
  type Purchase,
  type Recap,
  type RecapAssetList,
} from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { useFormatters } from '../../formatting';
import { AssetPriceRow } from '../assetRows/AssetPriceRow';
import { HistoryRow } from '../history/HistoryRow';
import { RowSection } from './RowSection';
import { ValueChangeRow } from './ValueChangeRow';

type RecapAssetSectionsProps = {
  recap: Recap;
  assets: readonly Asset[];
  purchaseById: ReadonlyMap<string, Purchase>;
};

function countOmittedAssets({ assetCount, assetIds }: RecapAssetList): number {
  return assetCount - assetIds.length;
}

/** Leaves out an asset that was deleted, and a sale that was undone, after the recap was stored. */
export function RecapAssetSections({
  recap: { purchases, disposals, biggestChanges },
  assets,
  purchaseById,
}: RecapAssetSectionsProps): ReactElement {
  const { formatDate } = useFormatters();
  const assetById = useMemo(
    () => new Map(assets.filter(isAcceptedAsset).map((asset) => [asset.id, asset])),
    [assets],
  );

  function findAssets({ assetIds }: RecapAssetList): PricedAsset[] {
    return assetIds.flatMap((assetId) => assetById.get(assetId) ?? []);
  }

  const purchaseRows = findAssets(purchases).map((asset) => {
    const purchase = purchaseById.get(asset.purchaseId);
    const dateText = formatDate(asset.purchaseDate, 'monthDay');
    return (
      <AssetPriceRow key={asset.id} asset={asset} purchase={purchase} subtitleSuffix={dateText} />
    );
  });
  const disposalRows = findAssets(disposals)
    .filter((asset) => isSoldAsset(asset) || isRemovedAsset(asset))
    .map((asset) => {
      const date = isSoldAsset(asset) ? asset.saleDate : asset.removalDate;
      return <HistoryRow key={asset.id} asset={asset} date={date} isFirst={false} isLast={false} />;
    });
  const valueChangeRows = biggestChanges.flatMap((change) => {
    const asset = assetById.get(change.assetId);
    return asset ? <ValueChangeRow key={asset.id} asset={asset} change={change} /> : [];
  });

  return (
    <>
      <RowSection title="New this week" omittedRowCount={countOmittedAssets(purchases)}>
        {purchaseRows}
      </RowSection>
      <RowSection title="Sold or removed" omittedRowCount={countOmittedAssets(disposals)}>
        {disposalRows}
      </RowSection>
      <RowSection title="Biggest changes">{valueChangeRows}</RowSection>
    </>
  );
}

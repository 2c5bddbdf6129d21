import type { Asset } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import { ListGroup, SectionHeader } from '../../components';
import { usePurchaseById } from '../../sync';
import { AssetPriceRow } from '../assetRows/AssetPriceRow';
import { listRecentAssets } from './dashboardFigures';

export function RecentAssetsSection({ assets }: { assets: readonly Asset[] }): ReactElement | null {
  // Only the shop names need the purchases, so the rest of Home does not wait for that table.
  const purchaseById = usePurchaseById().data;
  const recentAssets = useMemo(() => listRecentAssets(assets), [assets]);

  if (recentAssets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Recently added" />
      <ListGroup>
        {recentAssets.map((asset) => (
          <AssetPriceRow
            key={asset.id}
            asset={asset}
            purchase={purchaseById?.get(asset.purchaseId)}
          />
        ))}
      </ListGroup>
    </>
  );
}

import type { Asset, Attachment, Purchase, Snapshot } from '@inventory/core';
import type { ReactElement } from 'react';
import {
  combineQueries,
  useAsset,
  useAttachments,
  usePurchaseById,
  useSnapshots,
} from '../../sync';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';
import { DeletedAssetScreen } from './DeletedAssetScreen';

/** `purchase` is undefined while a sync has delivered the asset but not yet its purchase. */
export type LoadedAsset = {
  asset: Asset;
  purchase: Purchase | undefined;
  snapshots: Snapshot[];
  photos: readonly Attachment[];
};

type AssetLoaderProps = { assetId: string; render: (loadedAsset: LoadedAsset) => ReactElement };

/** Renders the loading, error and deleted states of a screen that shows one asset. */
export function AssetLoader({ assetId, render }: AssetLoaderProps): ReactElement {
  const query = combineQueries({
    asset: useAsset(assetId),
    purchaseById: usePurchaseById(),
    snapshots: useSnapshots(),
    photos: useAttachments(assetId),
  });

  if (query.status !== 'success') {
    return <QueryFallbackScreen subject="this item" query={query} hasSummary />;
  }
  const { asset, purchaseById, snapshots, photos } = query.data;
  if (asset === null || asset.status === 'discarded') {
    return <DeletedAssetScreen />;
  }
  return render({
    asset,
    purchase: purchaseById.get(asset.purchaseId),
    snapshots: snapshots.filter((snapshot) => snapshot.assetId === assetId),
    photos,
  });
}

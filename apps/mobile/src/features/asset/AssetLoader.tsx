import type { Asset, Attachment, Purchase, Snapshot } from '@inventory/core';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import {
  combineQueries,
  useAsset,
  useAttachments,
  usePurchaseById,
  useSnapshots,
} from '../../sync';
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

  if (query.status === 'pending') {
    return (
      <Screen header={<NavigationHeader />}>
        <LoadingState accessibilityLabel="Loading this item" />
      </Screen>
    );
  }
  if (query.status === 'error') {
    return (
      <Screen header={<NavigationHeader />}>
        <ErrorState title="Can’t show this item" onRetry={query.refetch} />
      </Screen>
    );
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

import { isAcceptedAsset, isActiveAsset, isRemovedAsset, isSoldAsset } from '@inventory/core';
import type { ReactElement } from 'react';
import { NavigationHeader, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation';
import { useToday } from '../../session';
import { useSyncNow } from '../../sync';
import { AssetLoader, type LoadedAsset } from '../asset/AssetLoader';
import { ReceiptsCard } from '../attachments/ReceiptsCard';
import { SyncBanners } from '../sync/SyncBanners';
import { AssetActions } from './AssetActions';
import { AssetHeading } from './AssetHeading';
import { DeleteButton } from './DeleteButton';
import { DetailsSection } from './DetailsSection';
import { PendingReviewBanner } from './PendingReviewBanner';
import { ProofSection } from './ProofSection';
import { RemovalCard } from './RemovalCard';
import { RemoveSection } from './RemoveSection';
import { SaleCard } from './SaleCard';
import { ValueCard } from './ValueCard';

function AssetDetail({ asset, purchase, snapshots, photos }: LoadedAsset): ReactElement {
  const today = useToday();
  const syncNow = useSyncNow();
  return (
    <Screen
      header={<NavigationHeader trailing={<DeleteButton asset={asset} />} />}
      footer={isAcceptedAsset(asset) && <AssetActions asset={asset} />}
      onRefresh={syncNow}
    >
      <AssetHeading asset={asset} purchase={purchase} photos={photos} />
      <SyncBanners />
      {asset.status === 'pending_review' && <PendingReviewBanner />}
      {isActiveAsset(asset) && <ValueCard asset={asset} snapshots={snapshots} today={today} />}
      {isSoldAsset(asset) && <SaleCard asset={asset} />}
      {isRemovedAsset(asset) && <RemovalCard asset={asset} snapshots={snapshots} />}
      <ProofSection asset={asset} purchase={purchase} today={today} />
      <ReceiptsCard purchaseId={asset.purchaseId} />
      <DetailsSection asset={asset} today={today} />
      {isAcceptedAsset(asset) && <RemoveSection asset={asset} />}
    </Screen>
  );
}

export function AssetDetailScreen({ route }: RootScreenProps<'AssetDetail'>): ReactElement {
  return (
    <AssetLoader
      assetId={route.params.assetId}
      render={(loadedAsset) => <AssetDetail {...loadedAsset} />}
    />
  );
}

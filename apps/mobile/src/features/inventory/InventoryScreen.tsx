import { isActiveAsset } from '@inventory/core';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState, LargeTitleHeader, LoadingState, Screen } from '../../components';
import { DeferredWhileUnfocused } from '../../navigation';
import {
  combineQueries,
  useAssets,
  useIsFirstSyncPending,
  usePurchaseById,
  useSyncNow,
} from '../../sync';
import { NoItemsState } from '../add/NoItemsState';
import { ReviewBanner } from '../review/ReviewBanner';
import { StatusBanners } from '../sync/StatusBanners';
import { InventoryContent } from './InventoryContent';

function LayoutWithoutList({ children }: { children: ReactNode }): ReactElement {
  const syncNow = useSyncNow();
  return (
    <Screen header={<LargeTitleHeader title="Inventory" />} onRefresh={syncNow}>
      <StatusBanners />
      <ReviewBanner />
      {children}
    </Screen>
  );
}

export function InventoryScreen(): ReactElement {
  const query = combineQueries({ assets: useAssets(), purchaseById: usePurchaseById() });
  const isFirstSyncPending = useIsFirstSyncPending();

  if (query.status === 'error') {
    return (
      <LayoutWithoutList>
        <ErrorState title="Can’t show your items" onRetry={query.refetch} />
      </LayoutWithoutList>
    );
  }
  if (query.status === 'pending' || isFirstSyncPending) {
    return (
      <LayoutWithoutList>
        <LoadingState accessibilityLabel="Loading your items" />
      </LayoutWithoutList>
    );
  }
  if (!query.data.assets.some(isActiveAsset)) {
    return (
      <LayoutWithoutList>
        <NoItemsState />
      </LayoutWithoutList>
    );
  }
  return (
    <DeferredWhileUnfocused>
      <InventoryContent {...query.data} />
    </DeferredWhileUnfocused>
  );
}

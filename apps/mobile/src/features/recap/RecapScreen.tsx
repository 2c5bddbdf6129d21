import { isAcceptedAsset } from '@inventory/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import {
  combineQueries,
  useAssets,
  useIsFirstSyncPending,
  usePurchaseById,
  useRecaps,
  useSnapshots,
} from '../../sync';
import { RecapContent } from './RecapContent';

export function RecapScreen(): ReactElement {
  const isFirstSyncPending = useIsFirstSyncPending();
  const query = combineQueries({
    recaps: useRecaps(),
    assets: useAssets(),
    snapshots: useSnapshots(),
    purchaseById: usePurchaseById(),
  });
  const header = <NavigationHeader title="Weekly recap" />;

  if (query.status === 'pending' || isFirstSyncPending) {
    return (
      <Screen header={header}>
        <LoadingState accessibilityLabel="Loading your recap" />
      </Screen>
    );
  }
  if (query.status === 'error') {
    return (
      <Screen header={header}>
        <ErrorState title="Can’t show your recap" onRetry={query.refetch} />
      </Screen>
    );
  }
  if (!query.data.assets.some(isAcceptedAsset)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CalendarDays}
          title="No recap yet"
          message="Add your first item, and each week you’ll see what you bought, what you sold and how your things changed in value."
        />
      </Screen>
    );
  }
  return <RecapContent {...query.data} />;
}

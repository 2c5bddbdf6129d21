import { isAcceptedAsset } from '@inventory/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { EmptyState, NavigationHeader, Screen } from '../../components';
import {
  combineQueries,
  useAssets,
  useIsFirstSyncPending,
  usePurchaseById,
  useRecaps,
  useSnapshots,
} from '../../sync';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';
import { RecapContent } from './RecapContent';

export function RecapScreen(): ReactElement {
  const isFirstSyncPending = useIsFirstSyncPending();
  const query = combineQueries({
    recaps: useRecaps(),
    assets: useAssets(),
    snapshots: useSnapshots(),
    purchaseById: usePurchaseById(),
  });
  if (query.status !== 'success' || isFirstSyncPending) {
    return <QueryFallbackScreen title="Weekly recap" subject="your recap" query={query} />;
  }
  if (!query.data.assets.some(isAcceptedAsset)) {
    return (
      <Screen header={<NavigationHeader title="Weekly recap" />}>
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

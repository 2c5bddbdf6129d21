import { isAcceptedAsset } from '@inventory/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button, EmptyState, NavigationHeader, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation';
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

export function RecapScreen({ navigation }: RootScreenProps<'Recap'>): ReactElement {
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
          message="Each week, see what you bought and sold, and how your things changed in value."
        >
          <Button
            label="Add your first item"
            variant="tonal"
            onPress={() => navigation.navigate('AssetForm')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <RecapContent {...query.data} />;
}

import { isAcceptedAsset } from '@inventory/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorState, Freeze, LoadingState } from '../../components';
import { useToday } from '../../session';
import {
  combineQueries,
  useAssets,
  useCurrencyConversion,
  useIsFirstSyncPending,
  useSnapshots,
} from '../../sync';
import { Dashboard } from './Dashboard';
import { EmptyHome } from './EmptyHome';
import { HomeHero } from './HomeHero';
import { HomeLayout } from './HomeLayout';

export function HomeScreen(): ReactElement {
  const query = combineQueries({ assets: useAssets(), snapshots: useSnapshots() });
  const isFirstSyncPending = useIsFirstSyncPending();
  const today = useToday();
  const conversion = useCurrencyConversion();
  const isFocused = useIsFocused();

  if (query.status === 'error') {
    return (
      <HomeLayout hero={<HomeHero totalValue={null} />}>
        <ErrorState title="Can’t show your totals" onRetry={query.refetch} />
      </HomeLayout>
    );
  }
  if (query.status === 'pending' || isFirstSyncPending) {
    return (
      <HomeLayout hero={<HomeHero totalValue={null} />}>
        <LoadingState accessibilityLabel="Loading your totals" />
      </HomeLayout>
    );
  }
  // Home stays mounted behind other screens, where an edit must not recalculate its figures.
  return (
    <Freeze isFrozen={!isFocused}>
      {query.data.assets.some(isAcceptedAsset) ? (
        <Dashboard {...query.data} today={today} conversion={conversion} />
      ) : (
        <EmptyHome homeCurrency={conversion.homeCurrency} />
      )}
    </Freeze>
  );
}

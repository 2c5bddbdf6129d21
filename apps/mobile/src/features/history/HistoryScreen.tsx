import Tag from 'lucide-react-native/icons/tag';
import { useMemo, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  LargeTitleHeader,
  LoadingState,
  Screen,
} from '../../components';
import { DeferredWhileUnfocused, useRootNavigation } from '../../navigation';
import { useAssets, useIsFirstSyncPending, useSyncNow, type QueryResult } from '../../sync';
import { SyncBanners } from '../sync/SyncBanners';
import { listHistoryEntries } from './historyEntries';
import { HistoryList } from './HistoryList';

function HistoryPlaceholder({ query }: { query: QueryResult<unknown> }): ReactElement {
  const navigation = useRootNavigation();
  const isFirstSyncPending = useIsFirstSyncPending();

  if (query.status === 'error') {
    return <ErrorState title="Can’t show your history" onRetry={query.refetch} />;
  }
  if (query.status === 'pending' || isFirstSyncPending) {
    return <LoadingState accessibilityLabel="Loading your history" />;
  }
  return (
    <EmptyState
      icon={Tag}
      title="Nothing sold yet"
      message="Items you sell, return, lose or give away show up here, with their proof of purchase."
    >
      <Button
        label="See what you could sell"
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Inventory' })}
      />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactElement {
  const syncNow = useSyncNow();
  const query = useAssets();
  const entries = useMemo(() => listHistoryEntries(query.data ?? []), [query.data]);
  const header = <LargeTitleHeader title="History" />;

  if (query.status !== 'success' || entries.length === 0) {
    return (
      <Screen header={header} onRefresh={syncNow}>
        <SyncBanners />
        <HistoryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <DeferredWhileUnfocused>
        <HistoryList assets={query.data} entries={entries} />
      </DeferredWhileUnfocused>
    </Screen>
  );
}

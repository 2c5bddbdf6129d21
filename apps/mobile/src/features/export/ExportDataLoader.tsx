import type { Asset, ProofSources } from '@inventory/core';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import {
  combineQueries,
  useAssets,
  useAttachmentsByParentId,
  useIsFirstSyncPending,
  usePurchaseById,
} from '../../sync';

export type ExportData = ProofSources & { assets: readonly Asset[] };

type ExportDataLoaderProps = { title: string; children: (data: ExportData) => ReactElement };

/** Renders the loading and error states of both export screens. */
export function ExportDataLoader({ title, children }: ExportDataLoaderProps): ReactElement {
  const query = combineQueries({
    assets: useAssets(),
    purchaseById: usePurchaseById(),
    attachmentsByParentId: useAttachmentsByParentId(),
  });
  const isFirstSyncPending = useIsFirstSyncPending();
  if (query.status === 'success' && !isFirstSyncPending) {
    return children(query.data);
  }
  return (
    <Screen header={<NavigationHeader title={title} />}>
      {query.status === 'error' ? (
        <ErrorState title="Can’t show your items" onRetry={query.refetch} />
      ) : (
        <LoadingState accessibilityLabel="Loading your items" />
      )}
    </Screen>
  );
}

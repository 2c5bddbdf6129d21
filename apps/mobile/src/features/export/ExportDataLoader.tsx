import type { Asset, ProofSources } from '@inventory/core';
import type { ReactElement } from 'react';
import {
  combineQueries,
  useAssets,
  useAttachmentsByParentId,
  useIsFirstSyncPending,
  usePurchaseById,
} from '../../sync';
import { QueryFallbackScreen } from '../sync/QueryFallbackScreen';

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
  return <QueryFallbackScreen title={title} subject="your items" query={query} />;
}

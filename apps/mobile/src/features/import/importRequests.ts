import type {
  FileImport,
  FileImportsResponse,
  ImportOptions,
  ImportPreview,
} from '@inventory/core';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../../session';
import { useIsOffline, useSyncNow } from '../../sync';

const PROCESSING_TIMEOUT_MS = 90_000;
const RECENT_IMPORTS_QUERY_KEY = ['recentImports'];

/** Waits until its screen is focused, so that several edits on another screen cost one request. */
export function useImportPreview(
  importId: string,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['importPreview', importId, options],
    queryFn: ({ signal }) =>
      apiClient.requestJson<ImportPreview>({
        method: 'POST',
        path: `/imports/${importId}/preview`,
        json: options,
        timeoutMs: PROCESSING_TIMEOUT_MS,
        signal,
      }),
    enabled: isFocused && options.mapping.name !== undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useRecentImports(): UseQueryResult<FileImportsResponse> {
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: RECENT_IMPORTS_QUERY_KEY,
    queryFn: ({ signal }) =>
      apiClient.requestJson<FileImportsResponse>({ method: 'GET', path: '/imports', signal }),
    enabled: !isOffline,
  });
}

function useRefreshInventory(): () => Promise<void> {
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return async () => {
    await Promise.all([
      syncNow(),
      queryClient.invalidateQueries({ queryKey: RECENT_IMPORTS_QUERY_KEY }),
    ]);
  };
}

/** The server applies one `importId` once, so a retry after a timeout is safe. */
export function useCommitImport(
  importId: string,
): UseMutationResult<FileImport, Error, ImportOptions> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (options) =>
      apiClient.requestJson<FileImport>({
        method: 'PUT',
        path: `/imports/${importId}`,
        json: options,
        timeoutMs: PROCESSING_TIMEOUT_MS,
      }),
    onSuccess: useRefreshInventory(),
  });
}

export function useUndoImport(importId: string): () => Promise<void> {
  const apiClient = useApiClient();
  const refreshInventory = useRefreshInventory();
  return async () => {
    await apiClient.sendRequest({
      method: 'DELETE',
      path: `/imports/${importId}`,
      timeoutMs: PROCESSING_TIMEOUT_MS,
    });
    await refreshInventory();
  };
}

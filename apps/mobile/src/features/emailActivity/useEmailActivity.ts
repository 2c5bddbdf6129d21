import type { EmailActivityResponse } from '@inventory/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../session';
import { useIsOffline } from '../../sync';

const REFETCH_INTERVAL_MS = 5_000;

/** The activity is not replicated, so it is polled while its screen is visible and online. */
export function useEmailActivity(): UseQueryResult<EmailActivityResponse> {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['emailActivity'],
    queryFn: ({ signal }) =>
      apiClient.requestJson<EmailActivityResponse>({
        method: 'GET',
        path: '/email-activity',
        signal,
      }),
    enabled: isFocused && !isOffline,
    // Without data, each poll would replace the error with the loading state.
    refetchInterval: (query) => (query.state.data ? REFETCH_INTERVAL_MS : false),
  });
}

import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { getApiErrorMessage } from '../../api';
import { Button, showErrorToast } from '../../components';
import { useApiClient } from '../../session';
import { useSyncNow } from '../../sync';

export function SyncNowButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const apiClient = useApiClient();
  const syncNow = useSyncNow();
  const request = useMutation({
    mutationFn: () => apiClient.sendRequest({ method: 'POST', path: '/gmail/sync' }),
    onError: (error) => showErrorToast(getApiErrorMessage(error)),
    onSettled: () => syncNow(),
  });

  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      variant="tonal"
      isCompact
      isLoading={request.isPending}
      isDisabled={isDisabled}
      onPress={() => request.mutate()}
    />
  );
}

import type {
  GmailAuthorizationRequest,
  GmailAuthorizationResponse,
  GmailConnectionRequest,
} from '@inventory/core';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { getApiErrorMessage } from '../../api';
import { showErrorToast, showToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { navigationRef } from '../../navigation';
import { useApiClient } from '../../session';
import { useSyncNow } from '../../sync';

const REDIRECT_PATH = 'gmail';
const CONNECTION_MUTATION = { mutationKey: ['gmailConnection'] };

type GmailAuthorization = {
  /** Opens Google's consent page in the system browser, and connects the chosen mailbox. */
  startAuthorization: (request: GmailAuthorizationRequest) => void;
  isPending: boolean;
};

function showRequestError(error: Error): void {
  showErrorToast(getApiErrorMessage(error));
}

/** Returns the function that completes an authorization from the URL of its redirect. */
function useRedirectHandler(): (redirectUrl: string) => void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  const { haptics } = useDeviceServices();

  const { mutate: connectMailbox } = useMutation({
    ...CONNECTION_MUTATION,
    async mutationFn(json: GmailConnectionRequest) {
      await apiClient.sendRequest({ method: 'PUT', path: '/gmail/connection', json });
      await syncNow();
    },
    onSuccess() {
      haptics.playFeedback('success');
      showToast('Gmail connected');
      if (navigationRef.getCurrentRoute()?.name === 'ConnectGmail') {
        navigationRef.goBack();
      }
    },
    onError: showRequestError,
  });

  return useCallback(
    (redirectUrl) => {
      const { searchParams } = new URL(redirectUrl);
      const code = searchParams.get('code');
      const state = searchParams.get('state');
      // There is no code when the user declined. On Android, one redirect can arrive twice.
      if (code && state && queryClient.isMutating(CONNECTION_MUTATION) === 0) {
        connectMailbox({ code, state });
      }
    },
    [connectMailbox, queryClient],
  );
}

/** On Android, the redirect can arrive only as a deep link, even after the app was restarted. */
export function useGmailDeepLink(): void {
  const { links } = useDeviceServices();
  const handleRedirect = useRedirectHandler();
  useEffect(
    () =>
      links.subscribeToIncomingUrls((url) => {
        if (url.startsWith(links.createAppUrl(REDIRECT_PATH))) {
          handleRedirect(url);
        }
      }),
    [links, handleRedirect],
  );
}

export function useGmailAuthorization(): GmailAuthorization {
  const apiClient = useApiClient();
  const { links } = useDeviceServices();
  const handleRedirect = useRedirectHandler();
  const isConnecting = useIsMutating(CONNECTION_MUTATION) > 0;

  const consent = useMutation({
    async mutationFn(json: GmailAuthorizationRequest) {
      const { authorizationUrl } = await apiClient.requestJson<GmailAuthorizationResponse>({
        method: 'POST',
        path: '/gmail/authorizations',
        json,
      });
      const returnUrl = links.createAppUrl(REDIRECT_PATH);
      const redirectUrl = await links.openAuthSession(authorizationUrl, returnUrl);
      if (redirectUrl) {
        handleRedirect(redirectUrl);
      }
    },
    onError: showRequestError,
  });

  return { startAuthorization: consent.mutate, isPending: consent.isPending || isConnecting };
}

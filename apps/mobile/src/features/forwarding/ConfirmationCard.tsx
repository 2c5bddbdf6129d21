import type { ForwardingConfirmation } from '@inventory/core';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { getApiErrorMessage } from '../../api';
import {
  Button,
  ButtonRow,
  Card,
  CardHeader,
  IconTile,
  showErrorToast,
  Text,
} from '../../components';
import { useOpenUrl } from '../../device/useOpenUrl';
import { useFormatters } from '../../formatting';
import { useApiClient } from '../../session';
import { useSyncNow } from '../../sync';
import { CopyableText } from './CopyableText';

export function ConfirmationCard({
  url,
  code,
  requesterAddress,
  receivedAt,
}: ForwardingConfirmation): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const apiClient = useApiClient();
  const syncNow = useSyncNow();
  const openUrl = useOpenUrl();
  // Gmail does not report whether the user confirmed, so only the user can remove the request.
  const [hasOpenedUrl, setHasOpenedUrl] = useState(false);
  const dismissal = useMutation({
    async mutationFn() {
      await apiClient.sendRequest({ method: 'DELETE', path: '/account/forwarding-confirmation' });
      await syncNow();
    },
    onError: (error) => showErrorToast(getApiErrorMessage(error)),
  });

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={MailCheck} tone="warning" size="small" />}
        title="Gmail asks you to confirm"
        subtitle={`Arrived ${formatRelativeTime(receivedAt)}`}
      />
      <Text color="textSecondary">
        <Text weight="semibold">{requesterAddress ?? 'A Gmail account'}</Text> wants to forward
        emails here. Go ahead only if that’s you.
        {code !== null && ' If Gmail asks for a code, enter this one.'}
      </Text>
      {code !== null && <CopyableText name="code" text={code} variant="title" />}
      <ButtonRow>
        <Button
          label={hasOpenedUrl ? 'Done' : 'Dismiss'}
          variant="neutral"
          isCompact
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
        {url !== null && (
          <Button
            label="Confirm"
            icon={ExternalLink}
            isCompact
            onPress={() => {
              openUrl(url);
              setHasOpenedUrl(true);
            }}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

import AtSign from 'lucide-react-native/icons/at-sign';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  CardHeader,
  Footnote,
  IconTile,
  useSheet,
} from '../../components';
import { useApiClient } from '../../session';
import { useAccount, useIsOffline, useSyncNow } from '../../sync';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';
import { CopyAddressButton } from './CopyAddressButton';

export function ForwardingAddressCard(): ReactElement {
  const { forwardingAddress } = useAccount();
  const apiClient = useApiClient();
  const syncNow = useSyncNow();
  const isOffline = useIsOffline();
  const regenerateSheet = useSheet();

  async function regenerateAddress(): Promise<void> {
    await apiClient.sendRequest({ method: 'POST', path: '/account/forwarding-address' });
    await syncNow();
  }

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={AtSign} size="small" />}
        title="Forwarding address"
        subtitle={forwardingAddress}
      />
      <ButtonRow>
        <CopyAddressButton label="Copy" variant="tonal" isCompact />
        <Button
          label="Regenerate"
          variant="neutral"
          isCompact
          isDisabled={isOffline}
          onPress={regenerateSheet.open}
        />
      </ButtonRow>
      {isOffline && <Footnote icon={CloudOff}>Needs connection to regenerate</Footnote>}
      <ConfirmRequestSheet
        {...regenerateSheet.props}
        icon={AtSign}
        title="Get a new address?"
        message={`${forwardingAddress} stops working straight away, so update any automatic forwarding that uses it. Your items stay as they are.`}
        confirmLabel="Get new address"
        successMessage="You have a new address"
        sendRequest={regenerateAddress}
      />
    </Card>
  );
}

import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components';
import { useApiClient } from '../../session';
import { useSyncNow } from '../../sync';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';

export function DisconnectSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const apiClient = useApiClient();
  const syncNow = useSyncNow();

  async function disconnectMailbox(): Promise<void> {
    await apiClient.sendRequest({ method: 'DELETE', path: '/gmail/connection' });
    await syncNow();
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      icon={Unplug}
      title="Disconnect Gmail?"
      message="We stop reading your order emails and give up our access. The items you already have stay in your inventory."
      confirmLabel="Disconnect Gmail"
      isDestructive
      successMessage="Gmail disconnected"
      sendRequest={disconnectMailbox}
    />
  );
}

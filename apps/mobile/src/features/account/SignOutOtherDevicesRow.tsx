import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useSheet } from '../../components';
import { useApiClient } from '../../session';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';
import { OnlineRow } from '../online/OnlineRow';

export function SignOutOtherDevicesRow(): ReactElement {
  const apiClient = useApiClient();
  const sheet = useSheet();
  return (
    <>
      <OnlineRow
        icon={MonitorSmartphone}
        title="Sign out other devices"
        accessory="none"
        onPress={sheet.open}
      />
      <ConfirmRequestSheet
        {...sheet.props}
        icon={MonitorSmartphone}
        title="Sign out other devices?"
        message="You stay signed in here. Every other phone or tablet is signed out the next time it connects."
        confirmLabel="Sign them out"
        successMessage="Other devices signed out"
        sendRequest={() => apiClient.sendRequest({ method: 'DELETE', path: '/sessions/others' })}
      />
    </>
  );
}

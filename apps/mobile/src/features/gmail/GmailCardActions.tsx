import type { GmailConnection } from '@inventory/core';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components';
import { useRootNavigation } from '../../navigation';
import { SyncNowButton } from './SyncNowButton';

type GmailCardActionsProps = {
  gmail: GmailConnection;
  isOffline: boolean;
  onDisconnect: () => void;
};

export function GmailCardActions({
  gmail,
  isOffline,
  onDisconnect,
}: GmailCardActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const connectButtonProps = {
    isCompact: true,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('ConnectGmail'),
  };
  const disconnectButton = (
    <Button
      label="Disconnect"
      variant="neutral"
      isCompact
      isDisabled={isOffline}
      onPress={onDisconnect}
    />
  );

  switch (gmail.status) {
    case 'unavailable':
      return (
        <Button
          label="Set up forwarding"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Forwarding')}
        />
      );
    case 'disconnected':
      return <Button label="Connect Gmail" {...connectButtonProps} />;
    case 'error':
      return (
        <ButtonRow>
          <Button label="Reconnect" {...connectButtonProps} />
          {disconnectButton}
        </ButtonRow>
      );
    case 'connected':
      return (
        <ButtonRow>
          <SyncNowButton isDisabled={isOffline || gmail.progress !== null} />
          {disconnectButton}
        </ButtonRow>
      );
  }
}

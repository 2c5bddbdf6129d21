import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../components';
import { useRootNavigation } from '../../navigation';
import { CopyAddressButton } from '../forwarding/CopyAddressButton';

export function GmailUnavailableState(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={MailX}
      title="Gmail isn’t available here"
      message="Forward your order emails instead. They become items in just the same way."
    >
      <Button label="Set up forwarding" onPress={() => navigation.navigate('Forwarding')} />
      <CopyAddressButton label="Copy forwarding address" variant="text" />
    </EmptyState>
  );
}

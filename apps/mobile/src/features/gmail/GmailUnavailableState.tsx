import Copy from 'lucide-react-native/icons/copy';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../components';
import { useCopyText } from '../../device/useCopyText';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';

export function GmailUnavailableState(): ReactElement {
  const navigation = useRootNavigation();
  const { forwardingAddress } = useAccount();
  const copyText = useCopyText();
  return (
    <EmptyState
      icon={MailX}
      title="Gmail isn’t available here"
      message="Forward your order emails instead. They become items in just the same way."
    >
      <Button label="Set up forwarding" onPress={() => navigation.navigate('Forwarding')} />
      <Button
        label="Copy forwarding address"
        icon={Copy}
        variant="text"
        onPress={() => copyText(forwardingAddress)}
      />
    </EmptyState>
  );
}

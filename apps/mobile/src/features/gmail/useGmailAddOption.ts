import type { GmailConnection } from '@inventory/core';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';
import type { AddOption } from '../add/useAddOptions';

const LABELS_BY_STATUS: Record<GmailConnection['status'], Omit<AddOption, 'onPress'>> = {
  unavailable: { icon: Mail, title: 'Connect Gmail', subtitle: 'Not available here' },
  disconnected: { icon: Mail, title: 'Connect Gmail', subtitle: 'Read-only, order emails only' },
  connected: { icon: MailCheck, title: 'Gmail is connected', subtitle: 'See what we found' },
  error: { icon: Mail, title: 'Connect Gmail', subtitle: 'We no longer have access' },
};

export function useGmailAddOption(): AddOption {
  const navigation = useRootNavigation();
  const { status } = useAccount().gmail;
  return {
    ...LABELS_BY_STATUS[status],
    onPress: () => navigation.navigate(status === 'connected' ? 'EmailActivity' : 'ConnectGmail'),
  };
}

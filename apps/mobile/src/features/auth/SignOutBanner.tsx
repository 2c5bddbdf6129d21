import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import type { SignOutNotice } from '../../session/sessionManager';

export function SignOutBanner({ code, unsentChangeCount }: SignOutNotice): ReactElement {
  const { formatCount } = useFormatters();

  if (code === 'account_deleted') {
    return <Banner icon={Info} message="Your account has been deleted." />;
  }
  const advice =
    unsentChangeCount > 0
      ? `Sign in to the same account to sync your ${formatCount(unsentChangeCount, 'unsent change')}.`
      : 'Sign in again to see your items.';
  return <Banner tone="warning" icon={Info} message={`You were signed out. ${advice}`} />;
}

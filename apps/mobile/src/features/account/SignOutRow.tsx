import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ListRow, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { useSessionManager } from '../../session';
import { useSyncStatus } from '../../sync';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';

export function SignOutRow(): ReactElement {
  const { signOut } = useSessionManager();
  const { unsentChangeCount } = useSyncStatus();
  const { formatCount } = useFormatters();
  const sheet = useSheet();
  const hasUnsentChanges = unsentChangeCount > 0;
  const message = hasUnsentChanges
    ? `You’ll lose ${formatCount(unsentChangeCount, 'unsent change')} that only this phone has. To keep everything, go online and let it sync first.`
    : 'Your items are safe in your account. They’re removed from this phone until you sign in again.';

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" accessory="none" onPress={sheet.open} />
      <ConfirmRequestSheet
        {...sheet.props}
        icon={LogOut}
        title="Sign out?"
        message={message}
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out now'}
        isDestructive={hasUnsentChanges}
        sendRequest={signOut}
      />
    </>
  );
}

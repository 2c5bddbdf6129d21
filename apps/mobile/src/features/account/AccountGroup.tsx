import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { GroupLabel, ListGroup, ListRow } from '../../components';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';
import { OnlineRow } from '../online/OnlineRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutOtherDevicesRow } from './SignOutOtherDevicesRow';
import { SignOutRow } from './SignOutRow';

export function AccountGroup(): ReactElement {
  const { email, hasPassword } = useAccount();
  const navigation = useRootNavigation();
  return (
    <>
      <GroupLabel title="Account" />
      <ListGroup>
        <ListRow icon={UserRound} title="Signed in as" subtitle={email} />
        <OnlineRow
          icon={KeyRound}
          title={hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('Password')}
        />
        <SignOutOtherDevicesRow />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <DeleteAccountRow />
      </ListGroup>
    </>
  );
}

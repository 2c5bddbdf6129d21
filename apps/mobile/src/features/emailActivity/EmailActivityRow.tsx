import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { ListRow } from '../../components';
import { useRootNavigation } from '../../navigation';

/** The row in Settings that opens the email activity screen. */
export function EmailActivityRow(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={Inbox}
      title="Recent email activity"
      onPress={() => navigation.navigate('EmailActivity')}
    />
  );
}

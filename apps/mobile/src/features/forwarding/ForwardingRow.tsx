import Forward from 'lucide-react-native/icons/forward';
import type { ReactElement } from 'react';
import { ListRow } from '../../components';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';

/** The row in Settings that opens the forwarding screen. */
export function ForwardingRow(): ReactElement {
  const navigation = useRootNavigation();
  const hasConfirmation = useAccount().forwardingConfirmation !== null;
  return (
    <ListRow
      icon={Forward}
      iconTone={hasConfirmation ? 'warning' : 'positive'}
      title="Set up automatic forwarding"
      subtitle={hasConfirmation ? 'Gmail’s confirmation is waiting' : undefined}
      onPress={() => navigation.navigate('Forwarding')}
    />
  );
}

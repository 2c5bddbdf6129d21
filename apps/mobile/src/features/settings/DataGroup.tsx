import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { GroupLabel, ListGroup, ListRow } from '../../components';
import { useRootNavigation } from '../../navigation';

export function DataGroup(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <GroupLabel title="Your data" />
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="What we store"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}

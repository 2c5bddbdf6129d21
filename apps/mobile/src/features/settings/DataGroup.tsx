import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { GroupLabel, ListGroup, ListRow } from '../../components';
import { useRootNavigation } from '../../navigation';
import { OnlineRow } from '../online/OnlineRow';

export function DataGroup(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <GroupLabel title="Your data" />
      <ListGroup>
        <ListRow
          icon={Share}
          title="Export inventory"
          onPress={() => navigation.navigate('Export')}
        />
        <OnlineRow
          icon={FileUp}
          title="Import a file"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={ShieldCheck}
          title="What we store"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}

import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../components';

export function RemoveAssetRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={PackageMinus}
        title="I no longer have it"
        subtitle="Keeps the proof in History"
        onPress={onPress}
      />
    </ListGroup>
  );
}

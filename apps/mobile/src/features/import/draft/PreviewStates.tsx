import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../components';

export function ExpiredDraftState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Clock}
      tone="neutral"
      title="This preview has expired"
      message="We hold on to a file only briefly. Choose it again to carry on."
    >
      <Button label="Start again" variant="tonal" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function NoNameColumnState({
  onColumnsPress,
}: {
  onColumnsPress: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon={Columns3}
      title="Where are the names?"
      message="We couldn’t tell which column of this sheet names your items."
    >
      <Button label="Match columns" variant="tonal" onPress={onColumnsPress} />
    </EmptyState>
  );
}

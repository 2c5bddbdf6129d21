import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { Button, EmptyState, NavigationHeader, Screen } from '../../components';
import { useRootNavigation } from '../../navigation';

export function DeletedAssetScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={PackageX}
        tone="neutral"
        title="This item was deleted"
        message="It’s no longer in your inventory. You may have deleted it on another device."
      >
        <Button
          label="Go to Inventory"
          variant="tonal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
        />
      </EmptyState>
    </Screen>
  );
}

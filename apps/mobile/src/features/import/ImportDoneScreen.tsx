import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, NavigationHeader, Screen, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import type { RootScreenProps } from '../../navigation';
import { UndoImportSheet } from './UndoImportSheet';

export function ImportDoneScreen({
  navigation,
  route,
}: RootScreenProps<'ImportDone'>): ReactElement {
  const { fileImport } = route.params;
  const { fileName, itemCount, reviewItemCount } = fileImport;
  const { formatCount } = useFormatters();
  const undoSheet = useSheet();
  const [isUndone, setIsUndone] = useState(false);

  return (
    <Screen
      header={<NavigationHeader leading="close" onBack={() => navigation.popToTop()} />}
      footer={
        <Button
          label="See your inventory"
          onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
        />
      }
    >
      {isUndone ? (
        <EmptyState
          icon={Undo2}
          tone="neutral"
          title="Back as it was"
          message={`The items from ${fileName} are gone.`}
        >
          <Button label="Import a file" variant="tonal" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={`${formatCount(itemCount, 'item')} imported`}
          message={`From ${fileName}. You can also undo this later, under “Import a file”.`}
        >
          {reviewItemCount > 0 && (
            <Button
              label={`Review ${formatCount(reviewItemCount, 'item')}`}
              variant="tonal"
              onPress={() => navigation.navigate('Review')}
            />
          )}
          <Button label="Undo import" icon={Undo2} variant="text" onPress={undoSheet.open} />
        </EmptyState>
      )}
      <UndoImportSheet
        {...undoSheet.props}
        fileImport={fileImport}
        onUndone={() => setIsUndone(true)}
      />
    </Screen>
  );
}

import { createImportOptions, getImportTable } from '@inventory/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { RootScreenProps } from '../../../navigation';
import { ColumnsScreen } from './ColumnsScreen';
import { DraftContext, type DraftParamList, type DraftState } from './draftContext';
import { PreviewScreen } from './PreviewScreen';
import { RowsScreen } from './RowsScreen';

const Stack = createNativeStackNavigator<DraftParamList>();

/** The screens between reading a file and importing it. They share the import's options. */
export function ImportDraftNavigator({
  navigation,
  route,
}: RootScreenProps<'ImportDraft'>): ReactElement {
  const { draft } = route.params;
  const [options, setOptions] = useState(() => createImportOptions(draft));
  const draftState: DraftState = {
    draft,
    table: getImportTable(draft, options.tableIndex),
    options,
    updateOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
    onImported: (fileImport) => navigation.replace('ImportDone', { fileImport }),
  };

  return (
    <DraftContext value={draftState}>
      <Stack.Navigator
        initialRouteName={draft.tables[0].isMappingComplete ? 'ImportPreview' : 'ImportColumns'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="ImportColumns" component={ColumnsScreen} />
        <Stack.Screen name="ImportPreview" component={PreviewScreen} />
        <Stack.Screen name="ImportRows" component={RowsScreen} />
      </Stack.Navigator>
    </DraftContext>
  );
}

import type {
  FileImport,
  ImportDraft,
  ImportOptions,
  ImportOutcome,
  ImportRowGroup,
  ImportTable,
} from '@inventory/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';

export type DraftParamList = {
  ImportColumns: undefined;
  ImportPreview: undefined;
  ImportRows: { outcome: ImportOutcome; group: ImportRowGroup };
};

export type DraftScreenProps<RouteName extends keyof DraftParamList> = NativeStackScreenProps<
  DraftParamList,
  RouteName
>;

export type DraftState = {
  draft: ImportDraft;
  /** The table that `options.tableIndex` selects. */
  table: ImportTable;
  options: ImportOptions;
  updateOptions: (changes: Partial<ImportOptions>) => void;
  onImported: (fileImport: FileImport) => void;
};

export const DraftContext = createContext<DraftState | null>(null);

export function useDraftState(): DraftState {
  const draftState = useContext(DraftContext);
  if (!draftState) {
    throw new Error('useDraftState was called outside ImportDraftNavigator');
  }
  return draftState;
}

import type { FileImport } from '@inventory/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components';
import { useFormatters } from '../../formatting';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';
import { useUndoImport } from './importRequests';

type UndoImportSheetProps = SheetVisibilityProps & {
  fileImport: FileImport;
  onUndone?: () => void;
};

export function UndoImportSheet({
  fileImport,
  onUndone,
  ...sheetProps
}: UndoImportSheetProps): ReactElement {
  const { formatCount } = useFormatters();
  const undoImport = useUndoImport(fileImport.id);
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      icon={Undo2}
      title="Undo this import?"
      message={`This deletes the ${formatCount(fileImport.itemCount, 'item')} from ${fileImport.fileName}, with any photos or changes you’ve added since. You can import the file again.`}
      confirmLabel="Delete items"
      isDestructive
      successMessage="Import undone"
      sendRequest={() => undoImport().then(onUndone)}
    />
  );
}

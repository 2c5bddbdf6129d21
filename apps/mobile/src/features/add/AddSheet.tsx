import type { ReactElement } from 'react';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  runAfterSheetCloses,
  type SheetVisibilityProps,
} from '../../components';
import { useAddOptions, type AddOption } from './useAddOptions';

export function AddSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { sheetOptions } = useAddOptions();

  function selectOption(option: AddOption): void {
    onClose();
    runAfterSheetCloses(option.onPress);
  }

  return (
    <BottomSheet title="Add to your inventory" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        {sheetOptions.map((option) => (
          <ListRow key={option.title} {...option} isLarge onPress={() => selectOption(option)} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

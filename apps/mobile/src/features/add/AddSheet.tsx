import type { ReactElement } from 'react';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  useCloseAndRun,
  type SheetVisibilityProps,
} from '../../components';
import { useAddOptions } from './useAddOptions';

export function AddSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { sheetOptions } = useAddOptions();
  const closeAndRun = useCloseAndRun(onClose);

  return (
    <BottomSheet title="Add to your inventory" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        {sheetOptions.map((option) => (
          <ListRow
            key={option.title}
            {...option}
            isLarge
            onPress={() => closeAndRun(option.onPress)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

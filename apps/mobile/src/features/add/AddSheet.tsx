import type { ReactElement } from 'react';
import { BottomSheet } from '../../components';

type AddSheetProps = { isVisible: boolean; onClose: () => void };

export function AddSheet({ isVisible, onClose }: AddSheetProps): ReactElement {
  return (
    <BottomSheet title="Add items" isOpen={isVisible} onClose={onClose}>
      {null}
    </BottomSheet>
  );
}

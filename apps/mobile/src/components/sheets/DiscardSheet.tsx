import type { ReactElement } from 'react';
import type { SheetVisibilityProps } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { useCloseAndRun } from './sheetScheduler';

type DiscardSheetProps = SheetVisibilityProps & {
  /** Called after this sheet is gone, because it dismisses the screen or sheet underneath. */
  onDiscard: () => void;
};

export function DiscardSheet({ isOpen, onClose, onDiscard }: DiscardSheetProps): ReactElement {
  const closeAndRun = useCloseAndRun(onClose);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => closeAndRun(onDiscard)}
    />
  );
}

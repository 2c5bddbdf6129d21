import type { ReactElement } from 'react';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';
import { useSheet } from './useSheet';

type FormSheetProps = BottomSheetProps & { isDirty: boolean };

/** A BottomSheet that asks before a dismissal would lose what was typed. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const discardSheet = useSheet();
  return (
    <BottomSheet {...sheetProps} onClose={isDirty ? discardSheet.open : onClose}>
      {children}
      <DiscardSheet {...discardSheet.props} onDiscard={onClose} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import type { SheetVisibilityProps } from './BottomSheet';

type SheetState = { open: () => void; close: () => void; props: SheetVisibilityProps };

/** Holds the state of one sheet: `<ConfirmSheet {...sheet.props} />`. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close: closeSheet, props: { isOpen, onClose: closeSheet } };
}

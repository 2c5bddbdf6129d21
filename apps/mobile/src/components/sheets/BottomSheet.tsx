import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetPanel } from './SheetPanel';
import { SheetScrollView } from './SheetScrollView';
import { useIsSheetPresented } from './useIsSheetPresented';

export type SheetVisibilityProps = {
  isOpen: boolean;
  /** Called on a drag, a tap outside and Android's back button. It must set `isOpen` to false. */
  onClose: () => void;
};

export type BottomSheetProps = SheetVisibilityProps &
  SheetHeaderProps & {
    /** Stays under the scrolling content, and above the keyboard. */
    footer?: ReactNode;
    /** Set to false when `children` contain their own vertical list. */
    isScrollable?: boolean;
    isFullHeight?: boolean;
    /** Mounted only while the sheet is visible. A sheet that opens above this one goes here. */
    children: ReactNode;
  };

export function BottomSheet({
  isOpen,
  onClose,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
  ...headerProps
}: BottomSheetProps): ReactElement | null {
  const styles = useStyles();
  const isPresented = useIsSheetPresented(isOpen);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SheetPanel
        isOpen={isOpen}
        isFullHeight={isFullHeight}
        onClose={onClose}
        header={<SheetHeader {...headerProps} />}
      >
        {isScrollable ? (
          <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetPanel>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

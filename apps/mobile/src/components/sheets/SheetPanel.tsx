import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useAppTheme } from '../../theme';
import { Freeze } from '../layout/Freeze';
import { useSheetMotion } from './useSheetMotion';

type SheetPanelProps = {
  isOpen: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  /** The area by which the user drags the sheet. */
  header: ReactNode;
  children: ReactNode;
};

/** The content is frozen while the sheet closes, because its owner usually clears the data then. */
export function SheetPanel({
  isOpen,
  isFullHeight,
  onClose,
  header,
  children,
}: SheetPanelProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrimStyle, panelStyle, dragGesture, onPanelLayout } = useSheetMotion(isOpen, onClose);
  const insetStyle = {
    marginTop: insets.top + spacing.md,
    // The content's own padding counts toward the inset.
    paddingBottom: Math.max(insets.bottom - spacing.md, spacing.xs),
  };

  // On Android a Modal is a separate window, which needs its own GestureHandlerRootView.
  return (
    <GestureHandlerRootView>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <View aria-hidden={!isOpen} style={[styles.fill, !isOpen && styles.closing]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insetStyle.paddingBottom}
          style={styles.container}
        >
          <Pressable
            role="button"
            aria-label="Close sheet"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            onLayout={onPanelLayout}
            style={[styles.panel, isFullHeight && styles.fill, insetStyle, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <Freeze isFrozen={!isOpen}>{header}</Freeze>
              </View>
            </GestureDetector>
            <Freeze isFrozen={!isOpen}>{children}</Freeze>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // Separates the sheet from the scrim in the dark theme.
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
}));

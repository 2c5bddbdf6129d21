import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles, useAppTheme } from '../../theme';
import { useBottomInset } from './screenInsets';

type ScreenFooterProps = {
  /** Receives the height that stays visible above an open keyboard. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
};

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles();
  // The content's own padding counts toward the inset.
  const bottomInset = Math.max(useBottomInset() - spacing.md, 0);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View
        style={styles.content}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: { backgroundColor: colors.background, borderTopWidth: 1, borderColor: colors.outline },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

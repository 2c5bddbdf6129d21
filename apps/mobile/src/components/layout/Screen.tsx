import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useAppTheme } from '../../theme';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './screenInsets';
import { ScreenStatusBar } from './ScreenStatusBar';
import { useRefreshControl } from './useRefreshControl';

// Keeps the error or the suggestions under the focused field above the keyboard.
const CARET_BOTTOM_MARGIN = 72;

type ScreenProps = {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** A Hero. It spans the width, scrolls with the content and makes the status bar light. */
  hero?: ReactElement;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` scroll themselves. They then fill the screen with no padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function Screen({
  header,
  hero,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { isDark } = useAppTheme();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh, hero ? 'onHero' : 'textSecondary');

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <ScreenStatusBar style={isDark || hero ? 'light' : 'dark'} />
      {hero && <View style={styles.heroBackdrop} />}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={CARET_BOTTOM_MARGIN + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
        >
          {hero}
          <View style={[styles.content, !footer && { marginBottom: bottomInset }]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, styles.scrollContent]}>
          {hero}
          {children}
        </View>
      )}
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Visible behind the status bar, and above the hero while the user pulls to refresh.
  heroBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    backgroundColor: colors.heroStart,
  },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));

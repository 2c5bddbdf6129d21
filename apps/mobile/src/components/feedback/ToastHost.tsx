import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';

const TOAST_ANIMATION = { enter: FadeInUp.duration(200), exit: FadeOutUp.duration(150) };

/** The library's own overlay is modal, which hides the screen from VoiceOver during a toast. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      position="top-center"
      visibleToasts={1}
      animation={TOAST_ANIMATION}
      positionerStyle={styles.positioner}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // A toast takes the touches of this whole width, so it must leave the header's buttons free.
  positioner: {
    width: 'auto',
    left: spacing.sm + MIN_TOUCH_SIZE,
    right: spacing.sm + MIN_TOUCH_SIZE,
  },
}));

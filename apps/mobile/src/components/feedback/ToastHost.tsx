import type { ReactElement } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';

const TOAST_ANIMATION = { enter: FadeInUp.duration(200), exit: FadeOutUp.duration(150) };

export function ToastHost(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      position="top-center"
      visibleToasts={1}
      animation={TOAST_ANIMATION}
      positionerStyle={styles.positioner}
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

import type { ReactElement } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../theme';

export const DISABLED_STYLE = { opacity: 0.45 };

export type PressableSurfaceProps = AccessibilityProps & {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
};

/** A filled control. Pressing shows a ripple on Android and a highlight on iOS. */
export function PressableSurface(props: PressableSurfaceProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    />
  );
}

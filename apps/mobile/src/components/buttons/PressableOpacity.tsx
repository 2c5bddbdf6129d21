import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

type PressableOpacityProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A control that is drawn smaller than its touch target, or with no fill. Pressing dims it. */
export function PressableOpacity({ style, ...props }: PressableOpacityProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';

export const FIELD_PADDING = 14;

type FieldBoxProps = {
  isFocused: boolean;
  hasError: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function FieldBox({ isFocused, hasError, style, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focusedBorder,
          hasError && styles.errorBorder,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // An overlay, so that a change of its width does not move the content.
  border: {
    pointerEvents: 'none',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  errorBorder: { borderWidth: 2, borderColor: colors.negative },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, useAppTheme } from '../../theme';
import type { ColorPair } from '../feedback/tone';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import type { Action } from './action';
import { PressableSurface } from './PressableSurface';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'negative', foreground: 'onNegative' },
  text: { background: 'transparent', foreground: 'primary' },
} satisfies Record<string, ColorPair>;

/** The label of a disabled button can state the reason, so it retains a contrast of 4.5. */
const DISABLED_COLORS: ColorPair = { background: 'surfaceMuted', foreground: 'textSecondary' };

type ButtonProps = Action & {
  variant?: keyof typeof COLORS_BY_VARIANT;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  const fillStyle = { backgroundColor: colors[background] };

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, fillStyle, style]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  button: { borderRadius: radius.control, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compactContent: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
}));
